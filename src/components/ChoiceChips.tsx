import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme';
import { Chip } from './Chip';
import { haptics } from './haptics';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; count?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

function Choices<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }) {
  return (
    <Stack row gap="sm" wrap={wrap} role="radiogroup" aria-label={label}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          role="radio"
          aria-checked={option === value}
          selected={option === value}
          disabled={disabled}
          onPress={() => {
            haptics.tick();
            onChange(option);
          }}
        />
      ))}
    </Stack>
  );
}

/** One choice among a few, under its label. */
export function ChoiceChips<Value>(props: ChoiceProps<Value>) {
  return (
    <Stack gap="sm">
      <Text variant="label">{props.label}</Text>
      <Choices {...props} wrap />
    </Stack>
  );
}

/** A list's filters, on one line that scrolls out to the screen's edges. The label is only spoken. */
export function FilterChips<Value>(props: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      <Choices {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.lg },
});
