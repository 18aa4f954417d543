import { fireEvent, screen } from '@testing-library/react-native';
import { createApplication } from '@test/application-factories';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { getCurrentRoute, renderScreen } from '@test/render-app';
import { ApplyScreen } from './apply-screen';

const QUOTA = { used: 3, limit: 10, remaining: 7, resetsAt: '2026-01-31T18:30:00.000Z' };
const JOB = { ...createApplication().job, state: 'open', application: null, applicationQuota: QUOTA };
const PROFILE = { name: 'Ananya Rao', degree: 'B.Tech', city: 'Mysuru', resume: null, missingFields: [] };

const getCoverNote = () => screen.getByLabelText('Cover note');
const getSendButton = () => screen.getByRole('button', { name: 'Send application' });

async function renderApply({ job = {}, profile = {} } = {}) {
  mockApi.onGet('/jobs/job-1').reply(200, { ...JOB, ...job });
  mockApi.onGet('/me/profile').reply(200, { ...PROFILE, ...profile });
  await renderScreen(ApplyScreen, { params: { jobId: 'job-1' } });
  await screen.findByLabelText('Cover note');
}

it('sends the cover note and confirms the application', async () => {
  mockApi.onPost('/jobs/job-1/applications', { coverNote: 'I built a ledger.' }).reply(201, createApplication());
  await renderApply();

  fireEvent.changeText(getCoverNote(), 'I built a ledger.');
  fireEvent.press(getSendButton());

  expect(await screen.findByText('Application sent')).toBeOnTheScreen();
});

it('keeps the cover note when the request fails', async () => {
  mockApi.onPost('/jobs/job-1/applications').reply(500);
  await renderApply();

  fireEvent.changeText(getCoverNote(), 'I built a ledger.');
  fireEvent.press(getSendButton());

  await screen.findByRole('button', { name: 'Retry' });
  expect(getCoverNote()).toHaveDisplayValue('I built a ledger.');
});

it('confirms the application when an earlier request had already arrived', async () => {
  await renderApply();
  mockApi.onPost('/jobs/job-1/applications').reply(409, { code: 'already_applied' });
  mockApi.onGet('/jobs/job-1').reply(200, { ...JOB, application: { id: 'application-1', status: 'applied' } });

  fireEvent.press(getSendButton());

  expect(await screen.findByText('Application sent')).toBeOnTheScreen();
});

it('shows the limit beside a cover note that is too long, and sends nothing', async () => {
  await renderApply();

  fireEvent.changeText(getCoverNote(), 'a'.repeat(1001));
  fireEvent.press(getSendButton());

  expect(await screen.findByText('Use at most 1,000 characters.')).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

it('names what an incomplete profile lacks, and leads to the editor', async () => {
  await renderApply({ profile: { missingFields: ['college', 'resume'] } });

  expect(await screen.findByText('Add your college and résumé.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Finish my profile' }));

  expect(getCurrentRoute().name).toBe('ProfileEdit');
});

it('leads to Plans when the quota is used up', async () => {
  await renderApply({ job: { applicationQuota: { ...QUOTA, remaining: 0 } } });

  fireEvent.press(screen.getByRole('button', { name: 'Upgrade to apply' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Plans', params: { limit: 'applications' } });
});

it('disables sending while offline', async () => {
  await renderApply();

  await setNetworkConnected(false);

  expect(getSendButton()).toBeDisabled();
});
