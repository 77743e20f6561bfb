import { View } from 'react-native';
import { makeStyles, radius, space, useTheme, type ColorName } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = 'action' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.neutralTint },
}));
