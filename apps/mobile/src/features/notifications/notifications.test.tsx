import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Button } from '@/components/button';
import { createFakePush } from '@test/fake-adapters';
import { emitSocketEvent, mockApi } from '@test/mock-api';
import { getCurrentRoute, renderScreen } from '@test/render-app';
import { HeaderBell } from './header-bell';
import { InboxScreen } from './inbox-screen';
import { NotificationListener } from './notification-listener';
import { useRequestPushPermissionOnce } from './push-permission';

const PUSH_DATA = { id: 'notification-1', type: 'application_status', applicationId: 'application-1', jobId: 'job-1' };

function SessionScreen() {
  const requestPermissionOnce = useRequestPushPermissionOnce();
  return (
    <>
      <NotificationListener />
      <HeaderBell />
      <Button label="Apply" onPress={requestPermissionOnce} />
    </>
  );
}

function getPostedUrls() {
  return mockApi.history.post.map(({ url }) => url);
}

function countUnreadRequests() {
  return mockApi.history.get.filter(({ url }) => url === '/notifications/unread-count').length;
}

function mockInbox(fields) {
  const item = {
    ...PUSH_DATA,
    title: 'Title',
    body: 'Body',
    status: null,
    read: false,
    createdAt: '2020-01-02T06:00:00.000Z',
    ...fields,
  };
  mockApi.onGet('/notifications').reply(200, { items: [item], nextCursor: null });
}

beforeEach(() => {
  mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 0 });
  mockApi.onPost().reply(204);
});

describe('inbox', () => {
  it.each([
    ['job_deleted', 'application-1', 'ApplicationDetail', { applicationId: 'application-1' }],
    ['invitation', null, 'JobDetail', { jobId: 'job-1' }],
    ['new_applicants', null, 'Applicants', { jobId: 'job-1' }],
    ['referral_qualified', null, 'Referrals', undefined],
  ])('opens the screen of a %s item and marks it read', async (type, applicationId, name, params) => {
    mockInbox({ type, applicationId });
    await renderScreen(InboxScreen);

    fireEvent.press(await screen.findByRole('button', { name: /^Unread\. Title/ }));

    await waitFor(() => expect(getPostedUrls()).toEqual(['/notifications/notification-1/read']));
    expect(getCurrentRoute()).toMatchObject({ name, params });
  });

  it('leads to the system settings after a refusal', async () => {
    mockInbox({});
    await renderScreen(InboxScreen, { adapters: { push: createFakePush({ getPermission: async () => 'blocked' }) } });

    fireEvent.press(await screen.findByText('Turn on notifications'));

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('unread badge', () => {
  it('follows a socket event, also when pushes are refused', async () => {
    await renderScreen(SessionScreen, { adapters: { push: createFakePush({ getPermission: async () => 'blocked' }) } });
    await waitFor(() => expect(countUnreadRequests()).toBe(1));
    mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 2 });

    await emitSocketEvent('notification:created', PUSH_DATA);

    expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
  });

  it.each([
    ['connect', 0],
    ['disconnect', 2],
  ])('after the socket event "%s" sends %i requests in 30 seconds', async (eventName, expectedCount) => {
    jest.useFakeTimers();
    await renderScreen(SessionScreen);
    await emitSocketEvent(eventName);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    mockApi.resetHistory();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(countUnreadRequests()).toBe(expectedCount);
  });
});

describe('push', () => {
  it('asks for permission once, after an action and not at launch', async () => {
    const { adapters } = await renderScreen(SessionScreen);
    const applyButton = await screen.findByRole('button', { name: 'Apply' });
    expect(adapters.push.requestPermission).not.toHaveBeenCalled();

    fireEvent.press(applyButton);
    fireEvent.press(applyButton);

    await waitFor(() => expect(getPostedUrls()).toEqual(['/devices']));
    expect(adapters.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('opens the screen of the push that launched the app', async () => {
    const push = createFakePush({ onOpen: jest.fn(() => () => undefined) });
    await renderScreen(SessionScreen, { adapters: { push } });
    await waitFor(() => expect(push.onOpen).toHaveBeenCalledTimes(1));

    await act(async () => push.onOpen.mock.calls[0][0](PUSH_DATA));

    expect(getCurrentRoute()).toMatchObject({ name: 'ApplicationDetail', params: { applicationId: 'application-1' } });
  });

  it('shows a foreground push as a toast that opens its screen', async () => {
    const { adapters } = await renderScreen(SessionScreen);
    await waitFor(() => expect(adapters.push.onMessage).toHaveBeenCalled());

    await act(async () => adapters.push.onMessage.mock.calls[0][0]({ title: 'Title', body: 'Body', data: PUSH_DATA }));
    fireEvent.press(await screen.findByRole('button', { name: 'View' }));

    await waitFor(() => expect(getCurrentRoute().name).toBe('ApplicationDetail'));
  });
});
