export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, grid: 40 } as const;

export const radius = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  field: 48,
  button: 52,
  header: 56,
  tabBar: 64,
  /** The widest that content gets on a tablet or desktop. */
  column: 640,
  sheet: 520,
} as const;

export const duration = { quick: 150, calm: 240 } as const;
