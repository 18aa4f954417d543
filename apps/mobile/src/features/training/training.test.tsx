import { act, screen, waitFor } from '@testing-library/react-native';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { getCurrentRoute, pressButton, renderScreen } from '@test/render-app';
import type { EnrollmentState, TrainingPathDto } from '@/api/generated/api.schemas';
import { LabScreen } from './lab-screen';
import { PathDetailScreen } from './path-detail-screen';
import { TrainingCatalogScreen } from './training-catalog-screen';
import { TrainingSection } from './training-section';

const LAB_URL = 'https://labs.firstrung.test/labs/java/01-basics';

function createPath({
  state,
  doneCount = 0,
  isFree = false,
}: { state?: EnrollmentState; doneCount?: number; isFree?: boolean } = {}): TrainingPathDto {
  const weeks = Array.from({ length: 24 }, (_, index) => index + 1);
  return {
    id: 'path-1',
    track: 'java',
    title: 'Java Backend',
    description: 'From a first method to a REST service.',
    monthTitles: ['Basics', 'Objects', 'Collections', 'Streams', 'Testing', 'Services'],
    modules: weeks.map((week) => ({
      week,
      title: `Topic ${week}`,
      minutes: 30,
      skills: ['Java'],
      done: week <= doneCount,
      locked: isFree && week > 1,
      targetDate: state === 'active' ? '2099-01-12' : null,
    })),
    enrollment: state ? { state, startedAt: '2099-01-05T00:00:00.000Z', labsDone: weeks.slice(0, doneCount) } : null,
    nextWeek: weeks[doneCount] ?? null,
    labPoints: 10,
    completionPoints: 200,
  };
}

function mockPath(path: TrainingPathDto) {
  mockApi.onGet('/training-paths').reply(200, { items: [path], nextCursor: null });
  return path;
}

describe('catalog and Learn section', () => {
  it('opens a path from the catalog', async () => {
    mockPath(createPath());
    await renderScreen(TrainingCatalogScreen);

    await pressButton(/Java Backend/);

    expect(getCurrentRoute()).toMatchObject({ name: 'PathDetail', params: { track: 'java' } });
  });

  it('invites a candidate without a path to choose one', async () => {
    mockPath(createPath({ state: 'dropped' }));
    await renderScreen(TrainingSection);

    await pressButton(/Choose a training path/);

    expect(getCurrentRoute()?.name).toBe('TrainingCatalog');
  });

  it('continues an active path at its next lab', async () => {
    mockPath(createPath({ state: 'active', doneCount: 6 }));
    await renderScreen(TrainingSection);

    await pressButton('Open week 7 of Java Backend');

    expect(getCurrentRoute()).toMatchObject({ name: 'Lab', params: { track: 'java', week: 7 } });
  });
});

describe('path detail', () => {
  const renderPath = (week?: number) => renderScreen(PathDetailScreen, { params: { track: 'java', week } });

  it('shows target dates after starting the path', async () => {
    mockPath(createPath());
    mockApi.onPut('/training-paths/path-1/enrollment').reply(() => [200, mockPath(createPath({ state: 'active' }))]);
    await renderPath();

    await pressButton('Start this path');

    expect(await screen.findByText('Aim for 12 Jan 2099')).toBeOnTheScreen();
  });

  it('offers to resume after a confirmed drop', async () => {
    mockPath(createPath({ state: 'active' }));
    mockApi
      .onDelete('/training-paths/path-1/enrollment')
      .reply(() => [200, mockPath(createPath({ state: 'dropped' }))]);
    await renderPath();

    await pressButton('Drop this path');
    await pressButton('Drop path');

    expect(await screen.findByRole('button', { name: 'Resume path' })).toBeOnTheScreen();
  });

  it('opens Plans for a locked week', async () => {
    mockPath(createPath({ isFree: true }));
    await renderPath();

    await pressButton('Week 2 · Topic 2 · Locked');

    expect(getCurrentRoute()).toMatchObject({ name: 'Plans', params: { limit: 'trainingWeeks' } });
  });

  it('highlights the next week once the linked week is done', async () => {
    mockPath(createPath({ state: 'active', doneCount: 1 }));
    await renderScreen(PathDetailScreen, { params: { track: 'java', week: 1 } });

    await pressButton('Open lab');

    expect(getCurrentRoute()).toMatchObject({ name: 'Lab', params: { week: 2 } });
  });

  it('leads from a completed path to the catalog', async () => {
    mockPath(createPath({ state: 'completed', doneCount: 24 }));
    await renderScreen(PathDetailScreen, { params: { track: 'java' } });

    await pressButton('Choose another path');

    expect(getCurrentRoute()?.name).toBe('TrainingCatalog');
  });

  it('highlights a linked week', async () => {
    mockPath(createPath());
    await renderPath(14);

    await pressButton('Open lab');

    expect(getCurrentRoute()).toMatchObject({ name: 'Lab', params: { week: 14 } });
  });
});

describe('lab', () => {
  async function renderLab() {
    mockPath(createPath());
    mockApi
      .onPost(/lab-session$/)
      .reply(() => [201, { url: LAB_URL, token: `lab-token-${mockApi.history.post.length}` }]);
    const { adapters } = await renderScreen(LabScreen, { params: { track: 'java', week: 1 } });
    await waitFor(() => expect(adapters.LabBrowser).toHaveBeenCalled());
    const getBrowserProps = () => jest.mocked(adapters.LabBrowser).mock.lastCall[0];
    const postMessage = (message: object) => act(() => getBrowserProps().onMessage(JSON.stringify(message)));
    postMessage({ type: 'ready', checkCount: 4 });
    return { getBrowserProps, postMessage };
  }

  it('gives the page only the lab token and the theme', async () => {
    const { getBrowserProps } = await renderLab();

    expect(getBrowserProps().url).toBe(`${LAB_URL}#token=lab-token-1&theme=light`);
  });

  it('disables "Mark as done" until the checks pass', async () => {
    await renderLab();

    expect(screen.getByText(/Pass all 4 checks/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark as done' })).toBeDisabled();
  });

  it('sends the completion and shows the points without reloading the page', async () => {
    const { postMessage } = await renderLab();
    const result = {
      path: createPath({ state: 'active', doneCount: 1 }),
      pointsGained: 10,
      previousRank: null,
      rank: 128,
    };
    mockApi.onPut('/training-paths/path-1/modules/1/completion', { completion: 'signed' }).reply(200, result);

    postMessage({ type: 'passed', completion: 'signed' });
    await pressButton('Mark as done');

    expect(await screen.findByText('+10 points')).toBeOnTheScreen();
    expect(mockApi.history.post).toHaveLength(1);
  });

  it('keeps the completion while offline', async () => {
    const { postMessage } = await renderLab();
    postMessage({ type: 'passed', completion: 'signed' });

    await setNetworkConnected(false);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Mark as done' })).toBeDisabled());
    await setNetworkConnected(true);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Mark as done' })).toBeEnabled());
  });

  it('retries a crashed page with a new token and the draft', async () => {
    const { getBrowserProps, postMessage } = await renderLab();
    postMessage({ type: 'draft', code: 'a + b & "₹" #1' });
    act(() => getBrowserProps().onFailure());

    await pressButton('Try again');

    await waitFor(() => expect(getBrowserProps().url).toContain('lab-token-2'));
    expect(new URLSearchParams(getBrowserProps().url.split('#')[1]).get('draft')).toBe('a + b & "₹" #1');
  });

  it('shows an upgrade prompt instead of a locked lab', async () => {
    mockPath(createPath({ isFree: true }));
    await renderScreen(LabScreen, { params: { track: 'java', week: 2 } });

    await pressButton('See plans');

    expect(getCurrentRoute()?.name).toBe('Plans');
    expect(mockApi.history.post).toHaveLength(0);
  });
});
