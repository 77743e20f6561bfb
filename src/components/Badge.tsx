import { StyleSheet, View } from 'react-native';
import { radius, space, tintOf, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { colors } = useTheme();
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: colors[tintOf(tone)] }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="badge" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
