import { View } from 'react-native';
import { tintOf, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

export function IconDisc({
  icon,
  tone = 'accent',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tintOf(tone)],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}
