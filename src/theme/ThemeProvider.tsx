import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { darkTheme, lightTheme, ThemeContext } from '.';
import type { ThemeChoice } from '../../core/records/user';
import { paperTheme } from './adapters';

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }) {
  const system = useColorScheme();
  const reducedMotion = useReducedMotion();
  const theme = (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;
  const paper = useMemo(() => paperTheme(theme, reducedMotion), [theme, reducedMotion]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}
