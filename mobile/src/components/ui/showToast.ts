import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

export type ToastType = 'success' | 'info' | 'error';

const DURATIONS_MS: Record<ToastType, number> = { success: 3000, info: 4500, error: 6000 };

/** Shows `message` at the top of the screen and announces it to screen readers. */
export function showToast(message: string, type: ToastType = 'info'): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}
