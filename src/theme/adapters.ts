import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
// Paper's Babel plugin bundles the whole library for a name that it does not know, such as a type or MD3DarkTheme.
import { DefaultTheme as base } from 'react-native-paper';
import type { Theme } from '.';

export function paperTheme({ dark, colors }: Theme, reducedMotion: boolean): typeof base {
  return {
    ...base,
    dark,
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
