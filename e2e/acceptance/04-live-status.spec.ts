import { enablePush } from '../support/account';
import { openApp } from '../support/app';
import { applyToJob } from '../support/applications';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';

test('Acceptance check 4: a shortlisting reaches the open My Applications screen live, and a push arrives', async ({
  page,
  server,
  openSecondPage,
}) => {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  const candidate = await createCandidate(server);
  const application = await applyToJob(candidate, job);
  await openApp(page, candidate, '/applications');
  await enablePush(page);
  await expect(page.getByRole('img', { name: 'Status: Applied' })).toBeVisible();
  const recruiterPage = await openSecondPage();
  await openApp(recruiterPage, recruiter, `/jobs/${job.id}/applicants/${application.id}`);
  await expect(page.getByRole('img', { name: 'Status: Viewed' })).toBeVisible();
  // With the list request left unanswered, only the socket can deliver the next status.
  await page.route(/\/api\/v1\/applications(\?|$)/, () => undefined);

  await recruiterPage.getByRole('button', { name: 'Move to Shortlisted' }).click();
  await recruiterPage.getByRole('button', { name: 'Shortlist and notify' }).click();

  await expect(page.getByRole('img', { name: 'Status: Shortlisted' })).toBeVisible();
  await expect(page.getByText('Paylekha shortlisted you for Junior Backend Engineer.')).toBeVisible();
});
