import { act, fireEvent, screen } from '@testing-library/react-native';
import { createApplicant, createApplicantDetail } from '@test/application-factories';
import { mockApi } from '@test/mock-api';
import { pressButton, renderScreen } from '@test/render-app';
import { ApplicantDetailScreen } from './applicant-detail-screen';
import { endSequence, startSequence } from './applicant-sequence';

const STATUS_URL = '/applications/application-1/status';

function mockApplicant(applicant = createApplicantDetail()) {
  mockApi.onGet(`/applications/${applicant.id}/applicant`).reply(200, applicant);
}

async function renderApplicant(applicant = createApplicantDetail()) {
  mockApplicant(applicant);
  await renderScreen(ApplicantDetailScreen, { params: { jobId: 'job-1', applicationId: applicant.id } });
  await screen.findByText('Timeline');
}

async function openInterviewForm() {
  await pressButton('Move to Shortlisted');
  fireEvent.press(screen.getByRole('tab', { name: 'Interview' }));
}

afterEach(() => act(endSequence));

it('offers only the statuses that the server allows', async () => {
  await renderApplicant(
    createApplicantDetail({ status: 'shortlisted', nextStatuses: ['interview', 'offered', 'rejected'] }),
  );

  await pressButton('Move to Interview');

  expect(screen.getByRole('tab', { name: 'Offer' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Shortlist' })).toBeNull();
});

it('shows the new status without waiting for a refetch', async () => {
  await renderApplicant();
  mockApi.onPut(STATUS_URL).reply(200, { status: 'shortlisted', nextStatuses: ['interview', 'offered', 'rejected'] });
  mockApi.onGet('/applications/application-1/applicant').reply(() => new Promise(() => undefined));

  await pressButton('Move to Shortlisted');
  await pressButton('Shortlist and notify');

  expect(await screen.findByText('On your shortlist')).toBeOnTheScreen();
});

it('refreshes a stale screen after a 409', async () => {
  await renderApplicant();
  mockApi.onPut(STATUS_URL).reply(409, { code: 'invalid_status_transition' });
  mockApplicant(createApplicantDetail({ status: 'withdrawn', nextStatuses: [] }));

  await pressButton('Move to Shortlisted');
  await pressButton('Shortlist and notify');

  expect(await screen.findByText('Their email and résumé are no longer shared with you.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
});

it('asks for the link before it sends an interview', async () => {
  await renderApplicant();
  await openInterviewForm();

  await pressButton('Send invitation');

  expect(await screen.findByText('Add the link to the call.')).toBeOnTheScreen();
  expect(mockApi.history.put).toHaveLength(0);
});

it('keeps the form and shows the server’s error once, beside its field', async () => {
  mockApi
    .onPut(STATUS_URL)
    .reply(400, { code: 'validation_failed', fieldErrors: { 'interview.meetingUrl': 'Enter a web address.' } });
  await renderApplicant();
  await openInterviewForm();
  fireEvent.changeText(screen.getByLabelText('Meeting link'), 'we will call');

  await pressButton('Send invitation');

  await screen.findByText('Enter a web address.');
  expect(screen.getByHintText('Enter a web address.')).toHaveDisplayValue('we will call');
});

it('asks before discarding a typed message', async () => {
  await renderApplicant();
  await pressButton('Reject');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Thank you');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Thank you');
});

it('keeps an unsaved note while the recruiter looks at the next applicant', async () => {
  startSequence({ ids: ['application-1', 'application-2'], nextCursor: null, totalCount: 2 });
  mockApplicant(createApplicantDetail({ id: 'application-2', note: 'Second' }));
  await renderApplicant();
  fireEvent.changeText(screen.getByLabelText('Private note'), 'Call on Monday');

  await pressButton('Next applicant');
  await screen.findByDisplayValue('Second');
  await pressButton('Previous applicant');

  expect(await screen.findByDisplayValue('Call on Monday')).toBeOnTheScreen();
});

it('loads the next page when Next passes the last loaded applicant', async () => {
  startSequence({ ids: ['application-1'], nextCursor: 'page-2', totalCount: 2 });
  mockApi.onGet('/jobs/job-1/applications').reply(200, { items: [createApplicant('Bala')], nextCursor: null });
  mockApplicant(createApplicantDetail({ id: 'id-Bala' }));
  await renderApplicant();

  await pressButton('Next applicant');

  expect(await screen.findByText(/^2 of 2/)).toBeOnTheScreen();
});

it('leads to the next applicant once the status is final', async () => {
  startSequence({ ids: ['application-1', 'application-2'], nextCursor: null, totalCount: 2 });
  mockApplicant(createApplicantDetail({ id: 'application-2' }));
  await renderApplicant(createApplicantDetail({ status: 'rejected', nextStatuses: [] }));

  await pressButton('Review next');

  expect(await screen.findByText(/^2 of 2/)).toBeOnTheScreen();
});
