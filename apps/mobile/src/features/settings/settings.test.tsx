import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { pressButton, renderScreen } from '@test/render-app';
import { DeleteAccountScreen } from './delete-account-screen';
import { HiddenCompaniesScreen } from './hidden-companies-screen';
import { SettingsScreen } from './settings-screen';

function createPushSettings(enabled) {
  return { items: [{ category: 'referrals', enabled }] };
}

function findSwitch(name) {
  return screen.findByRole('switch', { name });
}

describe('Settings', () => {
  beforeEach(() => {
    mockApi.onGet('/me/push-settings').reply(200, createPushSettings(true));
    mockApi.onGet('/me/profile').reply(200, { searchable: false });
  });

  it('saves a notification toggle', async () => {
    mockApi.onPatch('/me/push-settings').reply(200, createPushSettings(false));
    await renderScreen(SettingsScreen);

    fireEvent.press(await findSwitch(/Referral rewards/));

    await waitFor(() => expect(screen.getByRole('switch', { name: /Referral rewards/ })).not.toBeChecked());
    expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({ category: 'referrals', enabled: false });
  });

  it('puts a toggle back when saving fails', async () => {
    mockApi.onPatch('/me/push-settings').reply(500);
    await renderScreen(SettingsScreen);

    fireEvent.press(await findSwitch(/Referral rewards/));

    await screen.findByRole('button', { name: 'Retry' });
    await waitFor(() => expect(screen.getByRole('switch', { name: /Referral rewards/ })).toBeChecked());
  });

  it('sends only the visibility when a candidate joins Candidate Search', async () => {
    mockApi.onPut('/me/profile').reply(200, { searchable: true });
    await renderScreen(SettingsScreen);

    fireEvent.press(await findSwitch(/Let recruiters find me/));

    await waitFor(() =>
      expect(mockApi.history.put.map(({ data }) => JSON.parse(data))).toEqual([{ searchable: true }]),
    );
  });

  it('disables the toggles while offline', async () => {
    await renderScreen(SettingsScreen);
    await findSwitch(/Referral rewards/);

    await setNetworkConnected(false);

    expect(await findSwitch(/Referral rewards/)).toBeDisabled();
  });

  it('names the support address when the phone has no mail app', async () => {
    mockApi.onGet('/support').reply(200, { email: 'support@example.com' });
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));
    await renderScreen(SettingsScreen);

    fireEvent.press(await screen.findByRole('link', { name: /Contact support/ }));

    expect(await screen.findByText('No mail app found. Write to support@example.com.')).toBeOnTheScreen();
  });
});

it('removes a company from the hidden list', async () => {
  mockApi
    .onGet('/me/hidden-companies')
    .reply(200, { items: [{ id: 'company-1', name: 'Paylekha', logoUrl: null }], nextCursor: null });
  mockApi.onDelete('/me/hidden-companies/company-1').reply(() => {
    mockApi.onGet('/me/hidden-companies').reply(200, { items: [], nextCursor: null });
    return [204];
  });
  await renderScreen(HiddenCompaniesScreen);

  await pressButton('Unhide Paylekha');

  expect(await screen.findByText('No hidden companies')).toBeOnTheScreen();
});

describe('Delete account', () => {
  it('sends nothing when the confirmation is cancelled', async () => {
    await renderScreen(DeleteAccountScreen);

    await pressButton('Delete my account');
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Delete for good?')).toBeNull());
    expect(mockApi.history.delete).toEqual([]);
  });

  it('clears the session and the pushes after confirmation', async () => {
    mockApi.onDelete('/me').reply(204);
    const { adapters } = await renderScreen(DeleteAccountScreen);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await screen.findByText('Your account is deleted');
    expect(await adapters.tokenStore.load()).toBeNull();
    expect(adapters.push.clear).toHaveBeenCalled();
  });
});
