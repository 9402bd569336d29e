import { breakpoints } from '../theme/breakpoints';
import { useScaledWindowHeight } from './useScaledWindowHeight';

/** Returns whether the content needs the space that decoration would take. */
export function useIsShortScreen(): boolean {
  return useScaledWindowHeight() <= breakpoints.maxShortHeight;
}
