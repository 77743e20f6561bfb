import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../theme';

interface SpinnerProps {
  /** What a screen reader says. Without one, whatever holds the spinner must say that it is busy. */
  label?: string;
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = 'accent', size = 'small' }: SpinnerProps) {
  const access = label ? { 'aria-label': label } : { 'aria-hidden': true };
  return <ActivityIndicator {...access} size={size} color={useTheme().colors[color]} />;
}
