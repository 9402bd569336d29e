import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../theme/breakpoints';

/** Divides by the system text size, because larger text leaves room for less content. */
export function useScaledWindowHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale;
}

/** Returns whether the content needs the space that decoration would take. */
export function useIsShortScreen(): boolean {
  return useScaledWindowHeight() <= breakpoints.maxShortHeight;
}

/** Returns whether side-by-side content should stack to fit the system text size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= breakpoints.minLargeFontScale;
}

/** Returns whether a row has no room for four labeled controls, given the system text size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < breakpoints.minRegularWidth;
}
