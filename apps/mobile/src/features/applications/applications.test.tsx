import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApplication } from '@test/application-factories';
import { emitSocketEvent, mockApi, setNetworkConnected } from '@test/mock-api';
import { renderScreen } from '@test/render-app';
import { ApplicationDetailScreen } from './application-detail-screen';
import { ApplicationEvents } from './application-events';
import { ApplicationsScreen } from './applications-screen';

const findStatus = (label: string) => screen.findByRole('img', { name: `Status: ${label}` });
const advanceTime = (milliseconds: number) => act(async () => jest.advanceTimersByTime(milliseconds));

function mockList(application = createApplication()) {
  mockApi
    .onGet('/applications')
    .reply(200, { items: [application], nextCursor: null, statusCounts: [{ status: application.status, count: 1 }] });
}

function LiveApplicationsScreen() {
  return (
    <>
      <ApplicationEvents />
      <ApplicationsScreen />
    </>
  );
}

async function renderDetail(application = createApplication()) {
  mockApi.onGet('/applications/application-1').reply(200, application);
  await renderScreen(ApplicationDetailScreen, { params: { applicationId: 'application-1' } });
  await screen.findByText('Timeline');
}

describe('My Applications', () => {
  it('shows a socket event before any response arrives', async () => {
    mockList();
    await renderScreen(LiveApplicationsScreen);
    await findStatus('Applied');
    mockApi.onGet('/applications').reply(() => new Promise(() => undefined));

    await emitSocketEvent('application:status', {
      applicationId: 'application-1',
      status: 'shortlisted',
      at: '2026-01-05T00:00:00.000Z',
    });

    expect(await findStatus('Shortlisted')).toBeOnTheScreen();
  });

  it('ignores an event that is older than the status on screen', async () => {
    jest.useFakeTimers();
    mockList(createApplication({ status: 'shortlisted' }));
    await renderScreen(LiveApplicationsScreen);
    await findStatus('Shortlisted');
    mockApi.onGet('/applications').reply(() => new Promise(() => undefined));

    await emitSocketEvent('application:status', {
      applicationId: 'application-1',
      status: 'viewed',
      at: '2026-01-01T00:00:00.000Z',
    });
    await advanceTime(1000);

    expect(await findStatus('Shortlisted')).toBeOnTheScreen();
  });

  it('polls every 15 seconds while the socket is down', async () => {
    jest.useFakeTimers();
    mockList();
    await renderScreen(ApplicationsScreen);
    await findStatus('Applied');
    mockList(createApplication({ status: 'viewed' }));

    await advanceTime(15_000);

    expect(await findStatus('Viewed')).toBeOnTheScreen();
  });

  it('keeps the list, and never says it is empty, when the API becomes unreachable', async () => {
    jest.useFakeTimers();
    mockList();
    await renderScreen(ApplicationsScreen);
    await findStatus('Applied');
    mockApi.onGet('/applications').networkError();
    mockApi.onGet('/health').networkError();

    await advanceTime(15_000);

    expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('Java Developer Trainee')).toBeOnTheScreen();
  });

  it.each([
    ['No reply in 14 days', { replyOverdue: true }],
    ['This job has closed', { job: { ...createApplication().job, availability: 'closed' } }],
    ['Rejected · Job removed', { status: 'rejected', job: { ...createApplication().job, availability: 'deleted' } }],
  ])('shows "%s"', async (expectedText, overrides) => {
    mockList(createApplication(overrides));

    await renderScreen(ApplicationsScreen);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Application Detail', () => {
  it('withdraws only after confirmation', async () => {
    mockApi.onPut('/applications/application-1/status').reply(200, {});
    await renderDetail();

    fireEvent.press(screen.getByRole('button', { name: 'Withdraw application' }));
    const confirmButton = await screen.findByRole('button', { name: 'Withdraw' });
    expect(mockApi.history.put).toHaveLength(0);
    fireEvent.press(confirmButton);

    await waitFor(() => expect(mockApi.history.put[0].data).toBe('{"status":"withdrawn"}'));
  });

  it('offers no withdrawal once the status is final', async () => {
    await renderDetail(createApplication({ status: 'offered', nextStatuses: [] }));

    expect(screen.queryByRole('button', { name: 'Withdraw application' })).toBeNull();
  });

  it('disables the withdrawal while offline', async () => {
    await renderDetail();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Withdraw application' })).toBeDisabled();
  });

  it('keeps an earlier message readable after a later status', async () => {
    const at = '2026-01-05T00:00:00.000Z';

    await renderDetail(
      createApplication({
        status: 'rejected',
        history: [
          { status: 'shortlisted', at, message: 'We liked your project.' },
          { status: 'rejected', at, message: 'The role is filled.' },
        ],
      }),
    );

    expect(screen.getByText('We liked your project.')).toBeOnTheScreen();
    expect(screen.getByText('The role is filled.')).toBeOnTheScreen();
  });
});
