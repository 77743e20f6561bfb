import { makeStyles, radius, size, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  count?: number;
  selected?: boolean;
}

export function Chip({ label, icon, count, selected, style, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.chip, selected && styles.selected, style]}>
      {icon && <Icon name={icon} size={18} color={selected ? 'onAction' : 'accent'} />}
      <Text variant="label" color={selected ? 'onAction' : 'text'} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="badge" color={selected ? 'onAction' : 'muted'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  label: { flexShrink: 1 },
}));
