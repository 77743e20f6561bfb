import { View } from 'react-native';
import { tintOf, useTheme, type Tone } from '../theme';
import { initialsOf } from './initials';
import { Text } from './Text';

const TONES: Tone[] = ['accent', 'info', 'money', 'warning'];

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  const tone = TONES[(name.length + (name.codePointAt(0) ?? 0)) % TONES.length] ?? 'accent';
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tintOf(tone)],
      }}
    >
      <Text
        variant="subheading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
