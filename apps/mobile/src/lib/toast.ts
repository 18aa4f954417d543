import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  type?: 'success' | 'error' | 'info';
  /** A second, quieter line. */
  detail?: string;
  action?: ToastAction;
}

let visibleToast: ToastShowParams | undefined;

function presentToast(params: ToastShowParams): void {
  Toast.show({ ...params, onShow: () => (visibleToast = params), onHide: () => (visibleToast = undefined) });
}

export function showToast(message: string, { type = 'success', detail, action }: ToastOptions = {}): void {
  presentToast({ type, text1: message, text2: detail, props: { action }, visibilityTime: action ? 8000 : 4000 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the visible toast again in the next host. Without this, a toast would vanish with the sheet that showed it. */
export function transferVisibleToast(): void {
  const params = visibleToast;
  visibleToast = undefined;
  if (params) presentToast(params);
}
