export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  badge: 12,
  tile: 16,
  card: 20,
  dialog: 28,
  pill: 32,
} as const;

/** Minimum touch target sizes in dp. */
export const touchTarget = {
  adult: 48,
  child: 56,
  childLarge: 64,
} as const;

export const MAX_CONTENT_WIDTH = 640;
