import { addDays, set } from 'date-fns';
import type { CreateJobDto } from '../../apps/mobile/src/api/generated/api.schemas';
import { openApp } from '../support/app';
import { applyToJob, changeStatus, exhaustFreeApplications } from '../support/applications';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { capture, captureStates } from '../support/screenshots';
import type { Server } from '../support/server';

const INTERVIEW_START = set(addDays(new Date(), 3), { hours: 5, minutes: 30, seconds: 0 }).toISOString();
const LONG_COMPANY_NAME = 'श्री गणेश टेक्नोलॉजीज़ प्राइवेट लिमिटेड';
const LONG_TITLE = 'Graduate Engineer Trainee, Payments Infrastructure and Site Reliability (Rotational Programme)';

async function createPosting(server: Server, companyName: string, fields: Partial<CreateJobDto>) {
  const recruiter = await createRecruiter(server, { name: companyName });
  return { recruiter, job: await createJob(recruiter, fields) };
}

test('My Applications and Application Detail', async ({ page, server }) => {
  const candidate = await createCandidate(server);
  async function createApplication(companyName: string, title: string, changes: Parameters<typeof changeStatus>[2][]) {
    const { recruiter, job } = await createPosting(server, companyName, { title });
    const application = await applyToJob(
      candidate,
      job,
      'I built a library system in Java that my college still uses.',
    );
    for (const change of changes)
      await changeStatus(change.status === 'withdrawn' ? candidate : recruiter, application, change);
    return { recruiter, job, path: `/applications/${application.id}` };
  }
  const deleted = await createApplication('Nilgiri Stack', 'Graduate React Developer', []);
  await deleted.recruiter.api.delete(`/jobs/${deleted.job.id}`);
  const withdrawn = await createApplication('Meghdhara', 'Data Analyst Intern', [{ status: 'withdrawn' }]);
  const rejected = await createApplication('Ankurbyte', 'Python Developer Intern', [
    { status: 'rejected', message: 'Thank you for applying. We have filled this role.' },
  ]);
  const inPerson = await createApplication(LONG_COMPANY_NAME, LONG_TITLE, [
    {
      status: 'interview',
      message: 'कृपया अपना पहचान पत्र साथ लाएँ।',
      interview: { startsAt: INTERVIEW_START, meetingUrl: 'meet.example.com/a' },
    },
    {
      status: 'interview',
      interview: {
        startsAt: INTERVIEW_START,
        location: 'Fourth floor, Sahyadri Towers, Senapati Bapat Road, Pune 411016',
      },
    },
  ]);
  const closed = await createApplication('Vayunet', 'Cloud Support Associate', [{ status: 'viewed' }]);
  await closed.recruiter.api.put(`/jobs/${closed.job.id}/state`, { state: 'closed' });
  const offered = await createApplication('Kesarloop', 'Associate QA Engineer', [
    { status: 'offered', message: 'We would love to have you. The offer letter is on its way by email.' },
  ]);
  const interview = await createApplication('Tarangi Labs', 'Java Developer Trainee', [
    { status: 'viewed' },
    { status: 'shortlisted' },
    {
      status: 'interview',
      message:
        'Hi Ananya, we liked your library project. Come ready to walk us through it, followed by one short coding question.',
      interview: { startsAt: INTERVIEW_START, meetingUrl: 'meet.tarangi.example/ananya' },
    },
  ]);

  await captureStates(page, 'applications/list', {
    user: candidate,
    path: '/applications',
    requestUrl: /\/api\/v1\/applications(\?|$)/,
    loaded: page.getByText('Java Developer Trainee'),
    empty: { user: await createCandidate(server), visible: page.getByText('No applications yet') },
  });
  await capture(page, 'applications/list-whole', { height: 1500 });

  const timeline = page.getByRole('heading', { name: 'Timeline' });
  await captureStates(page, 'applications/detail', {
    user: candidate,
    path: interview.path,
    requestUrl: '**/api/v1/applications/*',
    loaded: timeline,
  });
  await page.getByRole('button', { name: 'Withdraw application' }).click();
  await capture(page, 'applications/detail-withdraw');
  for (const [name, { path }] of Object.entries({
    'in-person': inPerson,
    offered,
    rejected,
    closed,
    withdrawn,
    deleted,
  })) {
    await openApp(page, candidate, path);
    await expect(timeline).toBeVisible();
    await capture(page, `applications/detail-${name}`);
  }
});

test('Apply', async ({ page, server }) => {
  const { recruiter, job } = await createPosting(server, 'Paylekha', {});
  const path = `/jobs/${job.id}/apply`;
  const candidate = await createCandidate(server);

  await captureStates(page, 'applications/apply', {
    user: candidate,
    path,
    requestUrl: '**/api/v1/jobs/*',
    loaded: page.getByText('What they receive'),
  });
  await page.getByRole('textbox', { name: 'Cover note' }).fill('I built a ledger. '.repeat(60));
  await page.getByRole('button', { name: 'Send application' }).click();
  await capture(page, 'applications/apply-too-long');
  await page.getByRole('textbox', { name: 'Cover note' }).fill('I built a ledger.');
  await page.getByRole('button', { name: 'Send application' }).click();
  await expect(page.getByText('Application sent')).toBeVisible();
  await capture(page, 'applications/apply-sent');

  const limitedCandidate = await createCandidate(server);
  await exhaustFreeApplications(server, limitedCandidate);
  await openApp(page, limitedCandidate, path);
  await expect(page.getByRole('button', { name: 'Upgrade to apply' })).toBeVisible();
  await capture(page, 'applications/apply-plan-limit');

  const longest = await createPosting(server, LONG_COMPANY_NAME, { title: LONG_TITLE });
  await openApp(page, candidate, `/jobs/${longest.job.id}/apply`);
  await expect(page.getByText('What they receive')).toBeVisible();
  await capture(page, 'applications/apply-longest');

  const incompleteCandidate = await createCandidate(server, { college: '', city: '' });
  await openApp(page, incompleteCandidate, path);
  await expect(page.getByText('Finish your profile to apply')).toBeVisible();
  await capture(page, 'applications/apply-incomplete');

  await recruiter.api.put(`/jobs/${job.id}/state`, { state: 'closed' });
  await page.reload();
  await expect(page.getByText('This job has closed')).toBeVisible();
  await capture(page, 'applications/apply-closed');
});
