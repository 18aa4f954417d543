import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEY_PREFIX = 'user:';

interface UserStorage {
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, value: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
}

let activeUserId: string | null = null;
const userStores: { load: () => Promise<void> | void; reset: () => void }[] = [];

/** Returns storage under one user's keys. It drops writes once that user has signed out, such as a throttled one. */
export function createUserStorage(getUserId: () => string | null): UserStorage {
  const getKey = (name: string): string => `${KEY_PREFIX}${getUserId()}:${name}`;
  return {
    getItem: (name) => AsyncStorage.getItem(getKey(name)),
    async setItem(name, value) {
      if (activeUserId !== null && activeUserId === getUserId()) await AsyncStorage.setItem(getKey(name), value);
    },
    removeItem: (name) => AsyncStorage.removeItem(getKey(name)),
  };
}

/**
 * Creates a zustand store for drafts and queues that is saved on the device for the signed-in user.
 * It is loaded before any signed-in screen renders, and sign-out resets it. `State` must be JSON.
 */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => createUserStorage(() => activeUserId)),
      skipHydration: activeUserId === null,
    }),
  );
  userStores.push({ load: useStore.persist.rehydrate, reset: () => useStore.setState(initialState, true) });
  return useStore;
}

export async function openUserStorage(userId: string): Promise<void> {
  activeUserId = userId;
  await Promise.all(userStores.map((store) => store.load()));
}

export async function clearUserStorage(): Promise<void> {
  activeUserId = null;
  userStores.forEach((store) => store.reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
