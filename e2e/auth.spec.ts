import type { Page } from '@playwright/test';
import { blockApi, openApp, waitUntilCached } from './support/app';
import { createCandidate, createJob, createRecruiter } from './support/factories';
import { expect, test } from './support/fixtures';
import { getEmailCode, getEmailLink, waitForEmail } from './support/inbox';
import { followLink, requestLink } from './support/sign-in';
import { createUser, generateEmail } from './support/users';

const getRoleChoice = (page: Page) => page.getByRole('heading', { name: 'What brings you here?' });

test('a link that a mail scanner opened still signs in, but only once', async ({ page, server, openSecondPage }) => {
  const email = generateEmail();
  await openApp(page, null);
  await requestLink(page, email);
  const link = getEmailLink(await waitForEmail(server, email));
  await fetch(link);

  await followLink(page, link);
  await expect(getRoleChoice(page)).toBeVisible();

  const secondPage = await openSecondPage();
  await followLink(secondPage, link);
  await expect(secondPage.getByText('Link expired, request a new one')).toBeVisible();
});

test('a link expires after 15 minutes', async ({ page, server, advanceClock }) => {
  const email = generateEmail();
  await openApp(page, null);
  await requestLink(page, email);
  const link = getEmailLink(await waitForEmail(server, email));
  await advanceClock(16 * 60);

  await followLink(page, link);

  await expect(page.getByText('Link expired, request a new one')).toBeVisible();
});

test('an address typed with capitals and a space signs in to the same account', async ({ page, server }) => {
  const { email } = await createCandidate(server, { name: 'Asha Nair' });
  await openApp(page, null);
  await requestLink(page, `${email.toUpperCase()} `);

  await page.getByLabel('Code from the email').fill(getEmailCode(await waitForEmail(server, email)).toLowerCase());

  await expect(page.getByRole('heading', { name: 'Asha' })).toBeVisible();
});

test('an invite link prefills the referral code after the sign-in restarts the app', async ({ page, server }) => {
  const { referralCode } = await createCandidate(server);
  const email = generateEmail();
  await openApp(page, null, `/invite?code=${referralCode}`);
  await requestLink(page, email);

  await followLink(page, getEmailLink(await waitForEmail(server, email)));

  await expect(page.getByLabel('Referral code')).toHaveValue(referralCode);
});

test('unfinished onboarding resumes at the next launch', async ({ page, server }) => {
  await openApp(page, await createUser(server));
  await page.getByRole('radio', { name: /I’m hiring/ }).click();
  await page.getByRole('button', { name: 'Continue as a recruiter' }).click();
  await page.getByRole('button', { name: 'Yes, continue' }).click();
  await expect(page.getByLabel('Company name')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel('Company name')).toBeVisible();
});

test('a session revoked on the server returns to sign-in', async ({ page, server }) => {
  const candidate = await createCandidate(server);
  await openApp(page, candidate);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await candidate.api.delete('/auth/session');

  await expect(page.getByRole('heading', { name: 'Sign in or join' })).toBeVisible();
});

test('the next user sees none of the previous user’s data when the API is unreachable', async ({ page, server }) => {
  const firstUser = await createCandidate(server, { name: 'Asha Nair' });
  const secondUser = await createCandidate(server, { name: 'Bala Kumar' });
  const job = await createJob(await createRecruiter(server), { title: 'Private Application Role' });
  await firstUser.api.post(`/jobs/${job.id}/applications`, {});
  await openApp(page, firstUser, '/applications');
  await waitUntilCached(page, job.title);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await requestLink(page, secondUser.email);
  await page.getByLabel('Code from the email').fill(getEmailCode(await waitForEmail(server, secondUser.email)));
  await waitUntilCached(page, 'Bala Kumar');
  await blockApi(page);
  await page.goto('/applications');

  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstUser.id);
  await expect(firstUser.api.get('/me')).rejects.toThrow('status 401');
});

test('a test login signs in with one tap', async ({ page }) => {
  await openApp(page, null);
  await page.getByRole('button', { name: 'Test logins' }).click();

  await page.getByRole('button', { name: /Ananya Rao/ }).click();

  await expect(getRoleChoice(page)).toBeVisible();
});
