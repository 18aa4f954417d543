import { Platform } from 'react-native';
import type { Adapters } from '@/adapters/adapters';
import { createDeviceAdapters } from '@/adapters/device-adapters';
import { getDevApiUrl } from './api-url';
import { browserAdapters } from './browser-adapters';
import { fakeBilling } from './fake-billing';
import { createFakePush } from './fake-push';

const apiUrl = getDevApiUrl();

export const devAdapters: Adapters = {
  ...createDeviceAdapters(apiUrl, createFakePush(apiUrl)),
  billing: fakeBilling,
  ...(Platform.OS === 'web' && browserAdapters),
};
