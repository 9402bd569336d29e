import { useWindowDimensions } from 'react-native';

/** In units of the system text size. */
const MAX_SHORT_HEIGHT = 700;

/** Returns whether decoration should give up its space to the content. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale <= MAX_SHORT_HEIGHT;
}
