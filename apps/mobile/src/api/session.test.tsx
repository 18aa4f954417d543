import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '@test/fake-adapters';
import { mockApi } from '@test/mock-api';
import { renderScreen } from '@test/render-app';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { sendRequest, trackUploadProgress } from './http-client';
import { queryClient } from './query-client';
import { endSession, startSession } from './session';
import { useSessionStore } from './session-store';
import { createUserStore } from './user-storage';

const FIRST_SESSION = { token: 'first-token', userId: 'first-user' };
const SECOND_SESSION = { token: 'second-token', userId: 'second-user' };

const adapters = createFakeAdapters();
const useDraftStore = createUserStore('draft', { text: '' });

function NotesScreen() {
  const query = useQuery({ queryKey: ['notes'], queryFn: () => sendRequest<string[]>({ url: '/notes' }) });
  return (
    <Screen query={query}>
      <QueryView query={query}>{(notes) => <Text>{notes.join(', ')}</Text>}</QueryView>
    </Screen>
  );
}

async function readStorage() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

it('sends the session token', async () => {
  await startSession(adapters, FIRST_SESSION);
  mockApi.onGet('/notes').reply(200);

  await sendRequest({ url: '/notes' });

  expect(mockApi.history.get[0].headers.Authorization).toBe('Bearer first-token');
});

it.each([
  ['a JSON request', {}, 15_000],
  ['an upload', new FormData(), 120_000],
])('gives %s its timeout', async (_name, data, expectedTimeout) => {
  mockApi.onPut('/notes').reply(200);

  await sendRequest({ url: '/notes', method: 'PUT', data });

  expect(mockApi.history.put[0].timeout).toBe(expectedTimeout);
});

it('reports the progress of an upload', async () => {
  mockApi.onPut('/notes').reply(({ onUploadProgress }) => {
    onUploadProgress({ loaded: 1, total: 4, progress: 0.25 });
    return [200];
  });
  const onProgress = jest.fn();

  await sendRequest({ url: '/notes', method: 'PUT', data: new FormData() }, trackUploadProgress(onProgress));

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('signs out on a 401', async () => {
  mockApi.onGet('/notes').reply(401, { code: 'unauthenticated' });

  await renderScreen(NotesScreen);

  await waitFor(async () => expect(await adapters.tokenStore.load()).toBeNull());
  expect(useSessionStore.getState().session).toBeNull();
});

it('shows the cached list after a restart while the API is unreachable', async () => {
  mockApi.onGet('/notes').reply(200, ['Cached note']);
  await renderScreen(NotesScreen);
  await waitFor(async () => expect(JSON.stringify(await readStorage())).toContain('Cached note'));
  const storedEntries = await readStorage();
  screen.unmount();
  await endSession(adapters);
  useSessionStore.setState({ isRestored: false });
  await AsyncStorage.multiSet(storedEntries);
  mockApi.onGet('/notes').networkError();

  await renderScreen(NotesScreen);

  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Cached note')).toBeOnTheScreen();
});

it('restores a draft of the same user', async () => {
  await AsyncStorage.setItem('user:first-user:draft', JSON.stringify({ state: { text: 'Saved draft' }, version: 0 }));

  await startSession(adapters, FIRST_SESSION);

  expect(useDraftStore.getState().text).toBe('Saved draft');
});

describe('after the user changes', () => {
  it('keeps no list or draft of the previous user, in memory or on the device', async () => {
    jest.useFakeTimers();
    await startSession(adapters, FIRST_SESSION);
    useDraftStore.setState({ text: 'Private draft' });
    queryClient.setQueryData(['notes'], ['Private note']);
    await jest.advanceTimersByTimeAsync(0);
    queryClient.setQueryData(['notes'], ['Private note in a throttled write']);

    await endSession(adapters);
    await startSession(adapters, SECOND_SESSION);
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(useDraftStore.getState().text).toBe('');
    expect(queryClient.getQueryData(['notes'])).toBeUndefined();
    expect(JSON.stringify(await readStorage())).not.toContain('Private');
  });

  it('discards a late response to the previous user', async () => {
    await startSession(adapters, FIRST_SESSION);
    mockApi.onGet('/notes').reply(async () => {
      await endSession(adapters);
      await startSession(adapters, SECOND_SESSION);
      return [200, ['Private note']];
    });

    await expect(sendRequest({ url: '/notes' })).rejects.toThrow('Session changed');
  });
});
