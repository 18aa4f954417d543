import Toast from 'react-native-toast-message';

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

export function showToast(message: string, { type = 'success', detail, action }: ToastOptions = {}): void {
  Toast.show({ type, text1: message, text2: detail, props: { action }, visibilityTime: action ? 8000 : 4000 });
}
