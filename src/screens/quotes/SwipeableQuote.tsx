import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Quote } from '../../../core/records/quote';
import { Icon } from '../../components/Icon';
import { Menu } from '../../components/Menu';
import { QuoteCard } from '../../components/QuoteCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles, radius, space } from '../../theme';
import { useQuoteCommands } from './useQuoteCommands';

const ACTION_WIDTH = 92;

/** The release that ends a swipe, and the tap that closes it, must not open the quote. */
const ignorePress = () => {};

/** A swipe uncovers the same commands as the card's "⋮" button. */
export const SwipeableQuote = memo(function SwipeableQuote({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const commands = useQuoteCommands(quote).all;
  const [uncovered, setUncovered] = useState(false);
  const swipeable = useRef<SwipeableMethods>(null);
  const uncover = useCallback(() => setUncovered(true), []);
  const cover = useCallback(() => setUncovered(false), []);

  // The row closes when the list gives it another quote.
  useEffect(() => {
    const row = swipeable.current;
    if (uncovered) return () => row?.close();
  }, [quote.id, uncovered]);

  const renderCommands = () => (
    <View style={[styles.commands, { width: commands.length * ACTION_WIDTH }]}>
      {uncovered &&
        commands.map(({ label, icon, destructive, onPress }) => (
          <Touchable
            key={label}
            style={[styles.command, destructive && styles.destructive]}
            onPress={() => {
              swipeable.current?.close();
              onPress();
            }}
          >
            {icon && <Icon name={icon} color={destructive ? 'danger' : 'info'} />}
            <Text variant="badge" color={destructive ? 'danger' : 'info'}>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.container}
      overshootRight={false}
      onSwipeableOpenStartDrag={uncover}
      onSwipeableClose={cover}
      renderRightActions={renderCommands}
    >
      <QuoteCard
        quote={quote}
        onPress={uncovered ? ignorePress : undefined}
        accessory={<Menu items={commands} title={quote.title || t('common.untitledQuote')} />}
      />
    </Swipeable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  commands: { flexDirection: 'row' },
  command: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginLeft: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.infoTint,
  },
  destructive: { backgroundColor: colors.dangerTint },
}));
