import * as SecureStore from 'expo-secure-store';

export interface Session {
  token: string;
  userId: string;
}

export interface TokenStore {
  load: () => Promise<Session | null>;
  save: (session: Session) => Promise<void>;
  clear: () => Promise<void>;
  /** Returns the tokens of sessions that ended on this device and that the server has not revoked yet. */
  loadUnrevokedTokens: () => Promise<string[]>;
  saveUnrevokedTokens: (tokens: string[]) => Promise<void>;
}

interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevoked-tokens';

export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    load: async () => JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null'),
    save: (session) => storage.setItem(SESSION_KEY, JSON.stringify(session)),
    clear: () => storage.removeItem(SESSION_KEY),
    loadUnrevokedTokens: async () => JSON.parse((await storage.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]'),
    saveUnrevokedTokens: (tokens) => storage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens)),
  };
}

export const deviceTokenStore = createTokenStore({
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
});
