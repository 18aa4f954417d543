import { openApp } from '../support/app';
import { createCandidate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseOptions, pressStartTest, readAnswerKey } from '../support/mock-tests';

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
