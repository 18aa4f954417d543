import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApplicant } from '@test/application-factories';
import { emitSocketEvent, mockApi } from '@test/mock-api';
import { pressButton, renderScreen } from '@test/render-app';
import { BackHandler, Platform } from 'react-native';
import { navigationRef } from '@/navigation/navigation-ref';
import { ApplicantEvents } from './applicant-events';
import { ApplicantsScreen } from './applicants-screen';

const LISTED_AT = '2026-01-10T00:00:00.000Z';

const toggle = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name: `Select ${name}` }));

function mockApplicants({ jobId = 'job-1', newCount = 480, listedAt = LISTED_AT } = {}) {
  mockApi.onGet(`/jobs/${jobId}/applications`).reply(200, {
    items: [createApplicant('Asha'), createApplicant('Bala', 'shortlisted'), createApplicant('Charu')],
    nextCursor: null,
    jobTitle: 'Junior Backend Engineer',
    jobSkills: ['Java'],
    statusCounts: [
      {
        status: 'applied',
        count: newCount,
        nextStatuses: ['viewed', 'shortlisted', 'interview', 'offered', 'rejected'],
      },
      { status: 'shortlisted', count: 20, nextStatuses: ['interview', 'offered', 'rejected'] },
    ],
    listedAt,
  });
}

function LiveApplicantsScreen(props) {
  return (
    <>
      <ApplicantEvents />
      <ApplicantsScreen {...props} />
    </>
  );
}

async function renderApplicants() {
  mockApplicants();
  mockApi.onPut('/jobs/job-1/applications/status').reply(200, { changedCount: 1, skippedCount: 1 });
  await renderScreen(LiveApplicantsScreen, { params: { jobId: 'job-1' } });
  await screen.findByText('Asha');
}

async function getBulkRequest() {
  await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
  return JSON.parse(mockApi.history.put[0].data);
}

it('counts who will be skipped before and after a bulk change', async () => {
  await renderApplicants();
  toggle('Asha');
  toggle('Bala');

  await pressButton('Shortlist');
  expect(screen.getByText(/1 will be skipped/)).toBeOnTheScreen();
  await pressButton('Shortlist and notify 1');

  expect(await getBulkRequest()).toEqual({ status: 'shortlisted', applicationIds: ['id-Asha', 'id-Bala'] });
  expect(await screen.findByText('1 applicant shortlisted · 1 skipped')).toBeOnTheScreen();
});

it('rejects everyone waiting, except the shortlist and those unticked', async () => {
  await renderApplicants();
  await pressButton('Select applicants');
  await pressButton(/All 480 waiting for a reply/);
  toggle('Charu');

  await pressButton('Reject');
  await pressButton('Reject and notify 479');

  expect((await getBulkRequest()).filter).toEqual({
    excludedStatuses: expect.arrayContaining(['shortlisted']),
    excludedIds: ['id-Charu'],
    appliedUntil: LISTED_AT,
  });
});

it('leaves out an applicant who arrives while the confirmation is open', async () => {
  await renderApplicants();
  await pressButton('Select applicants');
  await pressButton(/All 500 in this list/);
  await pressButton('Reject');
  mockApplicants({ newCount: 481, listedAt: '2026-01-10T00:01:00.000Z' });

  await emitSocketEvent('applicants:changed', { jobId: 'job-1' });
  await screen.findByLabelText('New 481', { includeHiddenElements: true });
  await pressButton('Reject and notify 500');

  expect((await getBulkRequest()).filter.appliedUntil).toBe(LISTED_AT);
});

it('clears the selection when the filter changes', async () => {
  await renderApplicants();
  toggle('Asha');

  await pressButton('New 480');

  await screen.findByText('Asha');
  expect(screen.queryByText('1 selected')).toBeNull();
});

it('clears the selection when the screen switches to another job', async () => {
  await renderApplicants();
  mockApplicants({ jobId: 'job-2', newCount: 7 });
  await pressButton('Select applicants');
  await pressButton(/All 500 in this list/);

  await act(async () => navigationRef.setParams({ jobId: 'job-2' }));

  await screen.findByLabelText('New 7');
  expect(screen.queryByText(/selected$/)).toBeNull();
});

it("clears the selection on Android's back button", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApplicants();
  toggle('Asha');
  await screen.findByText('1 selected');

  await act(async () => addListener.mock.lastCall[1]());
  platform.restore();

  expect(screen.queryByText('1 selected')).toBeNull();
});

it('requests the chosen sort and filters', async () => {
  await renderApplicants();

  await pressButton('Sort and filter');
  await pressButton('Newest');
  await pressButton('Java');
  await pressButton('80+');
  await pressButton('Show results');

  await waitFor(() =>
    expect(mockApi.history.get.at(-1).params).toMatchObject({ sort: 'date', skill: 'Java', minTestScore: 80 }),
  );
});
