export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { small: 12, field: 16, button: 20, card: 24, sheet: 32, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  header: 64,
  cardBorder: 4,
  maxContentWidth: 560,
  /** The screen width that the design's sizes and landscape paths are given for. */
  designWidth: 390,
} as const;

export const shadows = {
  card: '0 4px 12px rgba(138, 106, 80, 0.10)',
  control: '0 2px 8px rgba(90, 64, 48, 0.14)',
} as const;

export const durationsMs = { short: 200, medium: 280, long: 350 } as const;
