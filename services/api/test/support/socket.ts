import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Connects a socket that closes when the test ends. Rejects if the server refuses it. */
export async function connectSocket(origin: string, sessionToken: string) {
  const socket = io(origin, {
    auth: { token: sessionToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(undefined)).once('connect_error', reject),
  );
  return socket;
}
