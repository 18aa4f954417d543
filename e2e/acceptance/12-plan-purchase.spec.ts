import { openApp } from '../support/app';
import { createCandidate } from '../support/factories';
import { expect, test } from '../support/fixtures';

test('Acceptance check 12: Premium bought in the sandbox shows after a restart and after a restore', async ({
  page,
  server,
}) => {
  const currentPlan = page.getByText(/^You’re on Premium until/);
  await openApp(page, await createCandidate(server), '/plans');

  await page.getByRole('button', { name: 'Get Premium' }).click();
  await expect(currentPlan).toBeVisible();
  const purchasedText = await currentPlan.innerText();

  await page.goto('/settings');
  await page.getByRole('button', { name: /Premium plan/ }).click();
  await expect(currentPlan).toHaveText(purchasedText);

  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByRole('alert')).toHaveText('Premium is active');
  await expect(currentPlan).toHaveText(purchasedText);
});
