import { View } from 'react-native';
import { makeStyles, radius, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface ProgressRailProps {
  steps: { label: string; detail?: string }[];
  /** The index of the step reached. */
  current: number;
  tone?: Tone;
}

/** Steps as pins on a chalk line, taut as far as the one reached. */
export function ProgressRail({ steps, current, tone = 'accent' }: ProgressRailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const lineInto = (index: number) => [
    styles.line,
    index > 0 && index < steps.length && { backgroundColor: index <= current ? colors[tone] : colors.border },
  ];
  return (
    <Stack row gap="none" align="flex-start" role="list">
      {steps.map(({ label, detail }, index) => (
        <Stack
          key={label}
          grow
          gap="xs"
          role="listitem"
          aria-current={index === current ? 'step' : undefined}
        >
          <Stack row gap="none">
            <View style={lineInto(index)} />
            <View
              style={[
                styles.pin,
                index <= current && { borderColor: colors[tone] },
                index < current && { backgroundColor: colors[tone] },
              ]}
            >
              {index < current && <Icon name="check-bold" size={12} color="card" />}
              {index === current && <View style={[styles.head, { backgroundColor: colors[tone] }]} />}
            </View>
            <View style={lineInto(index + 1)} />
          </Stack>
          <Text variant="badge" color={index === current ? tone : 'muted'} align="center">
            {label}
          </Text>
          {!!detail && (
            <Text variant="caption" color="muted" align="center">
              {detail}
            </Text>
          )}
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flex: 1, height: 2 },
  pin: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.border,
  },
  head: { width: 10, height: 10, borderRadius: radius.pill },
}));
