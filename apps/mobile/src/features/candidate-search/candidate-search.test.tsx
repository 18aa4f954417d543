import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOwnJob, mockOwnJobs } from '@test/job-factories';
import { mockApi } from '@test/mock-api';
import { createUser, getCurrentRoute, pressButton, renderScreen } from '@test/render-app';
import type { CandidateResultDto } from '@/api/generated/api.schemas';
import { CandidateSearchScreen } from './candidate-search-screen';

const CANDIDATE: CandidateResultDto = {
  id: 'candidate-1',
  name: 'Rohan Iyer',
  degree: 'B.E.',
  college: 'Kaveri Institute of Technology',
  gradYear: 2026,
  city: 'Chennai',
  skills: ['Java'],
  rank: 2,
  highlighted: true,
  testScores: [{ track: 'java', bestScore: 95 }],
  match: null,
  invitedJobIds: [],
  appliedJobIds: [],
};

async function renderSearch({ candidate = CANDIDATE, jobs = [createOwnJob()], remaining = 50 } = {}) {
  mockOwnJobs(jobs);
  mockApi.onGet('/candidates').reply(200, { items: [candidate], nextCursor: null });
  mockApi.onGet('/me/invitation-quota').reply(200, { used: 50 - remaining, limit: 50, remaining, resetsAt: null });
  await renderScreen(CandidateSearchScreen, { user: createUser({ role: 'recruiter', plan: 'pro' }) });
}

const listSearches = () => mockApi.history.get.filter(({ url }) => url === '/candidates');

it('shows another plan the way to Plans, and searches nothing', async () => {
  await renderScreen(CandidateSearchScreen, { user: createUser({ role: 'recruiter', plan: 'premium' }) });

  await pressButton('See plans');

  expect(getCurrentRoute()).toMatchObject({ name: 'Plans', params: { limit: 'candidateSearch' } });
  expect(listSearches()).toEqual([]);
});

it('searches with the chosen skill, rank and job', async () => {
  await renderSearch();

  fireEvent.changeText(screen.getByLabelText('Search by skill'), 'c++');
  fireEvent(screen.getByLabelText('Search by skill'), 'submitEditing');
  await pressButton('Rank');
  fireEvent.press(screen.getByRole('radio', { name: 'Top 100' }));
  await pressButton('Match to a job');
  fireEvent.press(await screen.findByRole('radio', { name: /Junior Backend Engineer/ }));

  await waitFor(() =>
    expect(listSearches().at(-1)?.params).toMatchObject({ skill: 'c++', maxRank: 100, jobId: 'job-1' }),
  );
});

it('invites to the only job that the candidate has not been invited to', async () => {
  mockApi.onPost('/jobs/job-2/invitations', { candidateId: CANDIDATE.id }).reply(204);
  await renderSearch({
    candidate: { ...CANDIDATE, invitedJobIds: ['job-1'] },
    jobs: [createOwnJob(), createOwnJob({ id: 'job-2', title: 'Data Analyst' })],
  });

  await pressButton('Invited. Invite Rohan Iyer to another job');
  expect(await screen.findByText('Already invited')).toBeOnTheScreen();
  await pressButton('Send invitation');

  expect(await screen.findByText('Invitation sent to Rohan')).toBeOnTheScreen();
  expect(listSearches()).toHaveLength(1);
});

it("disables sending when today's invitations are used up", async () => {
  await renderSearch({ remaining: 0 });

  await pressButton('Invite Rohan Iyer to apply');

  expect(await screen.findByText(/sent today’s 50 invitations/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
});

it('leads to the Job Editor when there is no job to invite to', async () => {
  await renderSearch({ jobs: [] });

  await pressButton('Invite Rohan Iyer to apply');
  await pressButton('Post a job');

  expect(getCurrentRoute()?.name).toBe('JobEditor');
});
