import { enablePush } from '../support/account';
import { openApp } from '../support/app';
import { applyToJob } from '../support/applications';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseJobAction } from '../support/jobs';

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
