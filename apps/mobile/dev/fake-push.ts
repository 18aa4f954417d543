import AsyncStorage from '@react-native-async-storage/async-storage';
import { io } from 'socket.io-client';
import { PUSH_DATA_SCHEMA, type Push, type PushPermission } from '@/adapters/push';

/** Set it to "blocked" to act as a user who refused. */
const PERMISSION_KEY = 'dev:push-permission';
/** Set it to a push's data, as JSON, to start the app as if that push was tapped. */
const LAUNCH_DATA_KEY = 'dev:push-launch-data';
const TOKEN_KEY = 'dev:push-token';

async function getPermission(): Promise<PushPermission> {
  const permission = await AsyncStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'blocked' ? permission : 'requestable';
}

/** The token is fixed for each installation, so that two previews do not take it from each other. */
async function loadToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-token-${Math.random()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Receives the pushes that the dev server's stand-in gateway sends to this installation's token. */
export function createFakePush(apiUrl: string): Push {
  const socket = io(apiUrl, { path: '/dev-push', transports: ['websocket'], autoConnect: false, forceNew: true });

  return {
    getPermission,

    async requestPermission() {
      if ((await getPermission()) === 'requestable') await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
      return getPermission();
    },

    async getToken() {
      const token = await loadToken();
      socket.auth = { token };
      if (!socket.connected) await new Promise<void>((resolve) => socket.once('connect', resolve).connect());
      return token;
    },

    onMessage(listener) {
      socket.on('push', listener);
      return () => void socket.off('push', listener);
    },

    onOpen(listener) {
      void AsyncStorage.getItem(LAUNCH_DATA_KEY).then(async (json) => {
        await AsyncStorage.removeItem(LAUNCH_DATA_KEY);
        if (json) listener(PUSH_DATA_SCHEMA.parse(JSON.parse(json)));
      });
      return () => undefined;
    },

    async clear() {
      socket.disconnect();
    },
  };
}
