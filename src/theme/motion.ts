export const motion = {
  pressedScale: 0.96,
  pressSpring: { duration: 180, dampingRatio: 0.8 },
  switchMs: 150,
  overlayOpenMs: 300,
  overlayCloseMs: 250,
  /** How long content that has just appeared ignores touches. */
  touchDelayMs: 300,
};
