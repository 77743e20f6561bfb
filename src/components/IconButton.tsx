import { makeStyles, radius, size, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  secondary: 'text',
  tonal: 'accent',
  primary: 'onAction',
  danger: 'danger',
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
}

export function IconButton({ icon, label, variant = 'plain', color, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  tonal: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
  primary: { backgroundColor: colors.action },
}));
