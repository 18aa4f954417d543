import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { mockApi } from '@test/mock-api';
import { createUser, getCurrentRoute, pressButton, renderApp } from '@test/render-app';
import { queryClient } from '@/api/query-client';
import { startSession } from '@/api/session';

const LINKED_ROUTE = { name: 'JobDetail', params: { jobId: 'job-1' } };

// The tab navigator updates from a timer after it mounts.
beforeEach(() => jest.useFakeTimers());

function launchWithJobLink(user) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('firstrung://jobs/job-1');
  return renderApp({ user });
}

it('opens the link that launched the app, with the tabs below it', async () => {
  await launchWithJobLink(createUser());
  await waitFor(() => expect(getCurrentRoute()).toMatchObject(LINKED_ROUTE));

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Home');
});

it('opens the link that launched the app after sign-in', async () => {
  const { adapters } = await launchWithJobLink(null);
  await screen.findByText('Sign in or join');
  const user = createUser();
  mockApi.onGet('/me').reply(200, user);

  queryClient.setQueryData(['me', user.id], user);
  await act(() => startSession(adapters, { token: 'new-token', userId: user.id }));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(LINKED_ROUTE));
});

it('opens the link that launched the app after onboarding', async () => {
  await launchWithJobLink(createUser({ role: null, onboarded: false }));
  await screen.findByText('What brings you here?');
  mockApi.onGet('/me').reply(200, createUser());

  await act(() => queryClient.invalidateQueries());

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(LINKED_ROUTE));
});
