import { useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const POINTS = 56;
const PIN_RADIUS = 5;
const THICKNESS = 2.5;
const WIDEST_SWING = 30;
const RADIANS_PER_MS = 0.014;

/** The string, then the blur that it leaves behind. */
const STRANDS = [
  { lag: 0, opacity: 1, thickness: THICKNESS },
  { lag: 1.1, opacity: 0.45, thickness: 1.5 },
  { lag: 2.2, opacity: 0.25, thickness: 1.5 },
  { lag: 3.3, opacity: 0.15, thickness: 1.5 },
];

interface Span {
  from: number;
  to: number;
  y: number;
  level: SharedValue<number>;
  phase: SharedValue<number>;
}

function Strand({ from, to, y, level, phase, lag, opacity, thickness }: Span & (typeof STRANDS)[number]) {
  const { colors } = useTheme();
  const shape = useAnimatedProps(() => {
    const [swing, time] = [level.get() * WIDEST_SWING, phase.get() - lag];
    let d = `M${from} ${y}`;
    for (let point = 1; point <= POINTS; point++) {
      const along = point / POINTS;
      // Two standing waves, whose bellies fall beside the button and not behind it.
      const wave =
        0.7 * Math.sin(3 * Math.PI * along) * Math.cos(time) +
        0.3 * Math.sin(8 * Math.PI * along) * Math.cos(1.7 * time);
      d += `L${(from + along * (to - from)).toFixed(1)} ${(y + swing * wave).toFixed(1)}`;
    }
    return { d };
  });
  return (
    <AnimatedPath
      animatedProps={shape}
      fill="none"
      stroke={colors.action}
      strokeOpacity={opacity}
      strokeWidth={thickness}
    />
  );
}

interface VibratingLineProps {
  width: number;
  y: number;
  /** From 0, taut, to 1. */
  level: SharedValue<number>;
  vibrating: boolean;
}

/** The chalk line as a level meter. It goes inside an `Svg`. */
export function VibratingLine({ width, y, level, vibrating }: VibratingLineProps) {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const phase = useSharedValue(0);
  const frames = useFrameCallback((frame) => phase.set(frame.timestamp * RADIANS_PER_MS), false);
  useEffect(() => frames.setActive(vibrating && !reducedMotion), [frames, vibrating, reducedMotion]);

  const [from, to] = [PIN_RADIUS + THICKNESS, width - PIN_RADIUS - THICKNESS];
  return (
    <>
      {STRANDS.map((strand) => (
        <Strand key={strand.lag} {...strand} from={from} to={to} y={y} level={level} phase={phase} />
      ))}
      {[from, to].map((x) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={PIN_RADIUS}
          fill={colors.card}
          stroke={colors.action}
          strokeWidth={THICKNESS}
        />
      ))}
    </>
  );
}
