import type { ReactNode } from 'react';
import { radius, tintOf, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface DiscProps {
  tone: Tone;
  size: number;
}

export function Disc({ tone, size, children }: DiscProps & { children: ReactNode }) {
  const backgroundColor = useTheme().colors[tintOf(tone)];
  const style = { width: size, height: size, borderRadius: radius.pill, backgroundColor };
  return (
    <Stack aria-hidden align="center" justify="center" style={style}>
      {children}
    </Stack>
  );
}

export function IconDisc({ icon, tone = 'accent', size = 40 }: Partial<DiscProps> & { icon: IconName }) {
  return (
    <Disc tone={tone} size={size}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </Disc>
  );
}
