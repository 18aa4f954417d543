import { screen, waitFor } from '@testing-library/react-native';
import { mockApi } from '@test/mock-api';
import { createPickerAdapters, createProfile } from '@test/profile-fixtures';
import { getCurrentRoute, pressButton, renderScreen, typeText } from '@test/render-app';
import { ProfileEditScreen } from './profile-edit-screen';
import { ProfileScreen } from './summary/profile-screen';

describe('Profile Edit', () => {
  beforeEach(async () => {
    mockApi.onGet('/me/profile').reply(200, createProfile());
    await renderScreen(ProfileEditScreen, { adapters: createPickerAdapters() });
  });

  it('closes after saving', async () => {
    mockApi.onPut('/me/profile').reply(200, createProfile());
    await typeText('Short bio', 'I build payment tools.');

    await pressButton('Save changes');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(JSON.parse(mockApi.history.put[0].data).bio).toBe('I build payment tools.');
  });

  it('keeps what was typed when saving fails', async () => {
    mockApi.onPut('/me/profile').reply(500);
    await typeText('Short bio', 'I build payment tools.');

    await pressButton('Save changes');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Short bio')).toHaveDisplayValue('I build payment tools.');
  });

  it('asks before discarding changes', async () => {
    await typeText('Degree', 'MCA');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('offers a new résumé’s skills without adding them', async () => {
    mockApi
      .onPut('/me/resume')
      .reply(200, { fileName: 'cv.pdf', sizeBytes: 1024, suggestions: { skills: ['Java', 'Docker'] } });

    await pressButton('Replace résumé');

    expect(await screen.findByRole('button', { name: 'Add Docker' })).toBeOnTheScreen();
    expect(screen.getByText('2 of 20')).toBeOnTheScreen();
  });

  it('turns a pasted list into canonical skills', async () => {
    mockApi
      .onPost('/skills/canonicalization', { skills: ['Java', 'SQL', 'ReactJS', 'react.js', 'Node JS'] })
      .reply(200, { items: ['Java', 'SQL', 'React', 'Node.js'] });

    await typeText('Add a skill', 'ReactJS, react.js; Node JS');

    expect(await screen.findByRole('button', { name: 'Remove Node.js' })).toBeOnTheScreen();
    expect(screen.getByText('4 of 20')).toBeOnTheScreen();
  });

  it('keeps every pasted skill and does not save more than 20', async () => {
    await typeText('Add a skill', Array.from({ length: 20 }, (_, index) => `Skill ${index}`).join(', '));

    await pressButton('Save changes');

    expect(screen.getByText('You can list 20 skills. Remove 2.')).toBeOnTheScreen();
    expect(mockApi.history.put).toEqual([]);
  });

  it('suggests the canonical city as the user types', async () => {
    mockApi.onGet('/cities/suggestions').reply(200, { items: ['Gurugram'] });
    await typeText('City', 'gurg');

    await pressButton('Choose Gurugram');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Gurugram');
  });
});

describe('the Profile tab', () => {
  it('names what an incomplete profile lacks', async () => {
    mockApi
      .onGet('/me/profile')
      .reply(200, createProfile({ complete: false, completionPercent: 71, missingFields: ['city', 'resume'] }));

    await renderScreen(ProfileScreen);

    expect(await screen.findByText('Add your city and résumé.')).toBeOnTheScreen();
  });

  it('opens the résumé in the system viewer', async () => {
    mockApi.onGet('/me/profile').reply(200, createProfile());
    mockApi.onGet('/me/resume').reply(200, new ArrayBuffer(8));
    const { adapters } = await renderScreen(ProfileScreen);

    await pressButton('Open résumé');

    await waitFor(() =>
      expect(adapters.fileViewer.open).toHaveBeenCalledWith(expect.objectContaining({ name: 'resume.pdf' })),
    );
  });

  it('still leads to Settings when the profile fails to load', async () => {
    mockApi.onGet('/me/profile').reply(500);
    await renderScreen(ProfileScreen);
    await screen.findByRole('button', { name: 'Try again' });

    await pressButton(/Settings/);

    expect(getCurrentRoute().name).toBe('Settings');
  });
});
