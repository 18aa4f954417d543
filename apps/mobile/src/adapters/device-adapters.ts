import type { Adapters } from './adapters';
import { deviceFilePicker } from './file-picker';
import { deviceFileViewer } from './file-viewer';
import { deviceTextSharer } from './text-sharer';
import { deviceTokenStore } from './token-store';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    tokenStore: deviceTokenStore,
    filePicker: deviceFilePicker,
    fileViewer: deviceFileViewer,
    textSharer: deviceTextSharer,
  };
}
