import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { probeApi, reportApiReachable } from './connectivity';
import { queryClient } from './query-client';
import type { ServerEvents } from './server-events';

const POLLING_INTERVAL_MS = 15_000;

interface SocketState {
  socket: Socket | null;
  isConnected: boolean;
}

const useSocketStore = create<SocketState>(() => ({ socket: null, isConnected: false }));

/** Opens the session's socket. Returns the function that closes it. */
export function connectSocket(apiUrl: string, token: string): () => void {
  const socket = io(apiUrl, {
    path: '/socket.io',
    transports: ['websocket'],
    auth: { token },
    reconnectionDelayMax: POLLING_INTERVAL_MS,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO stops reconnecting when the server refuses or closes the socket. If the session was revoked, the
  // refetch gets a 401 and signs out; otherwise the refusal was temporary.
  function handleRefusal(): void {
    void queryClient.invalidateQueries();
    reconnectTimer = setTimeout(() => socket.connect(), POLLING_INTERVAL_MS);
  }

  socket.on('connect', () => {
    useSocketStore.setState({ isConnected: true });
    reportApiReachable();
    // Events emitted while the socket was down are not replayed.
    void queryClient.invalidateQueries();
  });
  socket.on('disconnect', () => {
    useSocketStore.setState({ isConnected: false });
    if (socket.active) probeApi();
    else handleRefusal();
  });
  socket.on('connect_error', () => {
    if (!socket.active) handleRefusal();
  });
  useSocketStore.setState({ socket });

  return () => {
    clearTimeout(reconnectTimer);
    socket.off();
    socket.disconnect();
    useSocketStore.setState({ socket: null, isConnected: false });
  };
}

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  onEvent: (payload: ServerEvents[Name]) => void,
): void {
  const socket = useSocketStore((state) => state.socket);
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (payload: ServerEvents[Name]): void => handleEvent(payload);
    socket?.on<string>(name, listener);
    return () => void socket?.off<string>(name, listener);
  }, [socket, name]);
}

/** Returns the `refetchInterval` of a live query: 15 seconds while the socket is down, and no polling otherwise. */
export function usePollingInterval(): number | false {
  return useSocketStore((state) => (state.isConnected ? false : POLLING_INTERVAL_MS));
}
