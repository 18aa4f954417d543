import { joinWithCode } from '../support/account';
import { openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

test("Acceptance check 8: entering one's own referral code is rejected with a message", async ({ page, server }) => {
  const user = await createUser(server);
  await openApp(page, user);

  await joinWithCode(page, user.referralCode);

  await expect(page.getByRole('alert')).toContainText('use your own referral code');
  await expect(page.getByLabel('Referral code')).toHaveValue(user.referralCode);
});
