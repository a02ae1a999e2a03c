import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { messageOf } from './failure';

export interface ToastAction {
  label: string;
  onPress: () => void;
  /** Overrides how long the toast stays visible. */
  durationSeconds?: number;
}

export type ToastType = 'success' | 'info' | 'error';

function show(type: ToastType, text: string, seconds: number, action?: ToastAction): void {
  // `Toast.show` leaves the previous toast's timer running until the next render, so it could hide this toast.
  Toast.hide();
  Toast.show({
    type,
    text1: text,
    visibilityTime: (action?.durationSeconds ?? seconds) * 1000,
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  done: (text: string, action?: ToastAction) => show('success', text, action ? 12 : 3, action),
  info: (text: string) => show('info', text, 6),
  failed: (error: unknown, action?: ToastAction) => show('error', messageOf(error), action ? 12 : 6, action),
};
