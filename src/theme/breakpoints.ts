/** The limits at which layouts change. Heights are compared with `useScaledWindowHeight`. */
export const breakpoints = {
  /** From this system text size, side-by-side content stacks. */
  minLargeFontScale: 1.35,
  /** Below this width, divided by the system text size, a row has no room for four labeled controls. */
  minRegularWidth: 350,
  /** Up to this height, screens shrink or drop their decoration. */
  maxShortHeight: 700,
  /** Below this height, a hint above a text field pushes the field behind the keyboard. */
  minHeightForHintAboveField: 760,
  /** A header and a footer stay fixed only while they leave this fraction of the window for the content. */
  minScrollHeightRatio: 0.4,
  /** Up to this fraction of their frame they stay fixed anyway, as above a keyboard. */
  maxFixedHeightRatio: 0.37,
};
