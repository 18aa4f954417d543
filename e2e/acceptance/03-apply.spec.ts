import { openApp } from '../support/app';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';

test('Acceptance check 3: an application shows as applied, and the recruiter sees it in Applicants', async ({
  page,
  server,
  openSecondPage,
}) => {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  const candidate = await createCandidate(server, { name: 'Ananya Rao' });
  const recruiterPage = await openSecondPage();
  await openApp(recruiterPage, recruiter, `/jobs/${job.id}/applicants`);
  await expect(recruiterPage.getByText('No applicants yet')).toBeVisible();

  await openApp(page, candidate, `/jobs/${job.id}`);
  await page.getByRole('button', { name: 'Apply', exact: true }).click();
  await page.getByRole('textbox', { name: 'Cover note' }).fill('I built a ledger service in Java.');
  await page.getByRole('button', { name: 'Send application' }).click();
  await page.getByRole('button', { name: 'See more jobs' }).click();
  await page.getByRole('tab', { name: 'Applications' }).click();

  await expect(page.getByRole('img', { name: 'Status: Applied' })).toBeVisible();
  await recruiterPage.getByRole('button', { name: /^Ananya Rao, New/ }).click();
  await expect(recruiterPage.getByText('I built a ledger service in Java.')).toBeVisible();
});
