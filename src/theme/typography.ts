import type { TextStyle } from 'react-native';

/** Each face is a family of its own: adding a `fontWeight` makes Android fall back to the system font. */
export const face = {
  semiBold: 'Archivo_600SemiBold',
  bold: 'Archivo_700Bold',
  extraBold: 'Archivo_800ExtraBold',
} as const;

const figure = (fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: face.extraBold,
  fontVariant: ['tabular-nums'],
  fontSize,
  lineHeight,
});

export const typography = {
  figure: figure(24, 30),
  figureMedium: figure(20, 26),
  figureSmall: figure(17, 22),
  title: { fontFamily: face.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: face.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: face.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: face.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 22 },
  input: { fontSize: 16 },
  label: { fontFamily: face.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: face.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: face.semiBold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: face.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
