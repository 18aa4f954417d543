import { openApp } from '../support/app';
import { createCandidate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { takeTest } from '../support/mock-tests';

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
