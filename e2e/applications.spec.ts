import { readFile } from 'node:fs/promises';
import { addDays, format } from 'date-fns';
import type { ApplicantPageDto } from '../apps/mobile/src/api/generated/api.schemas';
import { openApp } from './support/app';
import { applyToJob, changeStatus, insertApplicants } from './support/applications';
import { createCandidate, createJob, createRecruiter } from './support/factories';
import { expect, test } from './support/fixtures';
import type { Server } from './support/server';

async function createPosting(server: Server) {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  return { recruiter, job, applicantsPath: `/jobs/${job.id}/applicants` };
}

async function createApplication(server: Server) {
  const posting = await createPosting(server);
  const candidate = await createCandidate(server);
  const application = await applyToJob(candidate, posting.job);
  return { ...posting, candidate, application, applicantPath: `${posting.applicantsPath}/${application.id}` };
}

test('a recruiter shortlists the best 20 of 500 and rejects the rest in nine taps', async ({ page, server }) => {
  const { recruiter, job, applicantsPath } = await createPosting(server);
  await insertApplicants(server, job, 500);
  const listIds = async (query: string) =>
    (await recruiter.api.get<ApplicantPageDto>(`/jobs/${job.id}/applications?${query}`)).items.map(({ id }) => id);
  const bestIds = await listIds('limit=20');
  const tap = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await openApp(page, recruiter, applicantsPath);

  await tap('Select applicants');
  await tap(/^Top 20/);
  await tap('Shortlist');
  await tap('Shortlist and notify 20');
  await expect(page.getByRole('button', { name: 'Shortlisted 20' })).toBeVisible();
  await tap('Select applicants');
  await tap(/^All 480 waiting for a reply/);
  await tap('Reject');
  await tap('Role filled');
  await tap('Reject and notify 480');

  await expect(page.getByRole('button', { name: 'Rejected 480' })).toBeVisible();
  expect(await listIds('status=shortlisted&limit=100')).toEqual(bestIds);
});

test('Next follows the list’s order while viewed applicants leave the New filter', async ({ page, server }) => {
  const { recruiter, job, applicantsPath } = await createPosting(server);
  await insertApplicants(server, job, 3);
  await openApp(page, recruiter, applicantsPath);
  await page.getByRole('button', { name: 'New 3' }).click();

  await page.getByRole('button', { name: /^Applicant 2,/ }).click();
  await expect(page.getByRole('heading', { name: 'Applicant 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Next applicant' }).click();
  await expect(page.getByRole('heading', { name: 'Applicant 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'New 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Viewed 2' })).toBeVisible();
});

test('opening a job’s applicants clears their notification from the bell', async ({ page, server }) => {
  const { recruiter, job } = await createApplication(server);
  await openApp(page, recruiter, '/jobs');
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();

  await page.getByRole('button', { name: `${job.title} · 1 applicant` }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('the candidate sees an interview and its rescheduling', async ({ page, server, openSecondPage }) => {
  const { recruiter, candidate, application, applicantPath } = await createApplication(server);
  const day = addDays(new Date(), 5);
  const candidatePage = await openSecondPage();
  await openApp(candidatePage, candidate, `/applications/${application.id}`);
  await openApp(page, recruiter, applicantPath);

  await page.getByRole('button', { name: 'Move to Shortlisted' }).click();
  await page.getByRole('tab', { name: 'Interview' }).click();
  await page.getByRole('button', { name: /^Date:/ }).click();
  await page.getByLabel('Choose a date').fill(format(day, 'yyyy-MM-dd'));
  await page.getByRole('textbox', { name: 'Meeting link' }).fill('meet.example.com/ananya');
  await page.getByRole('textbox', { name: 'Message' }).fill('Bring your library project.');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(candidatePage.getByText(`${format(day, 'EEEE')}, 11:00 am IST`)).toBeVisible();
  await expect(candidatePage.getByText('Bring your library project.')).toBeVisible();

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('button', { name: /^Time:/ }).click();
  await page.getByLabel('Choose a time').fill('15:30');
  await page.getByRole('button', { name: 'Send new details' }).click();

  await expect(candidatePage.getByText(`${format(day, 'EEEE')}, 3:30 pm IST`)).toBeVisible();
  await expect(candidatePage.getByText('meet.example.com/ananya', { exact: true })).toBeVisible();
});

test('shortlisting after a withdrawal refreshes the stale screen', async ({ page, server }) => {
  const { recruiter, candidate, application, applicantPath } = await createApplication(server);
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await openApp(page, recruiter, applicantPath);
  await page.getByRole('button', { name: 'Move to Shortlisted' }).click();
  await changeStatus(candidate, application, { status: 'withdrawn' });

  await page.getByRole('button', { name: 'Shortlist and notify' }).click();

  await expect(page.getByText('Their email and résumé are no longer shared with you.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Move to Shortlisted' })).toBeHidden();
});

test('a recruiter exports the applicants and opens a résumé', async ({ page, server }) => {
  const { recruiter, candidate, applicantsPath } = await createApplication(server);
  const downloadFile = async (name: string) => {
    const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name }).click()]);
    return readFile(await download.path(), 'utf8');
  };
  await openApp(page, recruiter, applicantsPath);

  expect(await downloadFile('Export CSV')).toContain(`"Ananya Rao","${candidate.email}"`);
  await page.getByRole('button', { name: /^Ananya Rao,/ }).click();
  expect(await downloadFile('Open résumé')).toMatch(/^%PDF/);
});

test('a cover note survives a restart', async ({ page, server }) => {
  const { job } = await createPosting(server);
  await openApp(page, await createCandidate(server), `/jobs/${job.id}/apply`);
  await page.getByRole('textbox', { name: 'Cover note' }).fill('I built a ledger.');

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Cover note' })).toHaveValue('I built a ledger.');
});
