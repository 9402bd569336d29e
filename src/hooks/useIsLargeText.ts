import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** Returns whether side-by-side content should stack to fit the system text size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
