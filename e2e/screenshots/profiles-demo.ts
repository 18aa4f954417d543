import { openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture } from '../support/screenshots';
import { createUser } from '../support/users';

test.use({ includesDemo: true });

test('Profile with scores', async ({ page, server }) => {
  await openApp(page, await createUser(server, { email: 'rohan.iyer@example.com' }), '/profile');
  await expect(page.getByText('Self-reported')).toBeVisible();
  await capture(page, 'profiles/profile-scores', { height: 1300 });
});
