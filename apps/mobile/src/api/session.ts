import type { Adapters } from '@/adapters/adapters';
import type { Session } from '@/adapters/token-store';
import { queryClient } from './query-client';
import { persistQueries } from './query-persistence';
import { useSessionStore } from './session-store';
import { clearUserStorage, openUserStorage } from './user-storage';

let stopPersistingQueries: (() => void) | undefined;

async function activateSession(session: Session): Promise<void> {
  stopPersistingQueries?.();
  await openUserStorage(session.userId);
  stopPersistingQueries = await persistQueries(session.userId);
  useSessionStore.setState({ isRestored: true, session });
}

export async function restoreSession({ tokenStore }: Adapters): Promise<void> {
  // The keystore fails to decrypt after some system restores. The user then signs in again.
  const session = await tokenStore.load().catch(() => null);
  if (session) await activateSession(session);
  else useSessionStore.setState({ isRestored: true });
}

export async function startSession({ tokenStore }: Adapters, session: Session): Promise<void> {
  await tokenStore.save(session);
  await activateSession(session);
}

/** Removes the session and all of its data from this device. It sends no request. */
export async function endSession({ tokenStore, fileViewer, push }: Adapters): Promise<void> {
  stopPersistingQueries?.();
  useSessionStore.setState({ session: null });
  queryClient.clear();
  await Promise.all([tokenStore.clear(), clearUserStorage()]);
  fileViewer.clear();
  // After an offline sign-out the server holds the push token until the device reconnects.
  void push.clear();
}
