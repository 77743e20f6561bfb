import { View } from 'react-native';
import { makeStyles, radius, size, space } from '../theme';
import { haptics } from './haptics';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  kind?: 'switch' | 'checkbox';
  /** Padded like a `Row`, for a `RowGroup`. */
  inset?: boolean;
  disabled?: boolean;
}

/** The whole row is the control. */
export function ToggleRow({
  label,
  hint,
  value,
  onChange,
  kind = 'switch',
  inset,
  disabled,
}: ToggleRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={kind}
      aria-checked={value}
      disabled={disabled}
      style={[styles.row, inset && styles.inset]}
      onPress={() => {
        haptics.tick();
        onChange(!value);
      }}
    >
      {kind === 'checkbox' && (
        <View style={[styles.box, value && styles.on]}>
          {value && <Icon name="check-bold" size={16} color="onAction" />}
        </View>
      )}
      <Stack grow gap="none">
        <Text variant="strong">{label}</Text>
        {!!hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      {kind === 'switch' && (
        <View style={[styles.track, value && styles.on]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.md },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  track: { width: 50, padding: 3, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.outline },
  on: { backgroundColor: colors.action, borderColor: colors.action },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAction },
}));
