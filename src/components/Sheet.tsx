import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useSyncExternalStore,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import RBSheet from 'react-native-raw-bottom-sheet';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { duration, makeStyles, radius, size, space } from '../theme';
import { DialogHost } from './DialogHost';
import { confirmDiscard } from './dialogs';
import { IconButton } from './IconButton';
import { modalClosing, modalTurn } from './modalTurns';
import { useBottomEdge } from './screenLayout';
import { SheetScroll } from './SheetScroll';
import { Stack } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Holds unsaved input: closing asks first. */
  dirty?: boolean;
  footer?: ReactNode;
  /** `false` leaves the body bare, for a list that scrolls by itself or a signature pad. */
  scroll?: boolean;
  /** Takes all the height, so that it does not jump as a list is filtered. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet as high as its content. It steps aside while another screen is pushed over its own. */
export function Sheet({ visible = true, ...props }: SheetProps & { visible?: boolean }) {
  const navigation = useContext(NavigationContext);
  const onFocusChange = useCallback(
    (listener: () => void) => {
      const stops = [navigation?.addListener('focus', listener), navigation?.addListener('blur', listener)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const focused = useSyncExternalStore(onFocusChange, () => navigation?.isFocused() ?? true);
  return visible && focused ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, subtitle, onClose, dirty, footer, scroll = true, tall, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomEdge = useBottomEdge();
  const keyboardTop = useKeyboardState(({ isVisible, height }) => (isVisible ? height + space.md : 0));
  const sheet = useRef<ComponentRef<typeof RBSheet>>(null);
  const drop = useSharedValue<number>(space.grid);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => {
    void modalTurn().then(() => {
      sheet.current?.open();
      drop.set(withTiming(0, { duration: duration.quick }));
    });
    return () => void modalClosing();
  }, [drop]);

  async function requestClose() {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <RBSheet
      ref={sheet}
      openDuration={0}
      closeDuration={0}
      closeOnPressMask={!dirty}
      onClose={onClose}
      customStyles={{
        wrapper: [styles.scrim, { paddingTop: top + space.xxl }],
        container: [styles.container, tall && styles.tall],
      }}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: requestClose,
      }}
      // It follows React Native's keyboard events, which on Android watch only the app's main window.
      customAvoidingViewProps={{ behavior: undefined, enabled: false }}
    >
      <Animated.View style={[styles.panel, { paddingBottom: Math.max(bottomEdge, keyboardTop) }, rising]}>
        <View style={styles.header}>
          <Stack grow gap="none">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="small" color="muted">
                {subtitle}
              </Text>
            )}
          </Stack>
          <IconButton icon="close" label={t('common.close')} color="muted" onPress={requestClose} />
        </View>
        {scroll ? <SheetScroll>{children}</SheetScroll> : children}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      <DialogHost />
    </RBSheet>
  );
}

const useStyles = makeStyles(({ colors, raised }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: {
    height: 'auto',
    flexShrink: 1,
    maxWidth: size.sheet,
    alignSelf: 'center',
    backgroundColor: 'transparent',
    paddingTop: 1,
  },
  tall: { height: '100%' },
  panel: {
    ...raised,
    flexGrow: 1,
    flexShrink: 1,
    backgroundColor: colors.chrome,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
