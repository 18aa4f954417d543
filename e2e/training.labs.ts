import { openApp } from './support/app';
import { createCandidate } from './support/factories';
import { expect, test } from './support/fixtures';
import { getLabFrame, getRankPoints, readLabFile, replaceCode, runChecks } from './support/training';

test.use({ usesLabSandbox: true });

test('a candidate fails a lab in the sandbox, fixes it and earns rank points', async ({ page, server }) => {
  const candidate = await createCandidate(server);
  const lab = getLabFrame(page);
  const solution = readLabFile('java', 1, 'solution.txt');
  const markAsDone = page.getByRole('button', { name: 'Mark as done' });
  await openApp(page, candidate, '/training/java');
  await page.getByRole('button', { name: 'Open lab' }).click();

  await replaceCode(page, solution.replace(';', ''));
  await runChecks(page);
  await expect(lab.getByRole('alert')).toContainText("error: ';' expected");

  await replaceCode(page, solution.replace('30', '31'));
  await runChecks(page);
  await expect(lab.getByText('Expected 30, got 31')).toBeVisible();
  await expect(markAsDone).toBeDisabled();

  await replaceCode(page, solution);
  await runChecks(page);
  await expect(lab.getByRole('status')).toHaveText('4 of 4 passing');
  expect(await getRankPoints(candidate)).toBe(0);

  await markAsDone.click();
  await expect(page.getByText('+10 points')).toBeVisible();
  expect(await getRankPoints(candidate)).toBe(10);
});
