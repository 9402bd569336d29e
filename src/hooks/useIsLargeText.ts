import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../theme/breakpoints';

/** Returns whether side-by-side content should stack to fit the system text size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= breakpoints.minLargeFontScale;
}
