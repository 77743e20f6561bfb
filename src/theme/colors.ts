/** What a colour says: orange is action, green money, grey draft. */
export type Tone = 'neutral' | 'accent' | 'money' | 'info' | 'warning' | 'danger';

// Each tone is a text colour with its tint. Tints are opaque, so contrast never depends on what is behind.
export const lightColors = {
  canvas: '#ECE9DE',
  grid: '#E2DED0',
  chrome: '#F6F4ED',
  card: '#FFFFFF',
  field: '#FFFFFF',
  border: '#DCD7C8',
  outline: '#878173',
  scrim: 'rgba(20, 27, 43, 0.55)',

  text: '#1A1814',
  muted: '#5F5B54',
  placeholder: '#79746A',

  action: '#FF8A3D',
  onAction: '#1A1006',

  bar: '#141B2B',
  onBar: '#F3F5F9',
  onBarMuted: '#B4BDCC',

  neutral: '#524E47',
  neutralTint: '#E5E1D4',
  accent: '#B23C08',
  accentTint: '#FFEADC',
  money: '#036B4C',
  moneyTint: '#DCEFE6',
  info: '#1A5699',
  infoTint: '#E0EBF8',
  warning: '#8A6100',
  warningTint: '#FCF1D2',
  danger: '#C81E1E',
  dangerTint: '#FCE9E7',

  /** Documents and signatures stay ink on paper in both themes. */
  paper: '#FFFFFF',
  ink: '#141B2B',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  canvas: '#0A0E16',
  grid: '#121925',
  chrome: '#0F1421',
  card: '#1A2438',
  field: '#131B2C',
  border: 'rgba(148, 163, 184, 0.15)',
  outline: '#6B7890',
  scrim: 'rgba(0, 0, 0, 0.7)',

  text: '#E8ECF2',
  muted: '#9AA4B5',
  placeholder: '#838EA1',

  action: '#F97316',
  onAction: '#1A1006',

  bar: '#222E46',
  onBar: '#F3F5F9',
  onBarMuted: '#B4BDCC',

  neutral: '#B9C2D0',
  neutralTint: '#28344B',
  accent: '#FB923C',
  accentTint: '#3B2A24',
  money: '#34D399',
  moneyTint: '#143A39',
  info: '#7DB7F7',
  infoTint: '#1B3253',
  warning: '#E6B872',
  warningTint: '#37312A',
  danger: '#F87171',
  dangerTint: '#3C2431',

  paper: '#FFFFFF',
  ink: '#141B2B',
};

export const tintOf = (tone: Tone) => `${tone}Tint` as const;
