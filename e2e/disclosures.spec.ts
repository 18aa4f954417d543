// What each screen has to tell the user before they act.
import { openApp, setOffline } from './support/app';
import { applyToJob } from './support/applications';
import { createCandidate, createJob, createRecruiter } from './support/factories';
import { expect, test } from './support/fixtures';
import { finishAssessment, takeTest } from './support/mock-tests';

test('Home shows the rank badge and shortcuts to Tests, Training and Referrals', async ({ page, server }) => {
  const candidate = await createCandidate(server);
  await takeTest(candidate, 'java', 12);

  await openApp(page, candidate);

  await expect(page.getByRole('button', { name: /^Rank #\d/ })).toBeVisible();
  for (const name of ['Tests', 'Training', 'Referrals'])
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
});

test('Job Detail shows how many free applications remain', async ({ page, server }) => {
  const recruiter = await createRecruiter(server);
  const candidate = await createCandidate(server);
  await applyToJob(candidate, await createJob(recruiter));
  const job = await createJob(recruiter);

  await openApp(page, candidate, `/jobs/${job.id}`);

  await expect(page.getByText(/9 of 10 free applications/)).toBeVisible();
});

test('Job Detail shows a description offline that it loaded before', async ({ page, server }) => {
  const description = 'Reconcile the daily settlements of three banks, and explain each difference.';
  const job = await createJob(await createRecruiter(server), { title: 'Settlement Analyst', description });
  await openApp(page, await createCandidate(server));
  await page.getByRole('searchbox').fill(job.title);
  await expect(page.getByText('1 job', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: job.title }).click();
  await expect(page.getByText(description)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(description)).toBeHidden();

  await setOffline(page, true);
  await page.getByRole('button', { name: job.title }).click();

  await expect(page.getByText(description)).toBeVisible();
});

test('a test’s intro says that closing the app submits it', async ({ page, server }) => {
  await openApp(page, await createCandidate(server), '/tests/java');

  await expect(page.getByText(/If you close the app, your saved answers are submitted/)).toBeVisible();
});

test('Applicant Detail labels the traits as self-reported, and marks a Pro candidate', async ({ page, server }) => {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  const candidate = await createCandidate(server, { plan: 'pro' });
  await finishAssessment(candidate);
  await applyToJob(candidate, job);
  await openApp(page, recruiter, `/jobs/${job.id}/applicants`);

  await page.getByRole('button', { name: /^Ananya Rao,.*\bPro\b/ }).click();

  await expect(page.getByText('Self-reported')).toBeVisible();
});

test('a rejection asks for confirmation, and says that it is final', async ({ page, server }) => {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  const candidate = await createCandidate(server);
  const application = await applyToJob(candidate, job);
  await openApp(page, recruiter, `/jobs/${job.id}/applicants`);
  await page.getByRole('button', { name: /^Ananya Rao,/ }).click();

  await page.getByRole('button', { name: 'Reject', exact: true }).click();

  await expect(page.getByText(/A rejection is final/)).toBeVisible();
  expect(await candidate.api.get(`/applications/${application.id}`)).toMatchObject({ status: 'viewed' });
});
