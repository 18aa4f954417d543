import { openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture } from '../support/screenshots';
import { createUser } from '../support/users';

test.use({ includesDemo: true });

test('a recruiter with a hiring history', async ({ page, server }) => {
  const user = await createUser(server, { email: 'hiring@paylekha.example' });
  await openApp(page, user, '/company');
  await expect(page.getByText(/Replies to/)).toBeVisible();
  await capture(page, 'company/company-verified');

  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('button', { name: /^Junior Backend Engineer ·/ }).click();
  await page.getByRole('button', { name: /^Viewed/ }).click();
  await expect(page.getByText('New', { exact: true })).toHaveCount(1);
  const checkboxes = page.getByRole('checkbox');
  await checkboxes.nth(0).click();
  await checkboxes.nth(1).click();
  await capture(page, 'applicants/list-demo');
});
