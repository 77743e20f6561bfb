import type { ReactNode } from 'react';
import { GridBackground } from '../../components/GridBackground';
import { Stack } from '../../components/Stack';
import { useTheme } from '../../theme';

/** A frame that, unlike `Screen`, needs no account. */
export function Backdrop({ children }: { children: ReactNode }) {
  return (
    <Stack grow justify="center" gap="none" style={{ backgroundColor: useTheme().colors.canvas }}>
      <GridBackground />
      {children}
    </Stack>
  );
}
