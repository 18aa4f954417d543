import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { mockApi } from '@test/mock-api';
import { getCurrentRoute, renderScreen } from '@test/render-app';
import { LeaderboardScreen } from './leaderboard-screen';

const ENTRIES = ['Sana K.', 'Rohan I.', 'Diya P.', 'Ananya R.'].map((name, index) => ({
  name,
  rank: index + 1,
  points: 400 - 100 * index,
  highlighted: index === 1,
  isOwn: index === 3,
}));
const RANKED_SUMMARY = {
  standing: { rank: 4, points: 100 },
  history: [
    { date: '2030-03-01', rank: 18, points: 40 },
    { date: '2030-03-04', rank: 4, points: 100 },
  ],
  breakdown: [{ source: 'tests', points: 100 }],
  nextStep: { source: 'tests', track: 'react', points: 100 },
};

beforeEach(async () => {
  mockApi.onGet('/leaderboard').reply(({ params }) => [200, { items: params.track === 'overall' ? ENTRIES : [] }]);
  mockApi
    .onGet('/me/rank')
    .reply(({ params }) => [
      200,
      params.track === 'overall' ? RANKED_SUMMARY : { standing: null, history: [], breakdown: [], nextStep: null },
    ]);
  await renderScreen(LeaderboardScreen);
  await screen.findByText('Your rank');
});

it('marks Pro candidates and the own entry', () => {
  expect(screen.getByLabelText('Rank 2, Rohan I., 300 points, Pro')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 4, Ananya R. (you), 100 points')).toBeOnTheScreen();
});

it('lists the top three as rows when text is large', async () => {
  const window = Dimensions.get('window');
  screen.unmount();
  Dimensions.set({ window: { ...window, width: 360, fontScale: 2 } });
  await renderScreen(LeaderboardScreen);
  const labels = (await screen.findAllByLabelText(/^Rank \d/)).map(({ props }) => props['aria-label']);
  act(() => Dimensions.set({ window }));

  expect(labels).toEqual([1, 2, 3, 4].map((rank) => expect.stringContaining(`Rank ${rank},`)));
});

it('describes the chart and the places gained', () => {
  expect(screen.getByRole('img', { name: /^Rank chart: from 18 on 1 Mar.* to 4 today$/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Up 14 places')).toBeOnTheScreen();
});

it('opens the next way to earn points', () => {
  fireEvent.press(screen.getByText('Take the React test for up to +100'));

  expect(getCurrentRoute()).toMatchObject({ name: 'TestIntro', params: { track: 'react' } });
});

it('invites a candidate to take the test of a track where they are unranked', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Python' }));

  expect(await screen.findByText('Take a test to get ranked')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take the Python test' })).toBeOnTheScreen();
});
