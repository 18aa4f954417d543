import { useMutation, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getSocket } from '@test/fake-socket';
import { emitAppState, emitSocketEvent, mockApi, setNetworkConnected } from '@test/mock-api';
import { getCurrentRoute, renderScreen } from '@test/render-app';
import { Button } from '@/components/button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { sendRequest } from './http-client';
import { queryClient } from './query-client';
import { usePollingInterval } from './socket';

function NotesScreen() {
  const query = useQuery({
    queryKey: ['notes'],
    queryFn: () => sendRequest<string[]>({ url: '/notes' }),
    refetchInterval: usePollingInterval(),
  });
  const save = useMutation({ mutationFn: () => sendRequest({ url: '/notes', method: 'POST' }) });
  return (
    <Screen title="Notes" query={query} footer={<Button label="Save" requiresNetwork onPress={() => save.mutate()} />}>
      <QueryView query={query} isEmpty={(notes) => notes.length === 0} empty={<Text>No notes yet</Text>}>
        {(notes) => <Text>{notes.join(', ')}</Text>}
      </QueryView>
    </Screen>
  );
}

async function renderLoadedNotes() {
  mockApi.onGet('/notes').reply(200, ['First note']);
  const result = await renderScreen(NotesScreen);
  await screen.findByText('First note');
  return result;
}

const refetchNotes = () => act(async () => void queryClient.invalidateQueries());
const countNoteRequests = () => mockApi.history.get.filter(({ url }) => url === '/notes').length;
const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

describe('offline state', () => {
  it('keeps cached data with its update time when the network drops', async () => {
    await renderLoadedNotes();

    await setNetworkConnected(false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('First note')).toBeOnTheScreen();
  });

  it('disables writes', async () => {
    await renderLoadedNotes();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('shows no connection, not an empty list, when the API is unreachable and nothing is cached', async () => {
    mockApi.onGet('/notes').networkError();

    await renderScreen(NotesScreen);

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('No notes yet')).toBeNull();
  });

  it('clears by itself and loads when the API answers again', async () => {
    jest.useFakeTimers();
    mockApi.onGet('/notes').networkError();
    await renderScreen(NotesScreen);
    await screen.findByText('Offline');

    mockApi.onGet('/notes').reply(200, ['First note']);

    expect(await screen.findByText('First note')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });
});

describe('error responses', () => {
  it('replaces cached data after a 404, without the offline banner', async () => {
    await renderLoadedNotes();
    mockApi.onGet('/notes').reply(404, { code: 'not_found' });

    await refetchNotes();

    expect(await screen.findByText('It may have been removed.')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('keeps cached data after a 500 and says that the refresh failed', async () => {
    await renderLoadedNotes();
    mockApi.onGet('/notes').reply(500);

    await refetchNotes();

    expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
    expect(screen.getByText('First note')).toBeOnTheScreen();
  });

  it.each([429, 503])('repeats a read from the toast after a %i', async (status) => {
    await renderLoadedNotes();
    mockApi.onGet('/notes').reply(status);
    await refetchNotes();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockApi.onGet('/notes').reply(200, ['Second note']);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Second note')).toBeOnTheScreen();
  });

  it.each([429, 503])('repeats a write from the toast after a %i', async (status) => {
    await renderLoadedNotes();
    mockApi.onPost('/notes').replyOnce(status).onPost('/notes').replyOnce(201);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(mockApi.history.post).toHaveLength(2));
  });

  it('opens Plans with the limit that blocked a write', async () => {
    await renderLoadedNotes();
    mockApi.onPost('/notes').reply(403, { code: 'plan_limit_reached', limit: 'openJobs' });

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Plans', params: { limit: 'openJobs' } }));
  });
});

describe('freshness', () => {
  it('refetches mounted queries after a write', async () => {
    await renderLoadedNotes();
    mockApi.onPost('/notes').reply(201).onGet('/notes').reply(200, ['Second note']);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Second note')).toBeOnTheScreen();
  });

  it('refetches when the socket connects', async () => {
    await renderLoadedNotes();
    mockApi.onGet('/notes').reply(200, ['Missed note']);

    await emitSocketEvent('connect');

    expect(await screen.findByText('Missed note')).toBeOnTheScreen();
  });

  it('refetches on returning to the foreground', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await renderLoadedNotes();
    await emitAppState('background');
    mockApi.onGet('/notes').reply(200, ['Missed note']);

    await emitAppState('active');

    expect(await screen.findByText('Missed note')).toBeOnTheScreen();
  });

  it('reconnects a socket that the server refused', async () => {
    jest.useFakeTimers();
    await renderLoadedNotes();
    const connect = jest.spyOn(getSocket(), 'connect');
    getSocket().active = false;

    await emitSocketEvent('connect_error');
    await advanceTime(15_000);

    expect(connect).toHaveBeenCalledTimes(1);
  });

  it('polls every 15 seconds while the socket is down', async () => {
    jest.useFakeTimers();
    await renderLoadedNotes();
    mockApi.resetHistory();

    await advanceTime(35_000);

    expect(countNoteRequests()).toBe(2);
  });

  it('sends no request while idle and connected', async () => {
    jest.useFakeTimers();
    await renderLoadedNotes();
    await emitSocketEvent('connect');
    await advanceTime(1000);
    mockApi.resetHistory();

    await advanceTime(120_000);

    expect(mockApi.history).toHaveLength(0);
  });
});
