export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  /** Horizontal margin of screens and sheets. */
  screen: 20,
} as const;

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, mapButton: 48, button: 52 } as const;

/** Values of the `boxShadow` style. */
export const shadows = {
  low: "0 1px 3px rgba(15, 23, 42, 0.16)",
  medium: "0 2px 10px rgba(15, 23, 42, 0.2)",
  high: "0 0 24px rgba(15, 23, 42, 0.2)",
} as const;
