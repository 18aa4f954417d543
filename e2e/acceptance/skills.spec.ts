import { openApp } from '../support/app';
import { createCandidate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseOptions, pressStartTest, readAnswerKey, takeTest } from '../support/mock-tests';

const TEST_DURATION_SECONDS = 30 * 60;

test('Acceptance check 5: a Python test submits itself after 30 minutes, and unanswered questions score 0', async ({
  page,
  server,
  advanceClock,
}) => {
  await page.clock.install();
  await openApp(page, await createCandidate(server), '/learn');
  await page.getByRole('button', { name: /^Python test/ }).click();
  const answerKey = await readAnswerKey(await pressStartTest(page));
  await chooseOptions(page, answerKey.slice(0, 3));

  await advanceClock(TEST_DURATION_SECONDS);
  await page.clock.fastForward(TEST_DURATION_SECONDS * 1000);

  await expect(page.getByRole('heading', { name: 'Python test review' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 15 of 100' }).last()).toBeVisible();
  await expect(page.getByText('3 of 20 correct in 30 min')).toBeVisible();
  await expect(page.getByText('Time ran out')).toBeVisible();
});

test('Acceptance check 6: a second Java test in a day is blocked for a Free candidate, with an upgrade prompt', async ({
  page,
  server,
}) => {
  const candidate = await createCandidate(server);
  await takeTest(candidate, 'java', 12);
  await openApp(page, candidate, '/learn');

  await page.getByRole('button', { name: 'Java test, best score 60' }).click();

  await expect(page.getByText('No more Java attempts today')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start test' })).toBeHidden();
  await expect(candidate.api.post('/test-attempts', { track: 'java' })).rejects.toThrow('plan_limit_reached');
  await page.getByRole('button', { name: 'Upgrade for more attempts' }).click();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
});

test('Acceptance check 10: finishing the assessment shows five trait scores and adds 50 rank points', async ({
  page,
  server,
}) => {
  const candidate = await createCandidate(server);
  await takeTest(candidate, 'react', 8);
  await openApp(page, candidate, '/rank');
  await expect(page.getByText('40 points', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Learn' }).click();
  await page.getByRole('button', { name: 'Start the assessment' }).click();

  for (let itemNumber = 1; itemNumber <= 30; itemNumber++) {
    await expect(page.getByText(`${itemNumber} of 30`, { exact: true })).toBeVisible();
    await page
      .getByRole('radio')
      .nth(itemNumber % 5)
      .click();
    await page.getByRole('button', { name: itemNumber < 30 ? 'Next' : 'See my result', exact: true }).click();
  }

  await expect(
    page.getByRole('img', { name: /^Trait scores out of 100:( [A-Za-z ]+ (100|\d\d?),?){5}$/ }),
  ).toBeVisible();
  await expect(page.getByText('+50 points')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Rank' }).click();
  await expect(page.getByText('90 points', { exact: true })).toBeVisible();
});
