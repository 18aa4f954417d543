import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { createUser, getCurrentRoute, pressButton, renderApp, typeText } from '@test/render-app';
import { useInviteStore, useLoginLinkStore } from './auth-stores';

const NEW_USER = createUser({ role: null, onboarded: false, displayName: null });

const getRequestBodies = (method, url) =>
  mockApi.history[method].filter((request) => request.url === url).map(({ data }) => JSON.parse(data));

function launchWithUrl(url, user = null) {
  jest.mocked(getLinkingURL).mockReturnValueOnce(url);
  return renderApp({ user });
}

function acceptLogin() {
  mockApi.onPost('/auth/verify').reply(200, { sessionToken: 'new-token', user: NEW_USER });
  mockApi.onGet('/me').reply(200, NEW_USER);
}

async function requestLink(email) {
  mockApi.onPost('/auth/link').reply(204);
  await renderApp({ user: null });
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Email me a link');
}

beforeEach(() => {
  useInviteStore.setState({ referralCode: '' });
  useLoginLinkStore.setState({ errorMessage: null });
});

describe('Welcome', () => {
  it('requests the link for the trimmed, lower-cased address', async () => {
    await requestLink('Asha@Example.com ');

    expect(await screen.findByText('asha@example.com')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/auth/link')).toEqual([{ email: 'asha@example.com' }]);
  });

  it('shows an error beside an invalid address and sends nothing', async () => {
    await requestLink('asha.example.com');

    expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(mockApi.history.post).toHaveLength(0);
  });

  it('disables sign-in while offline', async () => {
    await renderApp({ user: null });

    await setNetworkConnected(false);

    expect(await screen.findByRole('button', { name: 'Email me a link' })).toBeDisabled();
  });
});

describe('Check Your Email', () => {
  it('signs in as soon as the whole code is typed', async () => {
    acceptLogin();
    await requestLink('asha@example.com');

    fireEvent.changeText(await screen.findByLabelText('Code from the email'), 'k7qw-2m9x ');

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/auth/verify')).toEqual([{ email: 'asha@example.com', code: 'K7QW2M9X' }]);
  });

  it('keeps a wrong code and shows the error beside it', async () => {
    mockApi.onPost('/auth/verify').reply(400, { code: 'invalid_login_code', fieldErrors: { code: 'Wrong code.' } });
    await requestLink('asha@example.com');

    fireEvent.changeText(await screen.findByLabelText('Code from the email'), 'K7QW2M9X');

    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Code from the email')).toHaveDisplayValue('K7QW2M9X');
  });

  it('resends the email once the delay has passed', async () => {
    jest.useFakeTimers();
    await requestLink('asha@example.com');
    expect(await screen.findByRole('button', { name: /^Resend in/ })).toBeDisabled();

    fireEvent.press(await screen.findByRole('button', { name: 'Resend email' }, { timeout: 40_000, interval: 5000 }));

    await waitFor(() => expect(getRequestBodies('post', '/auth/link')).toHaveLength(2));
  });

  it('sends the code of a resent email as soon as it is typed', async () => {
    jest.useFakeTimers();
    mockApi.onPost('/auth/verify').replyOnce(400, { code: 'invalid_login_code', fieldErrors: { code: 'Wrong code.' } });
    await requestLink('asha@example.com');
    await typeText('Code from the email', 'AAAAAAAA');
    fireEvent.press(await screen.findByRole('button', { name: 'Resend email' }, { timeout: 40_000, interval: 5000 }));
    await screen.findByText('We sent you a new link.');
    acceptLogin();

    await typeText('Code from the email', 'K7QW2M9X');

    await waitFor(() => expect(getRequestBodies('post', '/auth/verify').at(-1).code).toBe('K7QW2M9X'));
  });
});

describe('login link', () => {
  it('signs in from a cold start and stores the session', async () => {
    acceptLogin();

    const { adapters } = await launchWithUrl('firstrung://auth?token=login-token');

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
    expect(await adapters.tokenStore.load()).toEqual({ token: 'new-token', userId: NEW_USER.id });
  });

  it('asks for a new link when it has expired', async () => {
    mockApi.onPost('/auth/verify').reply(400, { code: 'link_expired' });

    await launchWithUrl('firstrung://auth?token=used-token');

    expect(await screen.findByText('Link expired, request a new one')).toBeOnTheScreen();
  });

  it('does not switch the account of a signed-in user', async () => {
    await launchWithUrl('firstrung://auth?token=login-token', NEW_USER);

    expect(await screen.findByText(/already signed in/)).toBeOnTheScreen();
    expect(mockApi.history.post).toHaveLength(0);
  });
});

describe('Role Choice', () => {
  it('saves the role only after the confirmation', async () => {
    mockApi.onPut('/me/role').reply(200, { ...NEW_USER, role: 'recruiter' });
    await renderApp({ user: NEW_USER });
    fireEvent.press(await screen.findByRole('radio', { name: /I’m hiring/ }));
    await pressButton('Continue as a recruiter');
    await screen.findByText('Join as a recruiter?');
    expect(mockApi.history.put).toHaveLength(0);

    await pressButton('Yes, continue');

    await waitFor(() => expect(getRequestBodies('put', '/me/role')).toEqual([{ role: 'recruiter' }]));
  });

  it("shows the server's error beside the referral code", async () => {
    mockApi.onPut('/me/role').reply(400, { code: 'validation_failed', fieldErrors: { referralCode: 'Unknown code.' } });
    await renderApp({ user: NEW_USER });
    fireEvent.changeText(await screen.findByLabelText('Referral code'), 'NOSUCH12');

    await pressButton('Continue as a candidate');
    await pressButton('Yes, continue');

    expect(await screen.findByText('Unknown code.')).toBeOnTheScreen();
  });

  it('prefills the code of an invite link', async () => {
    await launchWithUrl('firstrung://invite?code=ANYA7K2Q', NEW_USER);

    expect(await screen.findByDisplayValue('ANYA7K2Q')).toBeOnTheScreen();
  });

  it('names the referral code in the confirmation', async () => {
    await launchWithUrl('firstrung://invite?code=ANYA7K2Q', NEW_USER);

    await pressButton('Continue as a candidate');

    expect(await screen.findByText(/Referral code: ANYA7K2Q/)).toBeOnTheScreen();
  });

  it('revokes a session that ended offline once the network returns', async () => {
    mockApi.onDelete('/auth/session').reply(204);
    const { adapters } = await renderApp({ user: NEW_USER });
    await screen.findByText('What brings you here?');
    await setNetworkConnected(false);
    await pressButton('Sign out');
    await screen.findByText('Sign in or join');
    expect(mockApi.history.delete).toHaveLength(0);

    await setNetworkConnected(true);

    await waitFor(async () => expect(await adapters.tokenStore.loadUnrevokedTokens()).toEqual([]));
    expect(mockApi.history.delete[0].headers.Authorization).toBe(`Bearer token-of-${NEW_USER.id}`);
  });

  it('repeats a failed revocation at the next launch', async () => {
    mockApi.onDelete('/auth/session').replyOnce(503).onDelete('/auth/session').reply(204);
    await renderApp({ user: NEW_USER });
    await pressButton('Sign out');
    await screen.findByText('Sign in or join');
    screen.unmount();

    await renderApp({ user: null });

    await waitFor(() => expect(mockApi.history.delete).toHaveLength(2));
  });

  it('signs out on this device when the API is unreachable', async () => {
    mockApi.onDelete('/auth/session').networkError();
    const { adapters } = await renderApp({ user: NEW_USER });

    await pressButton('Sign out');

    expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
    expect(await adapters.tokenStore.load()).toBeNull();
  });
});

it.each([
  ['candidate', 'ProfileSetup'],
  ['recruiter', 'CompanySetup'],
])('resumes the unfinished onboarding of a %s at %s', async (role, expectedRoute) => {
  await renderApp({ user: { ...NEW_USER, role } });

  await waitFor(() => expect(getCurrentRoute()?.name).toBe(expectedRoute));
});
