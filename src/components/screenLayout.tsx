import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../theme';

export const column: ViewStyle = { width: '100%', maxWidth: size.column, alignSelf: 'center' };

export const useIsTab = (): boolean => useContext(BottomTabBarHeightContext) !== undefined;

/** The room to leave under the floating bar, a footer or a sheet. */
export const useBottomEdge = (): number => Math.max(useSafeAreaInsets().bottom, space.md);

/** The room that keeps content clear of the home bar and, on a tab, of the floating bar. */
export function useBottomClearance(): number {
  const edge = useBottomEdge();
  return useIsTab() ? edge + size.tabBar + space.sm : edge;
}

const ListGap = () => <View style={{ height: space.md }} />;

/** Spread on a FlatList or SectionList inside `<Screen scroll={false}>`. */
export function useListProps() {
  const clearance = useBottomClearance();
  return useMemo(
    () => ({
      contentContainerStyle: {
        ...column,
        flexGrow: 1,
        padding: space.lg,
        paddingBottom: clearance + space.lg,
      },
      ListHeaderComponentStyle: { gap: space.md, marginBottom: space.md },
      ItemSeparatorComponent: ListGap,
      keyboardShouldPersistTaps: 'handled' as const,
      initialNumToRender: 8,
      windowSize: 5,
      // On by default on Android, where a field that scrolls out of view would lose the focus.
      removeClippedSubviews: false,
    }),
    [clearance],
  );
}

/** The `renderScrollComponent` of a list whose rows have fields: it keeps them above keyboard and footer. */
export const renderKeyboardAwareScroll = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView {...props} bottomOffset={2 * size.button} />
);
