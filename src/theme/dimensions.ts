export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 44,
} as const;

export const radius = { sm: 10, md: 14, lg: 18, xl: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  gloveTarget: 64,
  button: 54,
  routeLine: 5,
  routeCasing: 9,
} as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.45)';
