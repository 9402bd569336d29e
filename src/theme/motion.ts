export const motion = {
  pressedScale: 0.96,
  pressMs: 180,
  switchMs: 150,
  overlayOpenMs: 300,
  overlayCloseMs: 250,
  /** How long content that has just appeared ignores touches. */
  touchDelayMs: 300,
};
