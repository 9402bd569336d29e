import type { LayoutDirection } from '../domain/language';
import { useServices } from './useServices';

export function useLayoutDirection(): LayoutDirection {
  return useServices().localization.getLayoutDirection();
}

export function useIsRtl(): boolean {
  return useLayoutDirection() === 'rtl';
}
