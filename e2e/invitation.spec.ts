import { addDays, format } from 'date-fns';
import { openApp } from './support/app';
import { createCandidate, createJob, createRecruiter } from './support/factories';
import { expect, test } from './support/fixtures';

test.use({ isolatesDatabase: true });

test('a candidate follows an invitation through to an interview with its details', async ({
  page,
  server,
  openSecondPage,
}) => {
  const recruiter = await createRecruiter(server, { plan: 'pro' });
  await createJob(recruiter);
  const candidate = await createCandidate(server, { name: 'Ananya Rao', searchable: true });
  const interviewDay = addDays(new Date(), 5);
  const recruiterPage = await openSecondPage();
  await openApp(page, candidate, '/inbox');
  await openApp(recruiterPage, recruiter, '/search');

  await recruiterPage.getByRole('button', { name: 'Invite Ananya Rao to apply' }).click();
  await recruiterPage.getByRole('button', { name: 'Send invitation' }).click();

  await page.getByRole('button', { name: /invited to apply/ }).click();
  await page.getByRole('button', { name: 'Apply', exact: true }).click();
  await page.getByRole('button', { name: 'Send application' }).click();

  await recruiterPage.getByRole('tab', { name: 'Jobs' }).click();
  await recruiterPage.getByRole('button', { name: /^Junior Backend Engineer · 1 applicant/ }).click();
  await recruiterPage.getByRole('button', { name: /^Ananya Rao, New/ }).click();
  await recruiterPage.getByRole('button', { name: 'Move to Shortlisted' }).click();
  await recruiterPage.getByRole('tab', { name: 'Interview' }).click();
  await recruiterPage.getByRole('button', { name: /^Date:/ }).click();
  await recruiterPage.getByLabel('Choose a date').fill(format(interviewDay, 'yyyy-MM-dd'));
  await recruiterPage.getByRole('textbox', { name: 'Meeting link' }).fill('meet.example.com/ananya');
  await recruiterPage.getByRole('button', { name: 'Send invitation' }).click();

  await page.getByRole('button', { name: 'Track application' }).click();
  await expect(page.getByText(`${format(interviewDay, 'EEEE')}, 11:00 am IST`)).toBeVisible();
  await expect(page.getByText('meet.example.com/ananya', { exact: true })).toBeVisible();
});
