import { fireEvent, screen } from '@testing-library/react-native';
import { mockApi } from '@test/mock-api';
import { renderScreen } from '@test/render-app';
import { TestReviewScreen } from './test-review-screen';

async function renderReview(answers, overrides = {}) {
  mockApi.onGet('/test-attempts/attempt-1/review').reply(200, {
    id: 'attempt-1',
    track: 'java',
    score: 5,
    correctCount: answers.filter((answer) => answer === 0).length,
    previousBestScore: null,
    pointsGained: 5,
    rank: 120,
    rankGain: 14,
    durationSeconds: 600,
    timedOut: false,
    topics: [],
    questions: answers.map((answer, index) => ({
      topic: 'Classes',
      text: `Problem ${index + 1}`,
      code: null,
      options: ['one', 'two', 'three', 'four'],
      correct: 0,
      explanation: `Explanation ${index + 1}`,
      answer,
      lateAnswer: null,
    })),
    ...overrides,
  });
  await renderScreen(TestReviewScreen, { params: { attemptId: 'attempt-1' } });
  await screen.findByText('Java test review');
}

it('steps through wrong and missing answers only', async () => {
  await renderReview([0, 2, 0, null]);
  fireEvent.press(screen.getByRole('button', { name: 'See mistakes' }));
  expect(screen.getByText(/^Explanation/)).toHaveTextContent('Explanation 2');

  fireEvent.press(screen.getByRole('button', { name: 'Next mistake' }));

  expect(screen.getByText(/^Explanation/)).toHaveTextContent('Explanation 4');
  expect(screen.queryByRole('button', { name: 'Next mistake' })).toBeNull();
});

it('shows every answer when there is no mistake', async () => {
  await renderReview([0, 0]);

  expect(screen.getAllByText('You got it right')).toHaveLength(2);
});

it('explains why a lower score added no points', async () => {
  await renderReview([0, 1], { previousBestScore: 80, pointsGained: 0 });

  expect(screen.getByText('No new points: your best was already 80')).toBeOnTheScreen();
});
