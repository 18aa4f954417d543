import { openURL } from 'expo-linking';
import { showToast } from './toast';

/** Opens `url` outside the app, and shows `failureMessage` if no app on the phone handles it. */
export function openLink(url: string, failureMessage = 'Couldn’t open this link.'): void {
  openURL(url).catch(() => showToast(failureMessage, { type: 'error' }));
}
