import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATIONS_MS = { success: 2500, error: 6000 };
/** Leaves time to read the message and to reach its button. */
const ACTION_DURATION_MS = 8000;

type ToastType = keyof typeof TOAST_DURATIONS_MS;

/** A button in the toast, such as Undo. */
export interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(
  message: string,
  type: ToastType = 'success',
  action?: ToastAction,
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: action ? ACTION_DURATION_MS : TOAST_DURATIONS_MS[type],
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}
