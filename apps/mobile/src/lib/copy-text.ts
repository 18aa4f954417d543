import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

export function copyText(text: string, confirmation: string): void {
  void setStringAsync(text).then(() => showToast(confirmation));
}
