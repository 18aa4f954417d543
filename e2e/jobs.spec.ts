import type { OwnJobPageDto } from '../apps/mobile/src/api/generated/api.schemas';
import { openApp } from './support/app';
import { applyToJob } from './support/applications';
import { createCandidate, createJob, createRecruiter } from './support/factories';
import { expect, test } from './support/fixtures';
import { chooseJobAction, fillJobForm } from './support/jobs';

test('a recruiter posts a first job with a suggested skill and a typed salary', async ({ page, server }) => {
  const recruiter = await createRecruiter(server);
  await openApp(page, recruiter, '/jobs');
  await expect(page.getByText('Post your first job')).toBeVisible();

  await page.getByRole('button', { name: 'Post a job' }).click();
  await fillJobForm(page, 'Graduate QA Engineer');
  await page.getByRole('button', { name: 'Add Selenium' }).click();
  await page.getByRole('textbox', { name: 'Minimum' }).fill('3,50,000');
  await page.getByRole('textbox', { name: 'Maximum' }).fill('₹4.5 lakh');
  await expect(page.getByText('Candidates see “₹3.5–4.5 LPA”')).toBeVisible();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByText('1 of 2 open jobs on Free')).toBeVisible();
  const { items } = await recruiter.api.get<OwnJobPageDto>('/me/jobs');
  expect(items).toMatchObject([
    { state: 'open', skills: ['Selenium', 'Java'], salaryMin: 350_000, salaryMax: 450_000 },
  ]);
});

test('an unsaved job survives a restart', async ({ page, server }) => {
  await openApp(page, await createRecruiter(server), '/job-editor');
  await page.getByRole('textbox', { name: 'Job title' }).fill('Graduate QA Engineer');

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Job title' })).toHaveValue('Graduate QA Engineer');
});

test('a job is closed with a message to its applicant, then edited and reopened', async ({ page, server }) => {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  const candidate = await createCandidate(server);
  const application = await applyToJob(candidate, job);
  await openApp(page, recruiter, '/jobs');

  await chooseJobAction(page, job.title, 'Close job');
  await page.getByRole('switch', { name: 'Reject the remaining applicants' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('The role is filled.');
  await page.getByRole('button', { name: 'Close and reject 1 applicant' }).click();
  await page.getByRole('tab', { name: 'Closed 1' }).click();
  await chooseJobAction(page, job.title, 'Edit job');
  await page.getByRole('textbox', { name: 'Job title' }).fill('Java Trainee');
  await page.getByRole('button', { name: 'Save and reopen' }).click();

  await expect(page.getByRole('tab', { name: 'Open 1', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Java Trainee/ })).toBeVisible();
  expect(await candidate.api.get(`/applications/${application.id}`)).toMatchObject({
    history: [{ status: 'applied' }, { status: 'rejected', message: 'The role is filled.' }],
  });
});

test('a new applicant appears on Recruiter Home live', async ({ page, server }) => {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  const candidate = await createCandidate(server);
  await openApp(page, recruiter, '/jobs');
  await expect(page.getByText('New applicants show up here')).toBeVisible();

  await applyToJob(candidate, job);

  await expect(page.getByText('1 new', { exact: true })).toBeVisible();
});

test('publishing without a skill brings the skills error into view', async ({ page, server }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, await createRecruiter(server), '/job-editor');
  await fillJobForm(page, 'Graduate QA Engineer');
  await page.getByRole('textbox', { name: 'Add a skill' }).clear();
  await page.getByRole('textbox', { name: 'Job title' }).focus();

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('Add at least one skill.')).toBeInViewport();
});
