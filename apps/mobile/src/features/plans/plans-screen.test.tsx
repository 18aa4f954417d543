import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activationCodeBilling } from '@/adapters/activation-code-billing';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { createUser, getCurrentRoute, pressButton, renderScreen } from '@test/render-app';
import { PlansScreen } from './plans-screen';

function createOffer(plan, monthlyPrice, openJobs, candidateSearch) {
  const limits = Object.entries({ openJobs, candidateSearch }).map(([name, value]) => ({ name, value }));
  return { plan, monthlyPrice, limits, highlighted: false };
}

function createEntitlement(plan) {
  return { plan, expiresAt: plan === 'free' ? null : '2099-02-09T06:00:00.000Z', source: 'activation-code' };
}

async function renderPlans({ plan = 'free', limit = undefined, adapters = undefined } = {}) {
  mockApi.onGet('/me/entitlement').reply(200, createEntitlement(plan));
  mockApi.onGet('/plans').reply(200, {
    offers: [createOffer('free', 0, 2, 0), createOffer('premium', 1499, 10, 0), createOffer('pro', 3999, null, null)],
    usage: [{ name: 'openJobs', used: 2, limit: 2, remaining: 0, resetsAt: null }],
  });
  await renderScreen(PlansScreen, { user: createUser({ role: 'recruiter', plan }), params: { limit }, adapters });
  await screen.findByText('Your usage');
}

async function activateWithCode(buttonName, code) {
  await pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText('Activation code'), code);
  await pressButton('Activate');
}

it("shows the server's limits, prices and usage", async () => {
  await renderPlans();

  expect(screen.getByLabelText('Open jobs. Free: 2. Premium: 10. Pro: Unlimited')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Premium, ₹1,499, a month' })).toBeChecked();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('shows when a paid plan expires', async () => {
  await renderPlans({ plan: 'premium' });

  expect(screen.getByText('You’re on Premium until 9 Feb 2099')).toBeOnTheScreen();
});

it('gives the reason for a blocked action and selects the lowest plan that allows it', async () => {
  await renderPlans({ limit: 'candidateSearch' });

  expect(screen.getByText('Candidate Search needs an upgrade')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Pro' })).toBeOnTheScreen();
});

it('sends the code as the receipt and returns to the blocked action', async () => {
  mockApi
    .onPost('/entitlements/verify', { source: 'activation-code', receipt: 'ABCD-EFGH-JKMN' })
    .reply(200, createEntitlement('premium'));
  await renderPlans({ limit: 'openJobs' });

  await activateWithCode('Get Premium', 'ABCD-EFGH-JKMN');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

it('stays open when the activated plan still blocks the action', async () => {
  mockApi.onPost('/entitlements/verify').reply(200, createEntitlement('premium'));
  await renderPlans({ limit: 'candidateSearch' });

  await activateWithCode('Get Pro', 'ABCD-EFGH-JKMN');

  await screen.findByText('Premium is active');
  expect(getCurrentRoute().name).toBe('ScreenUnderTest');
});

it('keeps a refused code in its field, with the cause', async () => {
  mockApi.onPost('/entitlements/verify').reply(409, { code: 'receipt_already_used' });
  await renderPlans();

  await activateWithCode('Get Premium', 'USED-USED-USED');

  expect(await screen.findByText('This was already used by another account.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('USED-USED-USED')).toBeOnTheScreen();
});

it('shows no error when the purchase is cancelled', async () => {
  await renderPlans();
  await pressButton('Get Premium');
  await screen.findByLabelText('Activation code');

  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Get Premium' })).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows an error when the purchase fails', async () => {
  const billing = { ...activationCodeBilling, purchase: () => Promise.reject(new Error('Store error')) };
  await renderPlans({ adapters: { billing } });

  await pressButton('Get Premium');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderPlans();

  await pressButton('Restore purchases');

  expect(await screen.findByText('We found no purchase to restore.')).toBeOnTheScreen();
});

it('disables buying while offline', async () => {
  await renderPlans();

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeDisabled();
});
