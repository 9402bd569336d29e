import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATIONS_MS = { success: 2500, error: 6000 };
type ToastType = keyof typeof TOAST_DURATIONS_MS;

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: TOAST_DURATIONS_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(message);
}
