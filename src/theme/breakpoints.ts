/** The limits at which layouts change. Heights are compared with `useScaledWindowHeight`. */
export const breakpoints = {
  /** From this system text size, side-by-side content stacks. */
  minLargeFontScale: 1.35,
  /** Up to this height, screens shrink or drop their decoration. */
  maxShortHeight: 700,
  /** Below this height, a hint above a text field pushes the field behind the keyboard. */
  minHeightForHintAboveField: 760,
  /** In lines of body text, whose height depends on the script. */
  minLineCountForFixedFooter: 19,
};
