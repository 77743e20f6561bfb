import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { makeStyles, space } from '../theme';
import { BottomFade } from './BottomFade';
import { GridBackground } from './GridBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { column, useBottomClearance, useIsTab } from './screenLayout';
import { SyncNotice } from './SyncNotice';
import { useToastsAbove } from './toast';

interface ScreenProps extends ScreenHeaderProps {
  /** The main action. It stays in view, and rides the keyboard. */
  footer?: ReactNode;
  /** `false` leaves the body bare, for a virtualised list (see `useListProps`) or a preview. */
  scroll?: boolean;
  /** `false` holds the page still, as while a signature is drawn. */
  scrollEnabled?: boolean;
  scrollRef?: Ref<ComponentRef<typeof KeyboardAwareScrollView>>;
  children?: ReactNode;
}

/** The frame of every screen, inside the navigator or outside it. */
export function Screen({
  footer,
  scroll = true,
  scrollEnabled,
  scrollRef,
  children,
  ...header
}: ScreenProps) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const isTab = useIsTab();
  const [measuredFooter, setMeasuredFooter] = useState(0);
  const footerHeight = footer ? measuredFooter : 0;
  useToastsAbove(footerHeight + clearance);

  return (
    <View style={styles.screen}>
      <GridBackground />
      <ScreenHeader {...header} />
      <SyncNotice />
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          style={styles.body}
          contentContainerStyle={styles.scrolled}
          bottomOffset={footerHeight + space.grid}
          keyboardShouldPersistTaps="handled"
          scrollEnabled={scrollEnabled}
        >
          <View style={[styles.content, { paddingBottom: space.lg + (footer ? 0 : clearance) }]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {isTab && !footer && <BottomFade height={clearance + space.md} />}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: clearance - space.md }}>
          <View style={[styles.footer, { paddingBottom: clearance }]}>
            <View
              style={styles.footerContent}
              onLayout={({ nativeEvent }) => setMeasuredFooter(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  scrolled: { flexGrow: 1 },
  content: { ...column, flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: { backgroundColor: colors.chrome, borderTopWidth: 1, borderColor: colors.border },
  footerContent: { ...column, paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
}));
