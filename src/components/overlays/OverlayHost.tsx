import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import type { Unsubscribe } from '../../services/deviceServices';

/** Registers an open overlay until the returned function is called. */
export const RegisterOverlayContext = createContext<(() => Unsubscribe) | null>(
  null,
);

/** Renders overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [openOverlayCount, setOpenOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOpenOverlayCount(count => count + 1);
    return () => setOpenOverlayCount(count => count - 1);
  }, []);

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <Portal.Host>
        <View
          aria-hidden={openOverlayCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
