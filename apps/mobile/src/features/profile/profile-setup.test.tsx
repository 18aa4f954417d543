import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { createPickerAdapters, createProfile } from '@test/profile-fixtures';
import { pressButton, renderScreen, typeText } from '@test/render-app';
import { ProfileSetupScreen } from './setup/profile-setup-screen';

const EMPTY_PROFILE = createProfile({
  name: '',
  gradYear: null,
  degree: '',
  college: '',
  city: '',
  skills: [],
  resume: null,
  complete: false,
  completionPercent: 0,
  missingFields: ['name', 'gradYear', 'degree', 'college', 'city', 'skills', 'resume'],
});
const SUGGESTIONS = {
  name: 'Ananya Rao',
  degree: 'B.Tech',
  college: 'Kaveri College',
  gradYear: 2026,
  skills: ['Java', 'SQL'],
};

async function renderSetup(pickerOptions = {}) {
  mockApi.onGet('/me/profile').reply(200, EMPTY_PROFILE);
  await renderScreen(ProfileSetupScreen, { adapters: createPickerAdapters(pickerOptions) });
  await screen.findByLabelText('Full name');
}

async function uploadResume(suggestions = {}) {
  mockApi
    .onPut('/me/resume')
    .reply(200, { fileName: 'cv.pdf', sizeBytes: 1024, suggestions: { ...SUGGESTIONS, ...suggestions } });
  await pressButton(/^(Upload|Replace) résumé$/);
  await screen.findByText('Filled in from your résumé');
}

async function openLastStep() {
  await typeText('Full name', 'Asha');
  await pressButton('Continue');
  await pressButton('Continue');
  await screen.findByText('Step 3 of 3');
}

function getSavedProfiles() {
  return mockApi.history.put
    .filter((request) => request.url === '/me/profile')
    .map((request) => JSON.parse(request.data));
}

describe('résumé autofill', () => {
  it('fills blank fields and keeps typed ones', async () => {
    await renderSetup();
    await typeText('Full name', 'प्रिया');

    await uploadResume();

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('प्रिया');
    expect(screen.getByLabelText('College')).toHaveDisplayValue('Kaveri College');
    expect(screen.getByRole('button', { name: '2026' })).toBeSelected();
  });

  it('replaces what an earlier résumé filled in, but not a correction', async () => {
    await renderSetup();
    await uploadResume();
    await typeText('Degree', 'B.Tech IT');

    await uploadResume({ degree: 'MBA', college: 'Deccan College' });

    await waitFor(() => expect(screen.getByLabelText('College')).toHaveDisplayValue('Deccan College'));
    expect(screen.getByLabelText('Degree')).toHaveDisplayValue('B.Tech IT');
  });

  it('leaves out a year that cannot be saved', async () => {
    await renderSetup();

    await uploadResume({ gradYear: 2016 });

    expect(screen.getByText('Check your name, degree, college and skills.')).toBeOnTheScreen();
  });

  it('refuses a file over 5 MB without sending it', async () => {
    await renderSetup({ size: 5 * 1024 * 1024 + 1 });

    await pressButton('Upload résumé');

    expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
    expect(mockApi.history.put).toEqual([]);
  });

  it('shows why the server refused the file', async () => {
    await renderSetup();
    mockApi
      .onPut('/me/resume')
      .reply(400, { code: 'validation_failed', fieldErrors: { file: 'This PDF has a password.' } });

    await pressButton('Upload résumé');

    expect(await screen.findByText('This PDF has a password.')).toBeOnTheScreen();
  });
});

describe('the steps', () => {
  it('need a name to continue', async () => {
    await renderSetup();

    await pressButton('Continue');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('save once at the end, with a skill that was typed but not added', async () => {
    await renderSetup();
    mockApi.onPut('/me/profile').reply(200, createProfile());
    await typeText('Full name', 'Asha');
    await pressButton('Continue');
    await typeText('Add a skill', 'Tally');
    await pressButton('Continue');

    await pressButton('See my matches');

    await waitFor(() =>
      expect(getSavedProfiles()).toMatchObject([{ name: 'Asha', skills: ['Tally'], searchable: false }]),
    );
  });

  it('say what is still needed to apply', async () => {
    await renderSetup();

    await openLastStep();

    expect(
      screen.getByText('Add your graduation year, degree, college, city, skills and résumé before you apply.'),
    ).toBeOnTheScreen();
  });

  it('return to the field that the server refused', async () => {
    await renderSetup();
    mockApi
      .onPut('/me/profile')
      .reply(400, { code: 'validation_failed', fieldErrors: { name: 'Remove the unsupported character.' } });
    await openLastStep();

    await pressButton('See my matches');

    expect(await screen.findByText('Remove the unsupported character.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Asha');
  });

  it('go back one step with Android’s back button', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSetup();
    await openLastStep();

    await act(async () => addListener.mock.lastCall[1]());
    platform.restore();

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('cannot be saved offline', async () => {
    await renderSetup();
    await openLastStep();

    await setNetworkConnected(false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'See my matches' })).toBeDisabled());
  });
});

it('offers common skills to a candidate who has none yet', async () => {
  await renderSetup();
  await typeText('Full name', 'Asha');
  await pressButton('Continue');

  await pressButton('Add Excel');

  expect(screen.getByRole('button', { name: 'Remove Excel' })).toBeOnTheScreen();
});
