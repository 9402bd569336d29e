import { useWindowDimensions } from 'react-native';

/** Divides by the system text size, because larger text leaves room for less content. */
export function useScaledWindowHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale;
}
