import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from '.';

export function paperTheme({ dark, colors }: Theme, reducedMotion: boolean): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    animation: { scale: reducedMotion ? 0 : 1 },
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.field,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}

export const navigationTheme = ({ dark, colors }: Theme): NavigationTheme => ({
  dark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.accent,
    background: colors.canvas,
    card: colors.chrome,
    text: colors.text,
    border: colors.border,
    notification: colors.action,
  },
});
