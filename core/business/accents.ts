/** Offered as one-tap choices. Any other colour can be typed. */
export const ACCENTS = {
  brick: '#C2410C',
  red: '#B91C1C',
  yellow: '#F5B700',
  green: '#15803D',
  teal: '#0F766E',
  blue: '#1D4ED8',
  navy: '#1E3A5F',
  plum: '#7E2F6E',
  brown: '#7A4B2A',
  slate: '#334155',
} as const;
