import { openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture } from '../support/screenshots';
import { createUser } from '../support/users';

test.use({ includesDemo: true });

test('Profile with scores, and Company with applicants', async ({ page, server }) => {
  await openApp(page, await createUser(server, { email: 'rohan.iyer@example.com' }), '/profile');
  await expect(page.getByText('Self-reported')).toBeVisible();
  await capture(page, 'profiles/profile-scores', { height: 1300 });

  await openApp(page, await createUser(server, { email: 'hiring@paylekha.example' }), '/company');
  await expect(page.getByText(/Replies to/)).toBeVisible();
  await capture(page, 'company/company-verified');
});
