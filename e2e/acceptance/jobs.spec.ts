import { enablePush } from '../support/account';
import { openApp } from '../support/app';
import { applyToJob } from '../support/applications';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseJobAction, fillJobForm } from '../support/jobs';

test('Acceptance check 2: a Free recruiter’s third job opens Plans and stays a draft', async ({ page, server }) => {
  const recruiter = await createRecruiter(server);
  await createJob(recruiter);
  await createJob(recruiter, { title: 'Data Analyst' });
  await openApp(page, recruiter, '/jobs');
  await expect(page.getByText('2 of 2 open jobs on Free')).toBeVisible();

  await page.getByRole('button', { name: 'Post a job' }).click();
  await fillJobForm(page, 'Graduate QA Engineer');
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByText('Saved as a draft.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Open 2' })).toBeVisible();
  await page.getByRole('tab', { name: 'Draft 1' }).click();
  await expect(page.getByRole('button', { name: 'Publish Graduate QA Engineer' })).toBeVisible();
});

test('Acceptance check 11: deleting a job rejects and notifies its applicants', async ({
  page,
  server,
  openSecondPage,
}) => {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  const candidate = await createCandidate(server);
  await applyToJob(candidate, job);
  const candidatePage = await openSecondPage();
  await openApp(candidatePage, candidate, '/inbox');
  await enablePush(candidatePage);
  await openApp(page, recruiter, '/jobs');

  await chooseJobAction(page, job.title, 'Delete job');
  await expect(page.getByRole('alertdialog')).toContainText('1 applicant will be rejected and notified.');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete job' }).click();

  await expect(candidatePage.getByRole('alert')).toHaveText('Job removed');
  await expect(page.getByText('Post your first job')).toBeVisible();
  await candidatePage.getByRole('button', { name: /Job removed/ }).click();
  await expect(candidatePage.getByText('Rejected').first()).toBeVisible();
  expect(await candidate.api.get('/applications')).toMatchObject({ items: [{ status: 'rejected' }] });
});
