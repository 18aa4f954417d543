import { getItemAsync } from 'expo-secure-store';
import { deviceTokenStore } from './token-store';

const SESSION = { token: 'session-token', userId: 'user-1' };

it('keeps the session in secure storage', async () => {
  await deviceTokenStore.save(SESSION);

  expect(await getItemAsync('session')).toContain(SESSION.token);
  expect(await deviceTokenStore.load()).toEqual(SESSION);
});

it('removes the session from secure storage', async () => {
  await deviceTokenStore.save(SESSION);

  await deviceTokenStore.clear();

  expect(await getItemAsync('session')).toBeNull();
});
