import type { NotificationPageDto } from '../apps/mobile/src/api/generated/api.schemas';
import { launchFromPush, setBillingMode } from './support/account';
import { openApp } from './support/app';
import { applyToJob, changeStatus } from './support/applications';
import { createCandidate, createDraftJob, createJob, createRecruiter } from './support/factories';
import { expect, test } from './support/fixtures';
import { getEmailLink, waitForEmail } from './support/inbox';

test('a recruiter who buys a plan at the job limit returns to the draft and publishes it', async ({ page, server }) => {
  const recruiter = await createRecruiter(server);
  await createJob(recruiter);
  await createJob(recruiter);
  const draft = await createDraftJob(recruiter, { title: 'Graduate QA Engineer' });
  await openApp(page, recruiter, `/job-editor/${draft.id}`);
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('You’ve reached your open job limit')).toBeVisible();

  await page.getByRole('button', { name: 'Get Premium' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect.poll(() => recruiter.api.get(`/me/jobs/${draft.id}`)).toMatchObject({ state: 'open' });
});

test('a failed purchase shows an error and keeps the Free plan', async ({ page, server }) => {
  const candidate = await createCandidate(server);
  await openApp(page, candidate, '/plans');
  await setBillingMode(page, 'fail');

  await page.getByRole('button', { name: 'Get Premium' }).click();

  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  expect(await candidate.api.get('/me')).toMatchObject({ plan: 'free' });
});

test('the first application turns pushes on, and a push opens its application', async ({ page, server }) => {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  await openApp(page, await createCandidate(server), `/jobs/${job.id}/apply`);
  const [applyResponse] = await Promise.all([
    page.waitForResponse(`**/jobs/${job.id}/applications`),
    page.waitForResponse('**/api/v1/devices'),
    page.getByRole('button', { name: 'Send application' }).click(),
  ]);

  await changeStatus(recruiter, await applyResponse.json(), { status: 'shortlisted' });
  await page.getByRole('button', { name: 'View', exact: true }).click();

  await expect(page.getByText('Timeline', { exact: true })).toBeVisible();
});

test("a push tapped while the app is closed opens the job's applicants and is marked read", async ({
  page,
  server,
}) => {
  const recruiter = await createRecruiter(server);
  await applyToJob(await createCandidate(server, { name: 'Sneha Gupta' }), await createJob(recruiter));
  const { items } = await recruiter.api.get<NotificationPageDto>('/notifications');
  await openApp(page, recruiter);
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();

  await launchFromPush(page, items[0]);

  await expect(page.getByText('Sneha Gupta')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('deleting the account in Settings returns to sign-in', async ({ page, server }) => {
  const candidate = await createCandidate(server);
  await openApp(page, candidate, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Sign in or join')).toBeVisible();
  await expect(candidate.api.get('/me')).rejects.toThrow('status 401');
});

test('deleting the account on the web signs the open app out', async ({ page, server, openSecondPage }) => {
  const candidate = await createCandidate(server);
  await openApp(page, candidate, '/settings');
  const browserPage = await openSecondPage();

  await browserPage.goto('/api/v1/delete-account');
  await browserPage.getByLabel('The email you sign in with').fill(candidate.email);
  await browserPage.getByRole('button', { name: 'Email me a link' }).click();
  await browserPage.goto(getEmailLink(await waitForEmail(server, candidate.email)));
  await browserPage.getByRole('button', { name: 'Delete my account' }).click();

  await expect(browserPage.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByText('Sign in or join')).toBeVisible();
});
