import type { TestOverviewDto } from '../apps/mobile/src/api/generated/api.schemas';
import { openApp, setOffline } from './support/app';
import { createCandidate } from './support/factories';
import { expect, test } from './support/fixtures';
import { chooseOptions, pressStartTest, readAnswerKey } from './support/mock-tests';

test('a cold start sends the answers saved on the device and submits the open attempt', async ({ page, server }) => {
  const candidate = await createCandidate(server);
  await openApp(page, candidate, '/tests/java');
  const answerKey = await readAnswerKey(await pressStartTest(page));
  await page.route('**/answers', (route) => route.abort());
  await chooseOptions(page, answerKey.slice(0, 4));

  await page.goto('/learn');

  await expect(page.getByText('Your Java test was submitted. You scored 20.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Java test, best score 20' })).toBeVisible();
  const { items } = await candidate.api.get<TestOverviewDto>('/tests');
  expect(items.find(({ track }) => track === 'java')).toMatchObject({ openAttemptId: null, attemptCount: 1 });
});

test('answers chosen offline count after reconnecting', async ({ page, server }) => {
  await openApp(page, await createCandidate(server), '/tests/devops');
  const answerKey = await readAnswerKey(await pressStartTest(page));
  await setOffline(page, true);
  await chooseOptions(page, answerKey.slice(0, 2));
  await expect(page.getByText(/Reconnect by \d+:\d\d [ap]m/)).toBeVisible();

  await Promise.all([page.waitForResponse('**/answers'), setOffline(page, false)]);
  await page.getByRole('button', { name: 'All questions' }).click();
  await page.getByRole('button', { name: 'Submit test' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('18 unanswered questions');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByText(/^2 of 20 correct/)).toBeVisible();
});

test('the review names answers that came too late', async ({ page, server, advanceClock }) => {
  await openApp(page, await createCandidate(server), '/tests/react');
  const answerKey = await readAnswerKey(await pressStartTest(page));
  await Promise.all([page.waitForResponse('**/answers'), chooseOptions(page, answerKey.slice(0, 1))]);
  await setOffline(page, true);
  await chooseOptions(page, answerKey.slice(1, 3));

  await advanceClock(32 * 60);
  await setOffline(page, false);

  await expect(page.getByText('Not counted: questions 2, 3.')).toBeVisible();
  await expect(page.getByText(/^1 of 20 correct/)).toBeVisible();
});
