import { createApiClient } from '../support/api-client';
import { openApp } from '../support/app';
import { createCandidate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { getEmailLink, waitForEmail } from '../support/inbox';
import { capture } from '../support/screenshots';
import { getLabEditor, getLabFrame, runChecks } from '../support/training';
import { createUser, generateEmail } from '../support/users';

test('sign-in email and page', async ({ page, server }) => {
  const address = generateEmail();
  await createApiClient(server.origin).post('/auth/link', { email: address });
  const email = await waitForEmail(server, address);
  await page.setContent(email.html);
  await capture(page, 'web/sign-in-email');

  await page.goto(getEmailLink(email));
  await capture(page, 'web/sign-in');
});

test('invite and legal pages', async ({ page }) => {
  await page.goto('/api/v1/invite/ANYA7K2Q');
  await capture(page, 'web/invite');
  for (const name of ['terms', 'privacy']) {
    await page.goto(`/api/v1/${name}`);
    await capture(page, `web/${name}`, { height: 2800 });
  }
});

test('deletion pages and email', async ({ page, server }) => {
  const user = await createUser(server);
  await page.goto('/api/v1/delete-account');
  await capture(page, 'web/delete-account');

  await page.getByLabel('The email you sign in with').fill(user.email);
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await capture(page, 'web/delete-account-sent');

  const email = await waitForEmail(server, user.email);
  await page.setContent(email.html);
  await capture(page, 'web/delete-account-email');

  await page.goto(getEmailLink(email));
  await capture(page, 'web/delete-account-confirmation');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await capture(page, 'web/delete-account-done');

  await page.goto(getEmailLink(email));
  await capture(page, 'web/delete-account-expired');
});

test('lab page', async ({ page, server }) => {
  await openApp(page, await createCandidate(server), '/training/python/weeks/1');
  const lab = getLabFrame(page);
  await expect(getLabEditor(page)).toBeVisible();
  await capture(page, 'lab-page/lesson', { height: 2000 });

  await lab.getByText('Lesson', { exact: true }).click();
  await lab.getByRole('button', { name: 'Show hint 1' }).click();
  await runChecks(page);
  await capture(page, 'lab-page/checks-and-hint', { height: 1500 });

  await page.route('**/api/runs', (route) => route.abort());
  await lab.getByRole('button', { name: 'Run checks' }).click();
  await expect(lab.getByRole('alert')).toBeVisible();
  await capture(page, 'lab-page/run-failed');

  await lab.getByRole('button', { name: 'Reset', exact: true }).click();
  await capture(page, 'lab-page/reset');
});
