import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

const TICKS = 60;
const TICKS_PER_MARK = 5;
const RIM = 5;

interface DialProps {
  x: number;
  y: number;
  radius: number;
  /** The share of the ticks that are lit, clockwise from the top. */
  progress: number;
}

/** A protractor's face. It goes inside an `Svg`. */
export function Dial({ x, y, radius, progress }: DialProps) {
  const { colors } = useTheme();
  const ticks = Array.from({ length: TICKS }, (_, tick) => {
    const angle = (2 * Math.PI * tick) / TICKS;
    const at = (distance: number) => `${x + distance * Math.sin(angle)} ${y - distance * Math.cos(angle)}`;
    return `M${at(radius - RIM)}L${at(radius - RIM - (tick % TICKS_PER_MARK === 0 ? 8 : 4))}`;
  });
  const lit = Math.ceil(progress * TICKS);
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={colors.card} stroke={colors.border} />
      <Path
        d={ticks.join('')}
        stroke={colors.outline}
        strokeOpacity={0.6}
        strokeWidth={1.25}
        strokeLinecap="round"
      />
      {lit > 0 && (
        <Path
          d={ticks.slice(0, lit).join('')}
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )}
    </>
  );
}
