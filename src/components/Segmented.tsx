import { View } from 'react-native';
import { makeStyles, radius, size, space } from '../theme';
import type { ChoiceProps } from './ChoiceChips';
import { haptics } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A few short choices on one track. The label is only spoken. */
export function Segmented<Value>({ label, options, value, onChange, disabled }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'card' : 'neutral';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="label" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.neutralTint },
  segment: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.neutralTint,
  },
  chosen: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
