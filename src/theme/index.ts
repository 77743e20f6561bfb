import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export { tintOf, type ColorName, type Tone } from './colors';
export { duration, radius, size, space } from './scales';
export { typography, type TextVariant } from './typography';

export interface Theme {
  dark: boolean;
  colors: Colors;
  /** How a card stands off the canvas. */
  raised: ViewStyle;
  /** How the tab bar and toasts stand off everything. */
  floating: ViewStyle;
}

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  raised: { boxShadow: '0 1px 2px rgba(60, 48, 20, 0.08), 0 3px 10px rgba(60, 48, 20, 0.05)' },
  floating: { boxShadow: '0 8px 24px rgba(20, 27, 43, 0.28)' },
};

export const darkTheme: Theme = {
  dark: true,
  colors: darkColors,
  raised: { boxShadow: `0 0 0 1px ${darkColors.border}` },
  floating: { boxShadow: `0 0 0 1px ${darkColors.border}, 0 8px 24px rgba(0, 0, 0, 0.6)` },
};

export const ThemeContext = createContext(lightTheme);
export const useTheme = (): Theme => useContext(ThemeContext);

/** Returns a hook for a stylesheet that is built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets = new Map<Theme, Styles>();
  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
