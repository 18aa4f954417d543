import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi, setNetworkConnected } from '@test/mock-api';
import { getCurrentRoute, renderScreen } from '@test/render-app';
import { AssessmentResultScreen } from './assessment-result-screen';
import { AssessmentScreen } from './assessment-screen';
import { AssessmentSync } from './assessment-sync';

const RESULT = {
  headline: 'You follow through',
  summary: 'You take charge.',
  finishedAt: '2030-03-04T10:00:00Z',
  traits: ['ownership', 'teamwork', 'problemSolving', 'adaptability', 'communication'].map((trait, index) => ({
    trait,
    score: 90 - 10 * index,
    advice: `Advice on ${trait}`,
  })),
};
const FINISHED_ASSESSMENT = { items: [], result: RESULT, retakeAt: '2030-04-03T10:00:00Z', availablePoints: 0 };

function ScreenWithSync(props) {
  return (
    <>
      <AssessmentScreen {...props} />
      <AssessmentSync />
    </>
  );
}

async function renderAssessment(answers) {
  const items = answers.map((answer, index) => ({
    id: `item-${index + 1}`,
    situation: `Situation ${index + 1}`,
    response: 'I ask.',
    answer,
  }));
  mockApi
    .onGet('/assessment')
    .reply(() => [
      200,
      mockApi.history.post.length > 0
        ? FINISHED_ASSESSMENT
        : { items, result: null, retakeAt: null, availablePoints: 50 },
    ]);
  mockApi.onPatch('/assessment/answers').reply(204);
  mockApi.onPost('/assessment/submit').reply(200, { ...FINISHED_ASSESSMENT, pointsGained: 50 });
  await renderScreen(ScreenWithSync);
  await screen.findByText(/^Situation/);
}

it('resumes at the first unanswered item', async () => {
  await renderAssessment([4, 2, null, null]);

  expect(screen.getByText('Situation 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('queues answers offline and sends them on reconnect', async () => {
  await renderAssessment([null, null]);
  await setNetworkConnected(false);
  fireEvent.press(screen.getByRole('radio', { name: 'Very likely' }));
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Not sure' }));
  expect(screen.getByRole('button', { name: 'See my result' })).toBeDisabled();

  await setNetworkConnected(true);

  await waitFor(() =>
    expect(mockApi.history.patch.map(({ data }) => JSON.parse(data).answers)).toEqual([
      [
        { itemId: 'item-1', value: 5 },
        { itemId: 'item-2', value: 3 },
      ],
    ]),
  );
});

it('submits once the last answer is saved, and opens the result with the points', async () => {
  await renderAssessment([4, null]);
  fireEvent.press(screen.getByRole('radio', { name: 'Likely' }));
  expect(screen.getByRole('button', { name: 'See my result' })).toBeDisabled();

  fireEvent.press(await screen.findByRole('button', { name: 'See my result', disabled: false }));

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'AssessmentResult', params: { pointsGained: 50 } }),
  );
});

describe('the result', () => {
  it('gives the chart a text alternative', async () => {
    mockApi.onGet('/assessment').reply(200, FINISHED_ASSESSMENT);

    await renderScreen(AssessmentResultScreen);

    expect(
      await screen.findByRole('img', {
        name: /Ownership 90, Teamwork 80, Problem solving 70, Adaptability 60, Communication 50/,
      }),
    ).toBeOnTheScreen();
  });

  it.each([
    [FINISHED_ASSESSMENT.retakeAt, 0],
    [null, 1],
  ])('with retakeAt %s has %i retake buttons', async (retakeAt, buttonCount) => {
    mockApi.onGet('/assessment').reply(200, { ...FINISHED_ASSESSMENT, retakeAt });

    await renderScreen(AssessmentResultScreen);

    await screen.findByText('Advice on teamwork');
    expect(screen.queryAllByRole('button', { name: 'Retake' })).toHaveLength(buttonCount);
  });
});
