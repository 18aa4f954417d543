import { joinWithCode } from '../support/account';
import { openApp } from '../support/app';
import { completeProfile, createCandidate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { takeTest } from '../support/mock-tests';
import { createUser } from '../support/users';

test("Acceptance check 7: a referee's profile and first test earn the referrer 100 points", async ({
  page,
  server,
  openSecondPage,
}) => {
  const referrer = await createCandidate(server);
  const referee = await createUser(server);
  const refereePage = await openSecondPage();
  await openApp(refereePage, referee);
  await joinWithCode(refereePage, referrer.referralCode.toLowerCase());
  await expect(refereePage.getByText('What brings you here?')).toBeHidden();
  await completeProfile(referee, { name: 'Sneha Gupta' });
  await openApp(page, referrer, '/referrals');
  await expect(page.getByText('Pending · Needs a test')).toBeVisible();
  await expect(page.getByText('0 points earned', { exact: true })).toBeVisible();

  await takeTest(referee, 'java', 10);

  await expect(page.getByText(/^Qualified · /)).toBeVisible();
  await expect(page.getByText('100 points earned')).toBeVisible();
});
