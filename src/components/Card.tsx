import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so put no other inside it. */
  onPress?: () => void;
  /** No padding and no gap. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...props }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

const useStyles = makeStyles(({ colors, raised }) => ({
  card: { ...raised, backgroundColor: colors.card, borderRadius: radius.card },
  padded: { padding: space.lg, gap: space.md },
}));
