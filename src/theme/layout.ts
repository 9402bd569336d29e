export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between cards. */
  md: 12,
  /** Inside cards. */
  lg: 16,
  /** At the screen's edges. */
  gutter: 20,
  xl: 24,
  xxl: 32,
};

export const radii = {
  thumbnail: 12,
  field: 16,
  card: 20,
  sheet: 24,
  /** Half of `sizes.button`, so a button stays well shaped when its label wraps. */
  button: 28,
  pill: 999,
};

export const sizes = {
  iconDisc: 44,
  touchTarget: 48,
  button: 56,
  thumbnail: 64,
  /** The gradient over the bottom edge of scrolling content. */
  scrollFade: 24,
  border: 1,
};

export const iconSizes = {
  sm: 16,
  md: 22,
  lg: 28,
  xl: 40,
};
