import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { getCurrentRoute, pressButton, renderScreen } from '@test/render-app';
import { formatReplyStatistics } from './company-signals';
import { HomeScreen } from './home/home-screen';
import { JobDetailScreen } from './job-detail/job-detail-screen';

const JOB = {
  id: 'job-1',
  title: 'Junior Backend Engineer',
  company: { id: 'company-1', name: 'Paylekha', logoUrl: null },
  location: 'Bengaluru',
  remote: false,
  type: 'full-time',
  salaryMin: 450_000,
  salaryMax: 600_000,
  state: 'open',
  publishedAt: '2026-01-01T00:00:00.000Z',
};
const MATCH = { job: JOB, score: 86, reason: 'You have 2 of 3 skills.', applied: false, saved: false };
const DOCKER = { name: 'Docker', trainingWeek: { track: 'devops', pathTitle: 'DevOps Engineer', week: 13 } };

function mockFeed(items, { skills = ['Java'] } = {}) {
  mockApi.onGet('/matches').reply(200, { items, nextCursor: null, totalCount: items.length });
  mockApi.onGet('/me/profile').reply(200, { skills });
}

function getLastFeedParams() {
  return mockApi.history.get.findLast(({ url }) => url === '/matches').params;
}

function renderJobDetail(overrides = {}) {
  mockApi.onGet('/jobs/job-1').reply(200, {
    ...JOB,
    description: 'Build payment APIs.',
    match: { score: 86, reason: MATCH.reason, sharedSkills: ['Java', 'SQL'], missingSkills: [DOCKER] },
    saved: false,
    application: null,
    applicationQuota: { used: 3, limit: 10, remaining: 7, resetsAt: '2099-02-01T00:00:00.000Z' },
    ...overrides,
  });
  return renderScreen(JobDetailScreen, { params: { jobId: JOB.id } });
}

describe('Home', () => {
  it('marks a job that the candidate applied to', async () => {
    mockFeed([{ ...MATCH, applied: true }]);

    await renderScreen(HomeScreen);

    expect(await screen.findByText('Applied')).toBeOnTheScreen();
  });

  it('prompts a candidate without skills to add some', async () => {
    mockFeed([], { skills: [] });
    await renderScreen(HomeScreen);

    fireEvent.press(await screen.findByRole('button', { name: 'Add skills' }));

    expect(getCurrentRoute().name).toBe('ProfileEdit');
  });

  it('sends the search text as typed', async () => {
    mockFeed([MATCH]);
    await renderScreen(HomeScreen);

    fireEvent.changeText(screen.getByLabelText('Search roles, skills or companies'), 'c++ ');

    await waitFor(() => expect(getLastFeedParams().query).toBe('c++'));
  });

  it('applies the filter sheet’s draft with the city trimmed', async () => {
    mockFeed([MATCH]);
    await renderScreen(HomeScreen);
    await pressButton('Filters');
    await act(async () => fireEvent.changeText(screen.getByPlaceholderText('Any city'), ' Pune '));
    await pressButton('Internship');

    await pressButton('Show jobs');

    await waitFor(() => expect(getLastFeedParams()).toMatchObject({ city: 'Pune', type: 'internship' }));
  });

  it('discards the filter sheet’s draft when it closes', async () => {
    mockFeed([MATCH]);
    await renderScreen(HomeScreen);
    await pressButton('Filters');
    await pressButton('Internship');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'For you' })).toBeSelected();
  });

  it('drops the remote filter when it is switched off', async () => {
    mockFeed([MATCH]);
    await renderScreen(HomeScreen);
    fireEvent.press(screen.getByRole('button', { name: 'Remote' }));
    await waitFor(() => expect(getLastFeedParams().remote).toBe(true));

    fireEvent.press(screen.getByRole('button', { name: 'Remote' }));

    await waitFor(() => expect(getLastFeedParams().remote).toBeUndefined());
  });
});

describe('Job Detail', () => {
  it('opens the training week that teaches a missing skill', async () => {
    await renderJobDetail();

    fireEvent.press(await screen.findByText('Learn it in week 13 of DevOps Engineer'));

    expect(getCurrentRoute()).toMatchObject({ name: 'PathDetail', params: { track: 'devops', week: 13 } });
  });

  it('disables Apply while offline', async () => {
    await renderJobDetail();
    await screen.findByText('Build payment APIs.');

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('offers other jobs instead of Apply for a closed job', async () => {
    await renderJobDetail({ state: 'closed' });

    await pressButton('See more jobs');

    expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Home' } });
  });

  it('explains a link with a malformed id without technical words', async () => {
    mockApi.onGet('/jobs/abc').reply(400, { code: 'validation_failed', fieldErrors: { id: 'This id is not valid.' } });

    await renderScreen(JobDetailScreen, { params: { jobId: 'abc' } });

    expect(await screen.findByText('This link doesn’t work.')).toBeOnTheScreen();
  });

  it('leads back from a deleted job', async () => {
    mockApi.onGet('/jobs/job-1').reply(404, { code: 'not_found' });
    await renderScreen(JobDetailScreen, { params: { jobId: JOB.id } });

    await pressButton('Go back');

    expect(getCurrentRoute().name).toBe('Tabs');
  });

  it('opens Plans when no application is left', async () => {
    await renderJobDetail({ applicationQuota: { used: 10, limit: 10, remaining: 0, resetsAt: null } });

    await pressButton('Upgrade to apply');

    expect(getCurrentRoute()).toMatchObject({ name: 'Plans', params: { limit: 'applications' } });
  });

  it('leads to the existing application instead of a second one', async () => {
    await renderJobDetail({ application: { id: 'application-1', status: 'viewed' } });

    fireEvent.press(await screen.findByRole('button', { name: 'View application' }));

    expect(getCurrentRoute().params).toEqual({ applicationId: 'application-1' });
  });

  it('shows a hidden company again after Undo', async () => {
    mockApi.onAny('/me/hidden-companies/company-1').reply(204);
    await renderJobDetail();
    fireEvent.press(await screen.findByRole('button', { name: 'Hide company' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

    await waitFor(() => expect(mockApi.history.delete).toMatchObject([{ url: '/me/hidden-companies/company-1' }]));
  });

  it('sends a report with its reason', async () => {
    mockApi.onPost('/jobs/job-1/reports').reply(204);
    await renderJobDetail();
    fireEvent.press(await screen.findByRole('button', { name: 'Report job' }));
    fireEvent.press(screen.getByRole('radio', { name: 'They asked for money' }));

    fireEvent.press(screen.getByRole('button', { name: 'Send report' }));

    await screen.findByText('Thanks. We’ll look into this job.');
    expect(JSON.parse(mockApi.history.post[0].data).reason).toBe('asks_for_money');
  });
});

it.each([
  [{ replyPercent: 94, medianReplyDays: 3 }, 'Replies to 9 in 10, usually in 3 days'],
  [{ replyPercent: 5, medianReplyDays: 1 }, 'Replies to fewer than 1 in 10, usually in 1 day'],
  [{ replyPercent: 0, medianReplyDays: null }, 'Hasn’t replied to applicants yet'],
])('words reply statistics %j', (statistics, expectedText) => {
  expect(formatReplyStatistics(statistics)).toBe(expectedText);
});
