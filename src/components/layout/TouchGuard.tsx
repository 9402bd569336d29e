import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than a double tap, and than the animations of an overlay. */
const BLOCK_DURATION_MS = 400;

const BlockTouchesContext = createContext(() => {});

/**
 * Returns a function that blocks all touches for a moment. Call it when the
 * content under the finger changes, so that the second tap of a double tap
 * cannot answer an unseen question or land on a volume slider.
 */
export function useBlockTouches(): () => void {
  return useContext(BlockTouchesContext);
}

export function TouchGuard({ children }: PropsWithChildren) {
  const [requestCount, setRequestCount] = useState(0);
  const blockTouches = useCallback(
    () => setRequestCount(count => count + 1),
    [],
  );

  useEffect(() => {
    if (requestCount === 0) {
      return;
    }
    const timeoutId = setTimeout(() => setRequestCount(0), BLOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [requestCount]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {requestCount > 0 && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </BlockTouchesContext>
  );
}
