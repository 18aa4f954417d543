import { screen, waitFor } from '@testing-library/react-native';
import { createOwnJob, mockOwnJobs } from '@test/job-factories';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { getCurrentRoute, pressButton, renderScreen } from '@test/render-app';
import { RecruiterHomeScreen } from './recruiter-home-screen';

const DRAFT = createOwnJob({ state: 'draft', nextStates: ['open'], publishedAt: null });

it('prompts a recruiter with no jobs to post one', async () => {
  mockOwnJobs([]);
  await renderScreen(RecruiterHomeScreen);

  expect(await screen.findByText('Your Free plan includes 2 open jobs')).toBeOnTheScreen();
  await pressButton('Post a job');

  expect(getCurrentRoute()?.name).toBe('JobEditor');
});

it('does not show a failed load as an empty list', async () => {
  mockApi.onGet('/me/jobs').reply(500, { code: 'internal_error' });
  await renderScreen(RecruiterHomeScreen);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Post your first job')).toBeNull();
});

it("reads out a job's funnel and opens its applicants", async () => {
  const funnel = { applied: 12, viewed: 21, shortlisted: 9, interview: 5, offered: 1 };
  mockOwnJobs([createOwnJob({ applicantCount: 48, funnel })]);
  await renderScreen(RecruiterHomeScreen);

  await pressButton(/48 applicants · 12 new, 21 viewed, 9 shortlisted, 5 interview, 1 offered/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Applicants', params: { jobId: 'job-1' } });
});

it('points to closed jobs when their applicants are the ones waiting', async () => {
  mockOwnJobs([createOwnJob(), createOwnJob({ id: 'job-2', state: 'closed', waitingCount: 3 })]);
  await renderScreen(RecruiterHomeScreen);

  await pressButton(/3 applicants have waited 14 days/);

  expect(await screen.findByText('3 waiting 14 days or more for a reply')).toBeOnTheScreen();
});

it('says how many of the waiting applicants are on jobs that are not on screen', async () => {
  mockOwnJobs([createOwnJob({ waitingCount: 5 }), createOwnJob({ id: 'job-2', state: 'closed', waitingCount: 3 })]);
  await renderScreen(RecruiterHomeScreen);

  expect(await screen.findByText('8 applicants have waited 14 days')).toBeOnTheScreen();
  expect(screen.getByText('See 3 on your closed jobs')).toBeOnTheScreen();
});

it('does not open the empty applicant list of a closed job', async () => {
  mockOwnJobs([createOwnJob({ state: 'closed' })]);
  await renderScreen(RecruiterHomeScreen, { params: { state: 'closed' } });

  await screen.findByText('Nobody applied for this job');

  expect(screen.queryByRole('button', { name: /0 applicants/ })).toBeNull();
});

it('reports only the rejections when the job was already closed', async () => {
  mockOwnJobs([createOwnJob({ state: 'closed', nextStates: ['open'], applicantCount: 2, activeCount: 2 })]);
  mockApi.onPost(/^\/jobs\/job-1\//).reply(200, { rejectedCount: 2 });
  await renderScreen(RecruiterHomeScreen, { params: { state: 'closed' } });

  await pressButton(/^Options for/);
  await pressButton(/^Reject remaining applicants/);
  await pressButton('Reject 2 applicants');

  expect(await screen.findByText('2 applicants rejected')).toBeOnTheScreen();
});

it('opens Plans when publishing a draft exceeds the limit', async () => {
  mockOwnJobs([DRAFT]);
  mockApi.onPut('/jobs/job-1/state').reply(403, { statusCode: 403, code: 'plan_limit_reached', limit: 'openJobs' });
  await renderScreen(RecruiterHomeScreen, { params: { state: 'draft' } });

  await pressButton(`Publish ${DRAFT.title}`);

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Plans', params: { limit: 'openJobs' } }));
});

it('disables publishing while offline', async () => {
  mockOwnJobs([DRAFT]);
  await renderScreen(RecruiterHomeScreen, { params: { state: 'draft' } });
  await screen.findByText(DRAFT.title);

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: `Publish ${DRAFT.title}` })).toBeDisabled();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  mockOwnJobs([createOwnJob()]);
  await renderScreen(RecruiterHomeScreen);

  await pressButton(/^Options for/);
  await pressButton('Delete job');
  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Delete this job?')).toBeNull());
  expect(mockApi.history.delete).toEqual([]);
});

it('closes a job without rejecting anyone unless asked to', async () => {
  mockOwnJobs([createOwnJob({ applicantCount: 2, activeCount: 2 })]);
  mockApi.onPut('/jobs/job-1/state', { state: 'closed' }).reply(200, {});
  await renderScreen(RecruiterHomeScreen);

  await pressButton(/^Options for/);
  await pressButton(/^Close job/);
  await pressButton('Close job');

  expect(await screen.findByText('Job closed')).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('shows why a job was taken down, and offers no way to reopen it', async () => {
  mockOwnJobs([createOwnJob({ state: 'closed', nextStates: [], takedownReason: 'It asks for a fee.' })]);
  await renderScreen(RecruiterHomeScreen, { params: { state: 'closed' } });
  expect(await screen.findByText('It asks for a fee.')).toBeOnTheScreen();

  await pressButton(/^Options for/);

  expect(screen.queryByRole('button', { name: /Reopen job|Edit job/ })).toBeNull();
});
