import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { space, useTheme, type ColorName } from '../theme';
import { ChalkLine } from './ChalkLine';
import { Stack } from './Stack';
import { Text } from './Text';

export interface Bar {
  /** Under the bar; keep it short, or empty. */
  label: string;
  value: number;
  /** The share of `value` to draw in green, such as what was accepted. */
  part?: number;
}

interface BarChartProps {
  bars: Bar[];
  /** What the chart shows, figures included, for a screen reader. */
  label: string;
}

const HEIGHT = 112;
const STUB = 3;
const WIDEST_BAR_PERCENT = 12;

export function BarChart({ bars, label }: BarChartProps) {
  const { colors } = useTheme();
  const largest = Math.max(1, ...bars.map(({ value }) => value));
  const slot = 100 / bars.length;
  const width = Math.min(slot * 0.62, WIDEST_BAR_PERCENT);

  function draw(index: number, value: number, color: ColorName) {
    const tall = Math.max(STUB, (value / largest) * HEIGHT);
    return (
      <Rect
        key={index}
        x={`${(index + 0.5) * slot - width / 2}%`}
        y={HEIGHT - tall}
        width={`${width}%`}
        height={tall}
        rx={space.xs}
        fill={colors[color]}
      />
    );
  }

  return (
    <Stack gap="xs" accessible role="img" aria-label={label}>
      <View>
        <Svg width="100%" height={HEIGHT}>
          {bars.map(({ value }, index) => draw(index, value, value > 0 ? 'action' : 'neutralTint'))}
          {bars.map(({ part }, index) => (part ? draw(index, part, 'money') : null))}
        </Svg>
        <ChalkLine thickness={1.5} color="outline" />
      </View>
      <Stack row gap="none">
        {bars.map((bar, index) => (
          <Stack key={index} grow>
            <Text variant="tab" color="muted" align="center" numberOfLines={1}>
              {bar.label}
            </Text>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}
