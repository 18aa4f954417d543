import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOwnJob } from '@test/job-factories';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { getCurrentRoute, pressButton, renderScreen } from '@test/render-app';
import { JobEditorScreen } from './job-editor-screen';

const DRAFT = createOwnJob({ state: 'draft', nextStates: ['open'], publishedAt: null });

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function renderFilledForm() {
  await renderScreen(JobEditorScreen);
  typeText('Job title', DRAFT.title);
  typeText('Location', DRAFT.location);
  typeText('Description', DRAFT.description);
  typeText('Add a skill', 'Java');
}

const listCreations = () => mockApi.history.post.filter(({ url }) => url === '/jobs');

it('names each missing field and sends nothing', async () => {
  await renderScreen(JobEditorScreen);

  await pressButton('Publish');

  for (const message of [
    'Add a job title.',
    'Add a city, or mark the job as remote.',
    'Write at least 50 characters.',
    'Add at least one skill.',
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
  expect(listCreations()).toEqual([]);
});

it('saves a draft with the skill that is still in the input', async () => {
  mockApi.onPost('/jobs').reply(201, DRAFT);
  await renderFilledForm();

  await pressButton('Save draft');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { params: { state: 'draft' } } }),
  );
  expect(JSON.parse(listCreations()[0].data)).toMatchObject({ title: DRAFT.title, skills: ['Java'] });
});

it("shows the server's salary question and keeps the text", async () => {
  mockApi
    .onPost('/jobs')
    .reply(400, { statusCode: 400, code: 'validation_failed', fieldErrors: { salaryMin: 'Did you mean 4.5 LPA?' } });
  await renderFilledForm();
  typeText('Minimum', '4.5');

  await pressButton('Publish');

  expect(await screen.findByText('Did you mean 4.5 LPA?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('4.5');
});

it('publishes the same draft on a second try, instead of creating another', async () => {
  mockApi.onPost('/jobs').reply(201, DRAFT);
  mockApi.onPatch('/jobs/job-1').reply(200, DRAFT);
  mockApi
    .onPut('/jobs/job-1/state')
    .replyOnce(500, { code: 'internal_error' })
    .onPut('/jobs/job-1/state')
    .reply(200, createOwnJob());
  await renderFilledForm();
  await pressButton('Publish');
  await screen.findByText('Saved as a draft. It isn’t published yet.');

  await pressButton('Publish');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
  expect(listCreations()).toHaveLength(1);
});

it('fills in a stipend with its period, so that another job type keeps its meaning', async () => {
  mockApi.onGet('/me/jobs/job-1').reply(200, createOwnJob({ type: 'internship', salaryMin: 15_000 }));

  await renderScreen(JobEditorScreen, { params: { jobId: 'job-1' } });

  expect(await screen.findByLabelText('Minimum')).toHaveDisplayValue('15,000/month');
});

it('restores unsaved text when it opens again', async () => {
  await renderFilledForm();
  screen.unmount();

  await renderScreen(JobEditorScreen);

  expect(screen.getByLabelText('Job title')).toHaveDisplayValue(DRAFT.title);
});

it('forgets unsaved text once the recruiter confirms discarding it', async () => {
  await renderFilledForm();
  await pressButton('Back');
  await pressButton('Discard');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
  screen.unmount();

  await renderScreen(JobEditorScreen);

  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('');
});

it('disables saving while offline', async () => {
  await renderFilledForm();

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
