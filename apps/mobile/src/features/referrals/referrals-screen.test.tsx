import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import { deviceTextSharer } from '@/adapters/text-sharer';
import { mockApi } from '@test/mock-api';
import { renderScreen } from '@test/render-app';
import { ReferralsScreen } from './referrals-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const INVITE_URL = 'https://api.firstrung.test/api/v1/invite/ANYA7K2Q';
const INVITE_MESSAGE = `I’m using Firstrung to practise for tests and find fresher jobs. Join with my code ANYA7K2Q: ${INVITE_URL}`;

function createReferral(fields) {
  const defaults = {
    state: 'pending',
    remainingSteps: [],
    ineligibilityReason: null,
    rewardPoints: 0,
    qualifiedAt: null,
  };
  return { id: fields.name, createdAt: '2020-01-02T06:00:00.000Z', ...defaults, ...fields };
}

async function renderReferrals(items = []) {
  mockApi
    .onGet('/referrals/summary')
    .reply(200, { code: 'ANYA7K2Q', inviteUrl: INVITE_URL, rewardPoints: 100, earnedPoints: 100 });
  mockApi.onGet('/referrals').reply(200, { items, nextCursor: null });
  await renderScreen(ReferralsScreen, { adapters: { textSharer: deviceTextSharer } });
  await screen.findByText('ANYA7K2Q');
}

it('lists what each friend has done and still has to do', async () => {
  await renderReferrals([
    createReferral({ name: 'Sneha G.', remainingSteps: ['profile', 'test'] }),
    createReferral({
      name: 'Rahul K.',
      state: 'qualified',
      rewardPoints: 100,
      qualifiedAt: '2020-01-08T06:00:00.000Z',
    }),
  ]);

  expect(await screen.findByText('Pending · Needs a profile and a test')).toBeOnTheScreen();
  expect(screen.getByText('Qualified · 8 Jan 2020')).toBeOnTheScreen();
  expect(screen.getByText('100 points earned')).toBeOnTheScreen();
});

it('copies the code', async () => {
  await renderReferrals();

  fireEvent.press(screen.getByRole('button', { name: 'Copy your code' }));

  await screen.findByText('Code copied');
  expect(setStringAsync).toHaveBeenCalledWith('ANYA7K2Q');
});

it('opens WhatsApp with the code and the invite link', async () => {
  await renderReferrals();

  fireEvent.press(screen.getByRole('button', { name: 'Share on WhatsApp' }));

  expect(openURL).toHaveBeenCalledWith(`whatsapp://send?text=${encodeURIComponent(INVITE_MESSAGE)}`);
});

it('opens the share sheet with the same text when WhatsApp is missing', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderReferrals();

  fireEvent.press(screen.getByRole('button', { name: 'Share on WhatsApp' }));

  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: INVITE_MESSAGE }));
});
