import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '@/adapters/adapters';
import { createTokenStore } from '@/adapters/token-store';

export function createFakeAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    apiUrl: 'https://api.firstrung.test',
    tokenStore: createTokenStore(AsyncStorage),
    DateTimePicker: () => null,
    filePicker: { pickPdf: jest.fn(async () => null), pickImage: jest.fn(async () => null) },
    fileViewer: { open: jest.fn(async () => undefined), clear: jest.fn() },
    LabBrowser: jest.fn(() => null),
    textSharer: { share: jest.fn(async () => undefined) },
    ...overrides,
  };
}
