import { Platform } from 'react-native';
import type { Adapters } from '@/adapters/adapters';
import { createDeviceAdapters } from '@/adapters/device-adapters';
import { getDevApiUrl } from './api-url';
import { browserAdapters } from './browser-adapters';

const apiUrl = getDevApiUrl();

export const devAdapters: Adapters = {
  ...createDeviceAdapters(apiUrl),
  ...(Platform.OS === 'web' && browserAdapters),
};
