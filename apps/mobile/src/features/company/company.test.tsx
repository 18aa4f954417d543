import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { mockApi } from '@test/mock-api';
import { createCompany, createPickerAdapters } from '@test/profile-fixtures';
import { createUser, getCurrentRoute, pressButton, renderScreen } from '@test/render-app';
import { PermissionDeniedError } from '@/lib/errors';
import { CompanyEditScreen } from './company-edit-screen';
import { CompanyScreen } from './company-screen';
import { CompanySetupScreen } from './company-setup-screen';

async function renderRecruiterScreen(component, { company = createCompany(), pickerError = undefined } = {}) {
  mockApi.onGet('/me/company').reply(200, company);
  mockApi.onPut('/me/company').reply(200, company);
  await renderScreen(component, {
    user: createUser({ role: 'recruiter' }),
    adapters: createPickerAdapters({ error: pickerError }),
  });
}

describe('Company Setup', () => {
  it('needs a name and a size', async () => {
    await renderRecruiterScreen(CompanySetupScreen);

    await pressButton('Start hiring');

    expect(await screen.findByText('Enter your company’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a size.')).toBeOnTheScreen();
  });

  it('shows the way to the system settings when photo access is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderRecruiterScreen(CompanySetupScreen, {
      pickerError: new PermissionDeniedError('Photo access was denied'),
    });

    await pressButton('Choose logo');
    await pressButton(/Open your phone’s settings/);

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('Company Edit', () => {
  it('shows a refused website beside its field', async () => {
    await renderRecruiterScreen(CompanyEditScreen);
    mockApi
      .onPut('/me/company')
      .reply(400, { code: 'validation_failed', fieldErrors: { website: 'Enter a web address.' } });

    await pressButton('Save changes');

    expect(await screen.findByText('Enter a web address.')).toBeOnTheScreen();
  });

  it('stays open with the cause when the logo is refused', async () => {
    await renderRecruiterScreen(CompanyEditScreen);
    mockApi
      .onPut('/me/company/logo')
      .reply(400, { code: 'validation_failed', fieldErrors: { file: 'We can’t read this file.' } });
    await pressButton('Choose logo');

    await pressButton('Save changes');

    expect(await screen.findByText('We can’t read this file.')).toBeOnTheScreen();
    expect(screen.getByText('Change or remove the logo to continue.')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('ScreenUnderTest');
  });

  it('deletes a removed logo on saving', async () => {
    await renderRecruiterScreen(CompanyEditScreen, { company: createCompany({ logoUrl: '/api/v1/logos/1.webp' }) });
    mockApi.onDelete('/me/company/logo').reply(200, createCompany());
    await pressButton('Remove logo');

    await pressButton('Save changes');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(mockApi.history.delete).toHaveLength(1);
  });
});

describe('the Company tab', () => {
  it('shows what candidates see', async () => {
    const company = createCompany({
      verifiedDomain: 'paylekha.example',
      replyStatistics: { applicationCount: 40, replyPercent: 90, medianReplyDays: 3 },
    });

    await renderRecruiterScreen(CompanyScreen, { company });

    expect(await screen.findByText('Email verified at paylekha.example')).toBeOnTheScreen();
    expect(screen.getByText('Replies to 9 in 10, usually in 3 days')).toBeOnTheScreen();
  });
});

it('offers no referrals to a recruiter', async () => {
  await renderRecruiterScreen(CompanyScreen);

  await screen.findByText('Plans');

  expect(screen.queryByText('Referrals')).toBeNull();
});
