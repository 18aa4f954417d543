import { activationCodeBilling } from './activation-code-billing';
import type { Adapters } from './adapters';
import { DeviceDateTimePicker } from './date-time-picker';
import { deviceFilePicker } from './file-picker';
import { deviceFileViewer } from './file-viewer';
import { DeviceLabBrowser } from './lab-browser';
import type { Push } from './push';
import { deviceTextSharer } from './text-sharer';
import { deviceTokenStore } from './token-store';

export function createDeviceAdapters(apiUrl: string, push: Push): Adapters {
  return {
    apiUrl,
    tokenStore: deviceTokenStore,
    billing: activationCodeBilling,
    push,
    DateTimePicker: DeviceDateTimePicker,
    filePicker: deviceFilePicker,
    fileViewer: deviceFileViewer,
    LabBrowser: DeviceLabBrowser,
    textSharer: deviceTextSharer,
  };
}
