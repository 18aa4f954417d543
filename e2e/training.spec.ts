import { openApp } from './support/app';
import { createCandidate } from './support/factories';
import { expect, test } from './support/fixtures';
import { getLabEditor, getLabFrame, getRankPoints, replaceCode, runChecks } from './support/training';

const LAB_PATH = '/training/python/weeks/1';

test('a Free candidate starts a path, finishes its first lab and meets the upgrade prompt', async ({
  page,
  server,
}) => {
  const candidate = await createCandidate(server);
  const markAsDone = page.getByRole('button', { name: 'Mark as done' });
  await openApp(page, candidate, '/training');
  await page.getByRole('button', { name: /Python Developer/ }).click();
  await page.getByRole('button', { name: 'Start this path' }).click();
  await expect(page.getByRole('button', { name: 'Drop this path' })).toBeVisible();
  await page.getByRole('button', { name: 'Open lab' }).click();
  await expect(getLabFrame(page).getByText('Stand-in runner')).toBeVisible();

  await runChecks(page);
  await expect(markAsDone).toBeDisabled();
  await replaceCode(page, 'answer = 42');
  await runChecks(page);
  await markAsDone.click();

  await expect(page.getByText('+10 points')).toBeVisible();
  expect(await getRankPoints(candidate)).toBe(10);
  await page.getByRole('button', { name: 'Unlock week 2' }).click();
  await expect(page).toHaveURL(/\/plans/);
});

test('a draft survives a restart until it is reset', async ({ page, server }) => {
  await openApp(page, await createCandidate(server), LAB_PATH);
  await replaceCode(page, 'total = a + b  # ₹ & 100%');
  await page.waitForFunction(() => Object.values(localStorage).join().includes('100%'));

  await page.reload();
  await expect(getLabEditor(page)).toHaveText('total = a + b  # ₹ & 100%');

  await getLabFrame(page).getByRole('button', { name: 'Reset', exact: true }).click();
  await getLabFrame(page).getByRole('button', { name: 'Reset code' }).click();
  await expect(getLabEditor(page)).toContainText('def get_daily_cost');
});

test('symbol keys and curly quotes type plain code at the cursor', async ({ page, server }) => {
  await openApp(page, await createCandidate(server), LAB_PATH);
  const getKey = (name: string) => getLabFrame(page).getByRole('toolbar').getByRole('button', { name, exact: true });

  await replaceCode(page, 'print');
  await getKey('(').click();
  await page.keyboard.type('“hi”');
  await getKey(')').click();

  await expect(getLabEditor(page)).toHaveText('print("hi")');
});

test('a lab whose token has expired reloads with the code', async ({ page, server, advanceClock }) => {
  await openApp(page, await createCandidate(server), LAB_PATH);
  await replaceCode(page, 'answer = 42');
  await advanceClock(3 * 3600);
  await runChecks(page);

  await Promise.all([
    page.waitForResponse('**/api/lab'),
    getLabFrame(page).getByRole('button', { name: 'Reload lab' }).click(),
  ]);
  await runChecks(page);

  await expect(page.getByRole('button', { name: 'Mark as done' })).toBeEnabled();
});
