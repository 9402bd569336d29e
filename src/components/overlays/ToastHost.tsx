import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '../../hooks/showToast';
import { PaletteContext, usePalette } from '../../hooks/usePalette';
import { colors, overlayPalettes, type PaletteName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { Button } from '../controls/Button';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

/** A toast covers the screen, so its text stays smaller than the content's. */
const MAX_TEXT_SCALE = 1.4;

const SleepScreenCountContext = createContext<
  (update: (count: number) => number) => void
>(() => {});

/** Makes toasts amber for as long as a caller with the sleep palette is mounted. */
export function useToastPalette(palette: PaletteName): void {
  const setSleepScreenCount = useContext(SleepScreenCountContext);
  useEffect(() => {
    if (palette !== 'sleep') {
      return;
    }
    setSleepScreenCount(count => count + 1);
    return () => setSleepScreenCount(count => count - 1);
  }, [palette, setSleepScreenCount]);
}

function ToastPill({
  type,
  text1,
  isVisible,
  props: { action },
  hide,
}: ToastParams) {
  const { backgroundColor, borderColor, titleColor } =
    overlayPalettes[usePalette()];
  const isError = type === 'error';

  function handleActionPress() {
    hide();
    action?.onPress();
  }

  return (
    <Row
      aria-hidden={!isVisible}
      gap={spacing.sm}
      style={[styles.toast, { backgroundColor, borderColor }]}
    >
      <Row gap={spacing.sm} style={styles.message}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? colors.error : colors.success}
        />
        <AppText
          variant="label"
          color={titleColor}
          maxScale={MAX_TEXT_SCALE}
          style={styles.message}
        >
          {text1}
        </AppText>
      </Row>
      {action && isVisible && (
        <Button
          variant="text"
          label={action.label}
          style={styles.action}
          onPress={handleActionPress}
        />
      )}
    </Row>
  );
}

/** Displays the messages of `showToast` above `children`. */
export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [sleepScreenCount, setSleepScreenCount] = useState(0);
  const palette = sleepScreenCount > 0 ? 'sleep' : 'default';
  const renderToast = (params: ToastParams) => (
    <PaletteContext value={palette}>
      <ToastPill {...params} />
    </PaletteContext>
  );

  return (
    <SleepScreenCountContext value={setSleepScreenCount}>
      {children}
      <Toast
        config={{ success: renderToast, error: renderToast }}
        topOffset={insets.top + spacing.sm}
      />
    </SleepScreenCountContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    pointerEvents: 'box-none',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
  },
  message: { flexShrink: 1, pointerEvents: 'none' },
  action: { marginVertical: -spacing.sm, marginStart: spacing.xs },
});
