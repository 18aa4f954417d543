import * as SecureStore from 'expo-secure-store';

export interface Session {
  token: string;
  userId: string;
}

export interface TokenStore {
  load: () => Promise<Session | null>;
  save: (session: Session) => Promise<void>;
  clear: () => Promise<void>;
}

interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

const SESSION_KEY = 'session';

export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    load: async () => JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null'),
    save: (session) => storage.setItem(SESSION_KEY, JSON.stringify(session)),
    clear: () => storage.removeItem(SESSION_KEY),
  };
}

export const deviceTokenStore = createTokenStore({
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
});
