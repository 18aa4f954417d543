const listeners = new Set<(state: { isConnected: boolean }) => void>();

export const fakeNetInfo = {
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function emitNetworkState(isConnected: boolean) {
  listeners.forEach((listener) => listener({ isConnected }));
}
