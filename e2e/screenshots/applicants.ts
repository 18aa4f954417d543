import { openApp } from '../support/app';
import { applyToJob, changeStatus, insertApplicants } from '../support/applications';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { finishAssessment, takeTest } from '../support/mock-tests';
import { capture, captureStates } from '../support/screenshots';
import type { Server } from '../support/server';

const ALL_SKILLS = ['Java', 'SQL', 'Docker'];
const OTHER_SKILLS = [
  'Statistical process control and measurement system analysis',
  'AutoCAD, SolidWorks, Six Sigma, Lean Manufacturing, Excel, SAP, CNC, MATLAB, PLC, Welding, Python, Git, Linux, React, Tally, Hindi',
];

async function createPosting(server: Server) {
  const recruiter = await createRecruiter(server);
  const job = await createJob(recruiter);
  async function addApplicant(profile: Parameters<typeof createCandidate>[1]) {
    const candidate = await createCandidate(server, profile);
    const application = await applyToJob(
      candidate,
      job,
      'I built a library system in Java that my college still uses.',
    );
    return { candidate, application, path: `/jobs/${job.id}/applicants/${application.id}` };
  }

  const ananya = await addApplicant({
    degree: 'B.Tech',
    city: 'Mysuru',
    skills: ['Java', 'SQL', 'Git', 'React'],
    bio: 'I like making slow things fast.',
  });
  await takeTest(ananya.candidate, 'java', 17);
  await takeTest(ananya.candidate, 'python', 16);
  await takeTest(ananya.candidate, 'datascience', 11);
  await finishAssessment(ananya.candidate);
  const rohan = await addApplicant({
    name: 'Rohan Iyer',
    degree: 'B.E.',
    city: 'Chennai',
    skills: ALL_SKILLS,
    plan: 'pro',
  });
  await takeTest(rohan.candidate, 'java', 20);
  await changeStatus(recruiter, rohan.application, { status: 'shortlisted' });
  const longName = await addApplicant({
    name: 'Venkatanarasimharajuvaripeta Subrahmanyam Chandrasekhar',
    degree: 'Master of Computer Applications',
    city: 'Thiruvananthapuram',
    college: 'Sri Venkateswara Institute of Engineering, Management and Applied Sciences',
    skills: [...ALL_SKILLS, ...OTHER_SKILLS],
    plan: 'pro',
  });
  await takeTest(longName.candidate, 'datascience', 15);
  const withdrawn = await addApplicant({ name: 'प्रिया शर्मा', degree: 'BCA', city: 'Jaipur', skills: ALL_SKILLS });
  await changeStatus(withdrawn.candidate, withdrawn.application, { status: 'withdrawn' });
  const deleted = await addApplicant({});
  await deleted.candidate.api.delete('/me');
  return { recruiter, job, ananya, longName, withdrawn, deleted };
}

test('Applicants', async ({ page, server }) => {
  const { recruiter, job } = await createPosting(server);
  const emptyJob = await createJob(recruiter);
  const tap = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

  await captureStates(page, 'applicants/list', {
    user: recruiter,
    path: `/jobs/${job.id}/applicants`,
    requestUrl: /\/api\/v1\/jobs\/.*\/applications/,
    loaded: page.getByText('Rohan Iyer'),
    empty: { user: recruiter, path: `/jobs/${emptyJob.id}/applicants`, visible: page.getByText('No applicants yet') },
  });
  await page.getByRole('checkbox', { name: 'Select Rohan Iyer' }).click();
  await page.getByRole('checkbox', { name: 'Select Ananya Rao' }).click();
  await capture(page, 'applicants/list-selected');
  await tap('Shortlist');
  await capture(page, 'applicants/bulk-shortlist');
  await tap('Close');

  await tap('Sort and filter');
  await tap('Docker');
  await tap('70+');
  await capture(page, 'applicants/filter-sheet');
  await tap('Show results');
  await expect(page.getByRole('button', { name: 'All 2' })).toBeVisible();
  await capture(page, 'applicants/list-filtered');
  await tap('Sort and filter');
  await tap('Newest');
  await page.getByRole('textbox', { name: 'City' }).fill('Shimla');
  await tap('Show results');
  await expect(page.getByText('No applicants here')).toBeVisible();
  await capture(page, 'applicants/list-no-results');

  await insertApplicants(server, job, 495);
  await openApp(page, recruiter, `/jobs/${job.id}/applicants`);
  await tap('Select applicants');
  await capture(page, 'applicants/select-sheet');
  await tap(/waiting for a reply/);
  await capture(page, 'applicants/list-all-selected');
  await tap('Reject');
  await capture(page, 'applicants/bulk-reject');

  await recruiter.api.delete(`/jobs/${emptyJob.id}`);
  await openApp(page, recruiter, `/jobs/${emptyJob.id}/applicants`);
  await expect(page.getByText('Not available')).toBeVisible();
  await capture(page, 'applicants/list-job-deleted');
});

test('Applicant Detail', async ({ page, server }) => {
  const { recruiter, job, ananya, longName, withdrawn, deleted } = await createPosting(server);
  const timeline = page.getByRole('heading', { name: 'Timeline' });

  await captureStates(page, 'applicants/detail', {
    user: recruiter,
    path: ananya.path,
    requestUrl: '**/api/v1/applications/*/applicant',
    loaded: timeline,
  });
  await openApp(page, recruiter, `/jobs/${job.id}/applicants`);
  await page.getByRole('button', { name: /^Ananya Rao,/ }).click();
  await page.getByRole('textbox', { name: 'Private note' }).fill('Ask about the library project.');
  await capture(page, 'applicants/detail-whole', { height: 1900 });

  await page.getByRole('button', { name: 'Move to Shortlisted' }).click();
  await page.getByRole('tab', { name: 'Interview' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await capture(page, 'applicants/interview-sheet');
  await page.getByRole('textbox', { name: 'Meeting link' }).fill('meet.paylekha.example/ananya');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('button', { name: 'Reschedule' })).toBeVisible();
  await capture(page, 'applicants/detail-interview');

  await openApp(page, recruiter, longName.path);
  await expect(timeline).toBeVisible();
  await capture(page, 'applicants/detail-long-name');
  await openApp(page, recruiter, `/jobs/${job.id}/applicants`);
  await page.getByRole('button', { name: /^Venkata/ }).click();
  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByRole('button', { name: 'Reject and notify' }).click();
  await expect(page.getByRole('button', { name: 'Review next' })).toBeVisible();
  await capture(page, 'applicants/detail-rejected', { height: 1500 });

  for (const [name, { path }] of Object.entries({ withdrawn, deleted })) {
    await openApp(page, recruiter, path);
    await expect(timeline).toBeVisible();
    await capture(page, `applicants/detail-${name}`);
  }
});
