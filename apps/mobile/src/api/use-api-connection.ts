import { useEffect } from 'react';
import type { Adapters } from '@/adapters/adapters';
import { monitorConnectivity, reportApiUnreachable } from './connectivity';
import { configureHttpClient } from './http-client';
import { endSession, restoreSession } from './session';
import { retryRevocations } from './session-revocation';
import { useSessionStore } from './session-store';
import { connectSocket } from './socket';

/** Configures the API client, restores the session and keeps its socket open. Returns true once screens can render. */
export function useApiConnection(adapters: Adapters): boolean {
  const token = useSessionStore((state) => state.session?.token);

  useEffect(() => {
    configureHttpClient({
      apiUrl: adapters.apiUrl,
      onUnauthorized: () => void endSession(adapters),
      onNetworkError: reportApiUnreachable,
    });
    void restoreSession(adapters);
    return monitorConnectivity();
  }, [adapters]);

  useEffect(() => retryRevocations(adapters.tokenStore), [adapters]);

  useEffect(() => (token ? connectSocket(adapters.apiUrl, token) : undefined), [adapters, token]);

  return useSessionStore((state) => state.isRestored);
}
