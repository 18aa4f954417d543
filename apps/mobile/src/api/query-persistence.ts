import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { isRejectedRequest } from '@/lib/errors';
import { CACHE_MAX_AGE_MS, queryClient } from './query-client';
import { createUserStorage } from './user-storage';

// Android cannot read an AsyncStorage value over 2 MB.
const MAX_SERIALIZED_LENGTH = 1_000_000;

/** Serializes the most recently updated queries that fit in `MAX_SERIALIZED_LENGTH`. */
function serializeClient(client: PersistedClient): string {
  let remainingLength = MAX_SERIALIZED_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores one user's cached queries and keeps saving them. Returns the function that stops saving. */
export async function persistQueries(userId: string): Promise<() => void> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: createUserStorage(() => userId),
      key: 'queries',
      serialize: serializeClient,
      retry: removeOldestQuery,
    }),
    buster: Constants.expoConfig?.version,
  };
  // An unreadable cache is discarded by the restore, and the app starts without it.
  await persistQueryClientRestore({ ...options, maxAge: CACHE_MAX_AGE_MS }).catch(() => undefined);
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is when its cached data matters most.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !meta?.isMemoryOnly && !isRejectedRequest(state.error),
      shouldDehydrateMutation: () => false,
    },
  });
}
