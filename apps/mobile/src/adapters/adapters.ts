import { createContext, useContext, type ComponentType } from 'react';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './date-time-picker';
import type { FilePicker } from './file-picker';
import type { FileViewer } from './file-viewer';
import type { LabBrowserProps } from './lab-browser';
import type { Push } from './push';
import type { TextSharer } from './text-sharer';
import type { TokenStore } from './token-store';

/** Everything that differs between a device, the browser preview and a test. The entry point supplies it. */
export interface Adapters {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  billing: Billing;
  push: Push;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
  fileViewer: FileViewer;
  LabBrowser: ComponentType<LabBrowserProps>;
  textSharer: TextSharer;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
