import type { ApplicationStatus } from '../../apps/mobile/src/api/generated/api.schemas';
import { openApp } from '../support/app';
import { insertApplicants } from '../support/applications';
import { executeSql } from '../support/database';
import { createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseJobAction, fillJobForm } from '../support/jobs';
import { capture, captureStates } from '../support/screenshots';
import type { TestUser } from '../support/users';

const LONG_JOB = {
  title:
    'Graduate Engineer Trainee, Production Planning and Quality Assurance (Rotational Shifts) – इंजीनियर प्रशिक्षु 2027 Batch',
  location: 'Kolar, Davangere, Bengaluru (Chandapura +1), Hubballi, Mangaluru, Belagavi, Kalaburagi, Mysuru',
  skills: [
    'Statistical process control and measurement system analysis',
    'AutoCAD, SolidWorks, Six Sigma, Lean Manufacturing, Excel, SAP, CNC, MATLAB, PLC, Welding, Python, SQL, Tally, Hindi',
  ],
};

async function moveApplicants(recruiter: TestUser, jobId: string, counts: Partial<Record<ApplicationStatus, number>>) {
  for (const [status, count] of Object.entries(counts)) {
    const { items } = await recruiter.api.get<{ items: { id: string }[] }>(
      `/jobs/${jobId}/applications?status=applied&limit=${count}`,
    );
    const interview =
      status === 'interview' ? { startsAt: new Date(Date.now() + 86_400_000), location: 'Office' } : undefined;
    for (const { id } of items) await recruiter.api.put(`/applications/${id}/status`, { status, interview });
  }
}

test('Recruiter Home', async ({ page, server, advanceClock }) => {
  const user = await createRecruiter(server, { plan: 'premium' });
  const closedJob = await createJob(user, { title: 'Accounts Assistant' });
  await insertApplicants(server, closedJob, 4);
  await user.api.put(`/jobs/${closedJob.id}/state`, { state: 'closed' });
  await createJob(user, LONG_JOB);
  const internship = await createJob(user, {
    title: 'Data Science Intern',
    type: 'internship',
    remote: true,
    salaryMin: '15k',
    salaryMax: null,
  });
  await insertApplicants(server, internship, 19);
  await moveApplicants(user, internship.id, { viewed: 9, shortlisted: 6, interview: 2, offered: 2 });
  const job = await createJob(user);
  await insertApplicants(server, job, 48);
  await moveApplicants(user, job.id, { viewed: 21, shortlisted: 9, interview: 5, offered: 1 });
  await user.api.post('/jobs', { ...LONG_JOB, description: job.description, type: 'contract', salaryMin: '3.5 LPA' });

  await captureStates(page, 'recruiter-jobs/home', {
    user,
    path: '/jobs',
    requestUrl: /\/api\/v1\/me\/jobs/,
    loaded: page.getByText('12 new'),
    empty: { user: await createRecruiter(server), visible: page.getByText('Post your first job') },
  });
  await page.getByRole('button', { name: `Options for ${job.title}` }).click();
  await capture(page, 'recruiter-jobs/menu');
  await page.getByRole('button', { name: 'Close job' }).click();
  await page.getByRole('switch').click();
  await capture(page, 'recruiter-jobs/close');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await chooseJobAction(page, job.title, 'Delete job');
  await capture(page, 'recruiter-jobs/delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('tab', { name: 'Draft' }).click();
  await expect(page.getByText('From ₹3.5 LPA')).toBeVisible();
  await capture(page, 'recruiter-jobs/home-drafts');

  await advanceClock(15 * 86_400);
  await openApp(page, user, '/jobs');
  await expect(page.getByText(/have waited 14 days/)).toBeVisible();
  await capture(page, 'recruiter-jobs/home-waiting', { height: 1000 });
  await page.getByRole('tab', { name: 'Closed' }).click();
  await expect(page.getByText(closedJob.title)).toBeVisible();
  await capture(page, 'recruiter-jobs/home-closed');
});

test('Recruiter Home with only closed jobs', async ({ page, server }) => {
  const user = await createRecruiter(server, { name: 'श्री गणेश Precision Engineering and Agricultural Technologies' });
  const filledJob = await createJob(user);
  await insertApplicants(server, filledJob, 6);
  await moveApplicants(user, filledJob.id, { rejected: 6 });
  const removedJob = await createJob(user, { title: 'Data Entry Operator' });
  for (const { id } of [filledJob, removedJob]) await user.api.put(`/jobs/${id}/state`, { state: 'closed' });
  await executeSql(server, 'UPDATE jobs SET takedown_reason = $2 WHERE id = $1', [
    removedJob.id,
    'It asks candidates to pay a registration fee.',
  ]);

  await openApp(page, user, '/jobs');
  await expect(page.getByText('No open jobs')).toBeVisible();
  await capture(page, 'recruiter-jobs/home-no-open-jobs');
  await page.getByRole('tab', { name: 'Closed' }).click();
  await expect(page.getByText('Taken down by Firstrung')).toBeVisible();
  await capture(page, 'recruiter-jobs/home-taken-down');
});

test('Job Editor', async ({ page, server }) => {
  const user = await createRecruiter(server);
  await openApp(page, user, '/job-editor');
  await expect(page.getByRole('heading', { name: 'Post a job' })).toBeVisible();
  await capture(page, 'recruiter-jobs/editor-new');
  await page.getByRole('button', { name: 'Publish' }).click();
  await capture(page, 'recruiter-jobs/editor-invalid', { height: 1200 });

  await fillJobForm(page, 'Graduate QA Engineer');
  await page.getByRole('textbox', { name: 'Minimum' }).fill('4.5');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('alert').getByText('Did you mean 4.5 LPA?')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add Selenium' })).toBeVisible();
  await capture(page, 'recruiter-jobs/editor-salary', { height: 1300 });
  await page.reload();
  await expect(page.getByText('We kept what you typed')).toBeVisible();
  await capture(page, 'recruiter-jobs/editor-restored');

  const job = await createJob(user, LONG_JOB);
  await captureStates(page, 'recruiter-jobs/editor', {
    user,
    path: `/job-editor/${job.id}`,
    requestUrl: /\/api\/v1\/me\/jobs\/\w/,
    loaded: page.getByText('15 of 15'),
  });
  await capture(page, 'recruiter-jobs/editor-longest', { height: 1500 });

  await createJob(user);
  await openApp(page, user, '/job-editor');
  await fillJobForm(page, 'Data Analyst');
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByText('Saved as a draft.')).toBeVisible();
  await capture(page, 'recruiter-jobs/editor-plan-limit');
});
