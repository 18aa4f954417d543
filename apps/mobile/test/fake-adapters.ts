import AsyncStorage from '@react-native-async-storage/async-storage';
import { activationCodeBilling } from '@/adapters/activation-code-billing';
import type { Adapters } from '@/adapters/adapters';
import type { Push } from '@/adapters/push';
import { createTokenStore } from '@/adapters/token-store';

export function createFakePush(overrides: Partial<Push> = {}): Push {
  let permission = 'requestable';
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    getToken: async () => 'push-token',
    onMessage: jest.fn(() => () => undefined),
    onOpen: () => () => undefined,
    clear: jest.fn(async () => undefined),
    ...overrides,
  };
}

export function createFakeAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    apiUrl: 'https://api.firstrung.test',
    tokenStore: createTokenStore(AsyncStorage),
    DateTimePicker: () => null,
    filePicker: { pickPdf: jest.fn(async () => null), pickImage: jest.fn(async () => null) },
    fileViewer: { open: jest.fn(async () => undefined), clear: jest.fn() },
    LabBrowser: jest.fn(() => null),
    textSharer: { share: jest.fn(async () => undefined), shareOnWhatsApp: jest.fn(async () => undefined) },
    billing: activationCodeBilling,
    push: createFakePush(),
    ...overrides,
  };
}
