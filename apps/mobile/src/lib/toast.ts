import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  type?: 'success' | 'error' | 'info';
  action?: ToastAction;
}

export function showToast(message: string, { type = 'success', action }: ToastOptions = {}): void {
  Toast.show({ type, text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
}
