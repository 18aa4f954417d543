import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { endSession } from '@/api/session';
import { navigationRef } from '@/navigation/navigation-ref';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { createUser, getCurrentRoute, renderScreen } from '@test/render-app';
import { TestAttemptScreen } from './test-attempt-screen';
import { TestSync } from './test-sync';

const MINUTE_MS = 60_000;
const STARTED_AT = Date.parse('2030-03-04T10:00:00Z');
const ATTEMPT = {
  id: 'attempt-1',
  track: 'java',
  questions: [1, 2, 3].map((number) => ({
    topic: 'Classes',
    text: `Problem ${number}`,
    code: null,
    options: ['one', 'two', 'three', '`four`'],
  })),
  answers: [null, null, null],
  startedAt: new Date(STARTED_AT).toISOString(),
  deadline: new Date(STARTED_AT + 30 * MINUTE_MS).toISOString(),
  answersDueAt: new Date(STARTED_AT + 31 * MINUTE_MS).toISOString(),
};

/** The three clocks stand still unless a test moves them. */
let clocks: { serverMs: number; monotonicMs: number; phoneOffsetMs: number };
let restoreClocks: () => void;

beforeEach(() => {
  clocks = { serverMs: STARTED_AT + 5 * MINUTE_MS, monotonicMs: 0, phoneOffsetMs: 0 };
  const phoneTimeMs = Date.now();
  const spies = [
    jest.spyOn(performance, 'now').mockImplementation(() => clocks.monotonicMs),
    jest.spyOn(Date, 'now').mockImplementation(() => phoneTimeMs + clocks.monotonicMs + clocks.phoneOffsetMs),
  ];
  restoreClocks = () => spies.forEach((spy) => spy.mockRestore());
  jest.mocked(AppState.addEventListener).mockClear();

  const getServerTime = () => new Date(clocks.serverMs).toISOString();
  mockApi
    .onGet('/test-attempts/attempt-1')
    .reply(() => [200, { ...ATTEMPT, submitted: getSubmissions().length > 0, serverTime: getServerTime() }]);
  mockApi.onPut('/test-attempts/attempt-1/answers').reply(() => [200, { serverTime: getServerTime() }]);
  mockApi.onPost('/test-attempts/attempt-1/submit').reply(200, { id: 'attempt-1', track: 'java', score: 5 });
});

afterEach(() => {
  cleanup();
  restoreClocks();
});

const getSavedAnswers = () => mockApi.history.put.map(({ data }) => JSON.parse(data).answers);
const getSubmissions = () => mockApi.history.post.map(({ data }) => JSON.parse(data).answers);

function ScreenWithSync(props) {
  return (
    <>
      <TestAttemptScreen {...props} />
      <TestSync />
    </>
  );
}

async function renderTest() {
  const rendered = await renderScreen(ScreenWithSync, { params: { attemptId: 'attempt-1' } });
  await screen.findByText('25:00');
  return rendered;
}

function emitAppState(state) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([name]) => name === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

/** Moves the given clocks while the app is in the background. */
async function runInBackground(moveClocks) {
  await emitAppState('background');
  moveClocks();
  await emitAppState('active');
}

function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

describe('the timer', () => {
  it('shows 15:00 after 10 minutes of deep sleep, even offline', async () => {
    await renderTest();
    await setNetworkConnected(false);

    await runInBackground(() => (clocks.phoneOffsetMs += 10 * MINUTE_MS));

    expect(await screen.findByText('15:00')).toBeOnTheScreen();
  });

  it.each([-90, 90])("ignores a change of the phone's clock by %i minutes", async (minuteCount) => {
    await renderTest();

    await runInBackground(() => {
      clocks.phoneOffsetMs += minuteCount * MINUTE_MS;
      clocks.monotonicMs += MINUTE_MS;
      clocks.serverMs += MINUTE_MS;
    });

    expect(await screen.findByText('24:00')).toBeOnTheScreen();
    expect(getSubmissions()).toEqual([]);
  });

  it('submits the answers at the deadline and opens the review', async () => {
    await renderTest();
    press('radio', 'D: four');
    await waitFor(() => expect(getSavedAnswers()).toHaveLength(1));

    clocks.monotonicMs += 25 * MINUTE_MS;
    clocks.serverMs += 25 * MINUTE_MS;

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('TestReview'));
    expect(getSubmissions()).toEqual([[3, null, null]]);
  });
});

describe('answers', () => {
  it('are kept offline and sent on reconnect', async () => {
    await renderTest();
    await setNetworkConnected(false);
    press('radio', 'B: two');
    press('button', 'Next');
    press('radio', 'C: three');
    expect(screen.getByText(/Reconnect by/)).toBeOnTheScreen();

    await setNetworkConnected(true);

    await waitFor(() => expect(getSavedAnswers()).toEqual([[1, 2, null]]));
  });

  it('are sent again when one changes during a request', async () => {
    let finishRequest;
    const response = new Promise(
      (resolve) => (finishRequest = () => resolve([200, { serverTime: ATTEMPT.startedAt }])),
    );
    mockApi.onPut('/test-attempts/attempt-1/answers').reply(() => response);
    await renderTest();
    press('radio', 'A: one');
    await waitFor(() => expect(getSavedAnswers()).toHaveLength(1));

    press('radio', 'B: two');
    await act(async () => finishRequest());

    await waitFor(() => expect(getSavedAnswers().at(-1)).toEqual([1, null, null]));
  });

  it('are sent again after a server error', async () => {
    mockApi
      .onPut('/test-attempts/attempt-1/answers')
      .reply(() => (getSavedAnswers().length === 1 ? [500] : [200, { serverTime: ATTEMPT.startedAt }]));
    await renderTest();

    press('radio', 'A: one');

    await waitFor(() =>
      expect(getSavedAnswers()).toEqual([
        [0, null, null],
        [0, null, null],
      ]),
    );
  });

  it('are not sent for the next user after a sign-out', async () => {
    const { adapters } = await renderTest();
    await setNetworkConnected(false);
    press('radio', 'A: one');
    screen.unmount();
    await endSession(adapters);

    await renderScreen(ScreenWithSync, { params: { attemptId: 'attempt-1' }, user: createUser({ id: 'user-2' }) });
    await setNetworkConnected(true);

    expect(await screen.findByRole('radio', { name: 'A: one' })).not.toBeChecked();
    expect(getSavedAnswers()).toEqual([]);
  });
});

it('counts the unanswered questions before submitting', async () => {
  await renderTest();
  press('radio', 'A: one');

  press('button', 'All questions');
  press('button', 'Submit test');

  expect(await screen.findByText(/You have 2 unanswered questions/)).toBeOnTheScreen();
  expect(getSubmissions()).toEqual([]);
});

it('asks before going back', async () => {
  await renderTest();

  act(() => navigationRef.goBack());

  expect(await screen.findByText('Leave the test?')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('ScreenUnderTest');
});

it('submits an attempt that an earlier launch left open', async () => {
  const attempts = [
    { ...ATTEMPT, answers: [2, null, 0], launchId: 'earlier', hasUnsentAnswers: true, isSubmissionRequested: false },
  ];
  await AsyncStorage.setItem('user:user-1:test-attempts', JSON.stringify({ state: { attempts }, version: 0 }));

  await renderScreen(TestSync);

  expect(await screen.findByText('Your Java test was submitted. You scored 5.')).toBeOnTheScreen();
  expect(getSubmissions()).toEqual([[2, null, 0]]);
});
