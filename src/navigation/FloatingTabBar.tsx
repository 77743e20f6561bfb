import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { haptics } from '../components/haptics';
import { Icon, type IconName } from '../components/Icon';
import { useBottomEdge } from '../components/screenLayout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { makeStyles, radius, size, space } from '../theme';
import type { TabParams } from './routes';

const ICONS: Record<keyof TabParams, { chosen: IconName; idle: IconName }> = {
  Home: { chosen: 'microphone', idle: 'microphone-outline' },
  Quotes: { chosen: 'file-document', idle: 'file-document-outline' },
  Clients: { chosen: 'account-multiple', idle: 'account-multiple-outline' },
  Expenses: { chosen: 'receipt-text', idle: 'receipt-text-outline' },
  More: { chosen: 'view-grid', idle: 'view-grid-outline' },
};

const PILL = { width: 48, height: 30 };
const SPRING = { duration: 220, dampingRatio: 0.8 };

export function FloatingTabBar({ state: { index, routes }, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomEdge();
  const share = 100 / routes.length;
  const position = useDerivedValue(() => withSpring(index, SPRING));
  const sliding = useAnimatedStyle(() => ({ left: `${position.get() * share}%` }));

  return (
    <View style={[styles.dock, { bottom }]}>
      <View style={styles.bar}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View style={[styles.slot, { width: `${share}%` }, sliding]}>
            <View style={styles.pill} />
          </Animated.View>
          {routes.map((route, place) => {
            const name = route.name as keyof TabParams;
            const chosen = place === index;
            function open() {
              const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (chosen || event.defaultPrevented) return;
              haptics.tick();
              navigation.navigate(name, route.params);
            }
            return (
              <Touchable key={route.key} role="tab" aria-selected={chosen} onPress={open} style={styles.tab}>
                <View style={styles.icon}>
                  <Icon
                    name={ICONS[name][chosen ? 'chosen' : 'idle']}
                    color={chosen ? 'onAction' : 'onBarMuted'}
                  />
                </View>
                <Text
                  variant="tab"
                  color={chosen ? 'onBar' : 'onBarMuted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`common.tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, floating }) => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    ...floating,
    width: '100%',
    maxWidth: size.sheet,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.bar,
  },
  tabs: { height: size.tabBar, flexDirection: 'row' },
  slot: { position: 'absolute', top: space.sm, alignItems: 'center' },
  pill: { ...PILL, borderRadius: radius.pill, backgroundColor: colors.action },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: space.sm },
  icon: { ...PILL, alignItems: 'center', justifyContent: 'center' },
}));
