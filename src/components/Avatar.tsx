import type { Tone } from '../theme';
import { Disc } from './IconDisc';
import { initialsOf } from './initials';
import { Text } from './Text';

const TONES: Tone[] = ['accent', 'info', 'money', 'warning'];

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const tone = TONES[(name.length + (name.codePointAt(0) ?? 0)) % TONES.length] ?? 'accent';
  return (
    <Disc tone={tone} size={size}>
      <Text
        variant="subheading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
      >
        {initialsOf(name)}
      </Text>
    </Disc>
  );
}
