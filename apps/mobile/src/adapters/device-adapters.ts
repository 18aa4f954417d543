import type { Adapters } from './adapters';
import { DeviceDateTimePicker } from './date-time-picker';
import { deviceFilePicker } from './file-picker';
import { deviceFileViewer } from './file-viewer';
import { DeviceLabBrowser } from './lab-browser';
import { deviceTextSharer } from './text-sharer';
import { deviceTokenStore } from './token-store';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    tokenStore: deviceTokenStore,
    DateTimePicker: DeviceDateTimePicker,
    filePicker: deviceFilePicker,
    fileViewer: deviceFileViewer,
    LabBrowser: DeviceLabBrowser,
    textSharer: deviceTextSharer,
  };
}
