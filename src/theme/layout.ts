export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = {
  thumbnail: 8,
  control: 12,
  card: 16,
  chip: 20,
  sheet: 24,
  round: 999,
} as const;

export const layout = {
  gutter: spacing.xl,
  cardPadding: spacing.lg,
  touchTarget: 44,
  controlHeight: 52,
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.07)' },
  floating: { boxShadow: '0 6px 16px rgba(2, 62, 138, 0.28)' },
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;
