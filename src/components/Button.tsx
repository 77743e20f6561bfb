import { makeStyles, radius, size, space, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAction',
  secondary: 'text',
  tonal: 'accent',
  dashed: 'accent',
  text: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

/** Something to offer: a banner's, a toast's or an empty state's button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  compact?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  loading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  grow,
  loading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], compact && styles.compact, grow && styles.grow, style]}
    >
      {loading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  tonal: { backgroundColor: colors.accentTint },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accent },
  text: {},
  danger: { backgroundColor: colors.dangerTint },
}));
