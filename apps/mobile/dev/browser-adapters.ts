import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import type { Adapters } from '@/adapters/adapters';
import { createFilePicker } from '@/adapters/file-picker';
import type { DownloadedFile } from '@/adapters/file-viewer';
import { createTokenStore } from '@/adapters/token-store';
import { showToast } from '@/lib/toast';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { IframeLabBrowser } from './iframe-lab-browser';

async function saveFile({ name, mimeType, content }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

async function previewShareSheet(message: string): Promise<void> {
  await setStringAsync(message);
  showToast(`A phone opens the share sheet with: ${message}`, { type: 'info' });
}

/** Replacements for the device adapters that fail in a browser. */
export const browserAdapters: Partial<Adapters> = {
  tokenStore: createTokenStore(AsyncStorage),
  DateTimePicker: BrowserDateTimePicker,
  filePicker: createFilePicker(({ file }) => file as File),
  fileViewer: { open: saveFile, clear: () => undefined },
  LabBrowser: IframeLabBrowser,
  textSharer: { share: previewShareSheet, shareOnWhatsApp: previewShareSheet },
};
