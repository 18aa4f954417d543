import { openApp, setOffline } from '../support/app';
import { createCandidate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { answerAssessment, chooseOptions, finishAssessment, pressStartTest, takeTest } from '../support/mock-tests';
import { capture, captureStates } from '../support/screenshots';

const OVERVIEW_URL = '**/api/v1/tests';
const ASSESSMENT_URL = '**/api/v1/assessment';

test('learn and test intro', async ({ page, server }) => {
  const user = await createCandidate(server, { plan: 'premium' });
  const newUser = await createCandidate(server);
  for (const [track, correctCount] of [
    ['java', 14],
    ['java', 17],
    ['python', 16],
    ['react', 14],
    ['datascience', 11],
  ] as const) {
    await takeTest(user, track, correctCount);
  }
  await answerAssessment(user, 11);

  await captureStates(page, 'skills/learn', {
    user,
    path: '/learn',
    requestUrl: OVERVIEW_URL,
    loaded: page.getByText('11 of 30 answered'),
    empty: { user: newUser, visible: page.getByText('30 short situations') },
  });
  await captureStates(page, 'skills/intro', {
    user,
    path: '/tests/java',
    requestUrl: OVERVIEW_URL,
    loaded: page.getByText('Earned 15 points'),
    empty: { user: newUser, visible: page.getByText('Prove your skill') },
  });

  await takeTest(newUser, 'datascience', 9);
  await openApp(page, newUser, '/tests/datascience');
  await expect(page.getByText('Earned 45 points')).toBeVisible();
  await capture(page, 'skills/intro-plan-limit');

  await finishAssessment(user);
  await user.api.post('/test-attempts', { track: 'devops' });
  await openApp(page, user, '/learn');
  await expect(page.getByRole('button', { name: 'See result' })).toBeVisible();
  await capture(page, 'skills/learn-in-progress');
});

test('test', async ({ page, server, advanceClock }) => {
  await page.clock.install();
  const user = await createCandidate(server);
  await openApp(page, user, '/tests/datascience');
  const { id, questions } = await pressStartTest(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await capture(page, 'skills/question-leave');
  await page.getByRole('button', { name: 'Keep going' }).click();

  await captureStates(page, 'skills/question', {
    user,
    path: `/test-attempts/${id}`,
    requestUrl: `**/api/v1/test-attempts/${id}`,
    loaded: page.getByText('Question 1 of 20'),
  });

  const codeLengths = questions.slice(0, -1).map(({ code }) => code?.length ?? 0);
  await chooseOptions(page, Array(codeLengths.indexOf(Math.max(...codeLengths))).fill(0));
  await page.getByRole('radio').first().click();
  await capture(page, 'skills/question-code');

  await page.getByRole('button', { name: 'All questions' }).click();
  await capture(page, 'skills/question-grid');
  await page.getByRole('button', { name: 'Submit test' }).click();
  await capture(page, 'skills/question-submit');

  await page.getByRole('button', { name: 'Keep going' }).click();
  await page.getByRole('button', { name: /^Question 20/ }).click();
  await setOffline(page, true);
  await page.getByRole('radio').last().click();
  await page.clock.fastForward('31:00');
  await expect(page.getByRole('heading', { name: /^Reconnect by/ })).toBeVisible();
  await capture(page, 'skills/question-ended-offline');

  await advanceClock(32 * 60);
  await setOffline(page, false);
  await expect(page.getByText(/answers? came too late/)).toBeVisible();
  await capture(page, 'skills/review-late');
});

test('review', async ({ page, server }) => {
  await takeTest(await createCandidate(server), 'python', 16);
  const user = await createCandidate(server, { plan: 'premium' });
  await takeTest(user, 'java', 14);
  const { id } = await takeTest(user, 'java', 17);
  await captureStates(page, 'skills/review', {
    user,
    path: `/test-attempts/${id}/review`,
    requestUrl: '**/api/v1/test-attempts/*/review',
    loaded: page.getByText('New best!'),
  });
  await page.getByRole('button', { name: 'See mistakes' }).click();
  await capture(page, 'skills/review-mistake');
  await page.getByRole('button', { name: 'All answers' }).click();
  await capture(page, 'skills/review-all');

  await openApp(page, user, `/test-attempts/${(await takeTest(user, 'react', 20)).id}/review`);
  await expect(page.getByText('Full marks!')).toBeVisible();
  await capture(page, 'skills/review-full-marks');
});

test('assessment', async ({ page, server }) => {
  const user = await createCandidate(server);
  await answerAssessment(user, 11);
  await captureStates(page, 'skills/assessment', {
    user,
    path: '/assessment',
    requestUrl: ASSESSMENT_URL,
    loaded: page.getByText('12 of 30'),
  });
  await page.getByRole('radio', { name: 'Likely', exact: true }).click();
  await capture(page, 'skills/assessment-answered');

  const finishedUser = await createCandidate(server);
  await finishAssessment(finishedUser);
  await captureStates(page, 'skills/result', {
    user: finishedUser,
    path: '/assessment/result?pointsGained=50',
    requestUrl: ASSESSMENT_URL,
    loaded: page.getByText('What to try next'),
    empty: { user, path: '/assessment/result', visible: page.getByText('Find your work style') },
  });
  await capture(page, 'skills/result-whole', { height: 1400 });
});

test.describe(() => {
  test.use({ isolatesDatabase: true });

  test('leaderboard', async ({ page, server }) => {
    const newUser = await createCandidate(server);
    await openApp(page, newUser, '/rank');
    await expect(page.getByText('First place is open')).toBeVisible();
    await capture(page, 'skills/leaderboard-nobody');

    const names = [
      'Sana Khan',
      'Rohan Iyer',
      'Venkatanarasimharajuvaripeta Subramaniam',
      'Harpreet Singh',
      'प्रिया शर्मा',
      'Ananya Rao',
      'Neha Joshi',
    ];
    const users = await Promise.all(
      names.map((name, index) => createCandidate(server, { name, plan: index % 3 === 1 ? 'pro' : undefined })),
    );
    for (const [index, user] of users.entries()) {
      for (const track of ['java', 'python'] as const) await takeTest(user, track, 19 - index);
    }

    // Ranks are stored once a night, so a month of history comes from the response.
    await page.route('**/api/v1/me/rank*', async (route) => {
      const summary = await (await route.fetch()).json();
      const [today] = summary.history;
      const history = Array.from({ length: today ? 30 : 0 }, (_, index) => ({
        ...today,
        date: new Date(Date.parse(today.date) - (29 - index) * 86_400_000).toISOString().slice(0, 10),
        rank: today.rank + 4 * Math.floor((29 - index) / 3) + ((29 - index) % 3),
      }));
      await route.fulfill({ json: { ...summary, history } });
    });
    await captureStates(page, 'skills/leaderboard', {
      user: users[5],
      path: '/rank',
      requestUrl: '**/api/v1/leaderboard*',
      loaded: page.getByText('Your rank', { exact: true }),
      empty: { user: newUser, visible: page.getByText('Take a test to get ranked') },
    });
    await capture(page, 'skills/leaderboard-whole', { height: 1100 });

    await page.unrouteAll({ behavior: 'wait' });
    await page.getByRole('button', { name: 'Java', exact: true }).click();
    await expect(page.getByText('70 points', { exact: true })).toBeVisible();
    await capture(page, 'skills/leaderboard-first-day');
  });
});
