import { onlineManager } from '@tanstack/react-query';
import type { TokenStore } from '@/adapters/token-store';
import { reportApiUnreachable } from './connectivity';
import { httpClient } from './http-client';
import { useSessionStore } from './session-store';

/** Bypasses `sendRequest`, which sends the current session's token. A 401 means that `token` is already invalid. */
async function revokeToken(tokenStore: TokenStore, token: string): Promise<void> {
  const response = await httpClient
    .delete('/auth/session', { headers: { Authorization: `Bearer ${token}` }, validateStatus: null })
    .catch(reportApiUnreachable);
  if (!response || (response.status >= 400 && response.status !== 401)) return;
  const tokens = await tokenStore.loadUnrevokedTokens();
  await tokenStore.saveUnrevokedTokens(tokens.filter((unrevokedToken) => unrevokedToken !== token));
}

async function revokeQueuedTokens(tokenStore: TokenStore): Promise<void> {
  if (!onlineManager.isOnline()) return;
  for (const token of await tokenStore.loadUnrevokedTokens()) await revokeToken(tokenStore, token);
}

/** Revokes the session, and with it its socket and push token. The token stays queued until the server confirms. */
export async function revokeCurrentSession(tokenStore: TokenStore): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  await tokenStore.saveUnrevokedTokens([...(await tokenStore.loadUnrevokedTokens()), session.token]);
  await revokeQueuedTokens(tokenStore);
}

/** Sends the queued revocations now and on each reconnection. Returns the function that stops it. */
export function retryRevocations(tokenStore: TokenStore): () => void {
  void revokeQueuedTokens(tokenStore);
  return onlineManager.subscribe(() => void revokeQueuedTokens(tokenStore));
}
