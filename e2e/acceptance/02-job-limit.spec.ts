import { openApp } from '../support/app';
import { createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { fillJobForm } from '../support/jobs';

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
