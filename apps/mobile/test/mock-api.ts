import { act } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { AppState, type AppStateStatus } from 'react-native';
import { httpClient } from '@/api/http-client';
import { emitNetworkState } from './fake-network';
import { getSocket } from './fake-socket';

/** Answers the app's requests. A route without a handler answers 404. */
export const mockApi = new MockAdapter(httpClient);

export function setNetworkConnected(isConnected: boolean) {
  return act(async () => emitNetworkState(isConnected));
}

/** Also takes Socket.IO's own `connect` and `disconnect`. The socket starts disconnected. */
export function emitSocketEvent(name: string, payload?: unknown) {
  return act(async () => void getSocket().emit(name, payload));
}

/** Calls every listener added since `AppState.addEventListener` was last cleared with `mockClear`. */
export function emitAppState(state: AppStateStatus) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([name]) => name === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}
