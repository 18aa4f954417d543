import { openApp, setOffline } from '../support/app';
import { applyToJob, exhaustFreeApplications } from '../support/applications';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { capture, captureStates } from '../support/screenshots';
import { createUser } from '../support/users';

test.use({ includesDemo: true });

const DEMO_CANDIDATE = { email: 'ananya.rao@example.com' };

test('Home', async ({ page, server }) => {
  await captureStates(page, 'discovery/home', {
    user: await createUser(server, DEMO_CANDIDATE),
    path: '/home',
    requestUrl: /\/matches/,
    loaded: page.getByText(/^\d+ jobs$/),
    empty: {
      user: await createCandidate(server, { name: 'प्रिया', skills: [] }),
      visible: page.getByText('Add skills to see matches'),
    },
  });

  await page.getByRole('button', { name: 'Filters' }).click();
  await capture(page, 'discovery/filters');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'Job type' }).click();
  await capture(page, 'discovery/job-type');
  await page.getByRole('radio', { name: 'Any type' }).click();
  await page.getByRole('button', { name: 'City' }).click();
  await capture(page, 'discovery/city');
  await page.getByRole('button', { name: 'Pune', exact: true }).click();
  await page.getByRole('searchbox').fill('astronaut');
  await expect(page.getByText('No jobs found')).toBeVisible();
  await capture(page, 'discovery/no-results');
});

test('Job Detail, the company page and Saved jobs', async ({ page, server }) => {
  const user = await createUser(server, DEMO_CANDIDATE);
  const { items } = await user.api.get('/matches?query=paylekha+backend');
  const { id, company } = items[0].job;

  await captureStates(page, 'discovery/job', {
    user,
    path: `/jobs/${id}`,
    requestUrl: `**/api/v1/jobs/${id}`,
    loaded: page.getByText('About the role'),
  });
  await capture(page, 'discovery/job-whole', { height: 1300 });
  await page.getByRole('button', { name: 'Report job' }).click();
  await page.getByRole('radio', { name: 'They asked for money' }).click();
  await capture(page, 'discovery/report');

  await captureStates(page, 'discovery/company', {
    user,
    path: `/companies/${company.id}`,
    requestUrl: `**/api/v1/companies/${company.id}`,
    loaded: page.getByRole('button', { name: 'Hide its jobs' }),
  });

  await user.api.put(`/me/saved-jobs/${id}`);
  await captureStates(page, 'discovery/saved', {
    user,
    path: '/saved-jobs',
    requestUrl: /\/me\/saved-jobs/,
    loaded: page.getByRole('button', { name: /Junior Backend Engineer/ }),
    empty: { user: await createCandidate(server), visible: page.getByText('Nothing saved yet') },
  });
});

test('The longest job, opened offline and online', async ({ page, server }) => {
  const skills = ['Pottery', ...Array.from({ length: 14 }, (_, index) => `Glazing technique number ${index + 1}`)];
  const job = await createJob(
    await createRecruiter(server, { name: 'श्री वेंकटेश्वर International Ceramics and Tiles Private Limited' }),
    {
      title: 'Graduate Trainee for Ceramic Glazing, Kiln Operations and Quality Assurance (Night Shift, 2027 Batch)',
      location: 'Thiruvananthapuram, Visakhapatnam, Bhubaneswar',
      skills,
    },
  );
  await openApp(page, await createCandidate(server, { skills, degree: 'Diploma in Ceramics' }));
  await expect(page.getByText(job.title)).toBeVisible();
  await capture(page, 'discovery/home-longest');

  await setOffline(page, true);
  await page.getByText(job.title).click();
  await capture(page, 'discovery/job-offline-summary');
  await setOffline(page, false);
  await expect(page.getByText('About the role')).toBeVisible();
  await capture(page, 'discovery/job-longest');
  await capture(page, 'discovery/job-longest-whole', { height: 1500 });

  await page.getByRole('button', { name: /See the company/ }).click();
  await expect(page.getByText('1 job', { exact: true })).toBeVisible();
  await capture(page, 'discovery/company-longest');
});

test('A job that the candidate cannot apply for', async ({ page, server }) => {
  const recruiter = await createRecruiter(server, { name: 'Vayunet' });
  const job = await createJob(recruiter, { title: 'Cloud Support Associate' });
  const [applicant, limitedCandidate] = [await createCandidate(server), await createCandidate(server)];
  const path = `/jobs/${job.id}`;

  await applyToJob(applicant, job);
  await applicant.api.put(`/me/saved-jobs/${job.id}`);
  await openApp(page, applicant, path);
  await expect(page.getByRole('button', { name: 'View application' })).toBeVisible();
  await capture(page, 'discovery/job-applied');

  await exhaustFreeApplications(server, limitedCandidate);
  await openApp(page, limitedCandidate, path);
  await expect(page.getByText(/^No free applications left/)).toBeVisible();
  await capture(page, 'discovery/job-plan-limit');

  await recruiter.api.put(`/jobs/${job.id}/state`, { state: 'closed' });
  await page.reload();
  await expect(page.getByText('This job has closed')).toBeVisible();
  await capture(page, 'discovery/job-closed');

  await page.getByRole('button', { name: /See the company/ }).click();
  await expect(page.getByText('No open jobs')).toBeVisible();
  await capture(page, 'discovery/company-empty');

  await openApp(page, applicant, '/saved-jobs');
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
  await capture(page, 'discovery/saved-closed');

  await recruiter.api.delete(`/jobs/${job.id}`);
  await openApp(page, limitedCandidate, path);
  await expect(page.getByText('Not available')).toBeVisible();
  await capture(page, 'discovery/job-deleted');
});

test('Home without jobs, and a screen that is not cached', async ({ page, server }) => {
  await page.route(/\/matches/, (route) => route.fulfill({ json: { items: [], nextCursor: null, totalCount: 0 } }));
  await openApp(page, await createCandidate(server, { name: 'Venkatanarasimharajuvaripeta Subramaniam' }));
  await expect(page.getByText('No open jobs right now')).toBeVisible();
  await capture(page, 'discovery/home-no-jobs');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Saved' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await capture(page, 'discovery/saved-offline-uncached');
});
