import { openApp } from '../support/app';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { takeTest } from '../support/mock-tests';
import { capture, captureStates } from '../support/screenshots';

test.use({ isolatesDatabase: true });

test('Candidate Search', async ({ page, server }) => {
  const user = await createRecruiter(server, { plan: 'pro' });
  await createJob(user, { title: 'Graduate QA Engineer', location: 'Pune' });
  await createJob(user);
  await openApp(page, user, '/search');
  await expect(page.getByText('No candidates yet')).toBeVisible();
  await capture(page, 'candidate-search/no-candidates');

  const leader = await createCandidate(server, {
    searchable: true,
    plan: 'pro',
    name: 'Rohan Iyer',
    city: 'Chennai',
    skills: ['Java, Spring Boot, SQL, Git'],
  });
  await takeTest(leader, 'java', 19);
  await takeTest(leader, 'python', 14);
  await takeTest(await createCandidate(server, { searchable: true }), 'java', 17);
  await createCandidate(server, {
    searchable: true,
    name: 'प्रिया वेंकटनरसिम्हराजुवारिपेटा Lakshminarayanan',
    college: 'Sri Venkateswara Institute of Engineering, Management and Applied Sciences',
    skills: [
      'Statistical process control and measurement system analysis',
      'Docker, Excel, SAP, CNC, Python, SQL, Tally, Hindi',
    ],
  });

  await captureStates(page, 'candidate-search/results', {
    user,
    path: '/search',
    requestUrl: /\/api\/v1\/candidates/,
    loaded: page.getByText('Rohan Iyer'),
  });
  await page.getByRole('button', { name: 'Match to a job' }).click();
  await capture(page, 'candidate-search/job-picker');
  await page.getByRole('radio', { name: 'Junior Backend Engineer' }).click();
  await page.getByRole('button', { name: 'Invite Rohan Iyer to apply' }).click();
  await expect(page.getByText('50 of 50 invitations left today')).toBeVisible();
  await capture(page, 'candidate-search/invite');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('Already invited')).toBeVisible();
  await capture(page, 'candidate-search/matched', { height: 1150 });

  await page.getByRole('button', { name: 'Rank', exact: true }).click();
  await capture(page, 'candidate-search/rank');
  await page.getByRole('radio', { name: 'Top 100', exact: true }).click();

  await page.getByRole('button', { name: 'City' }).click();
  await page.getByRole('textbox', { name: 'City' }).fill('Ko');
  await expect(page.getByRole('button', { name: 'Choose Kochi' })).toBeVisible();
  await capture(page, 'candidate-search/city');
  await page.getByRole('button', { name: 'Show results' }).click();
  await page.getByRole('searchbox').fill('jav');
  await page.getByRole('button', { name: 'Choose Java', exact: true }).click();
  await expect(page.getByText('Nobody fits all of that')).toBeVisible();
  await capture(page, 'candidate-search/results-empty');

  await page.route('**/me/invitation-quota', (route) =>
    route.fulfill({ json: { used: 50, limit: 50, remaining: 0, resetsAt: null } }),
  );
  await openApp(page, user, '/search');
  await page.getByRole('button', { name: 'Invite Rohan Iyer to another job' }).click();
  await expect(page.getByText(/sent today’s 50/)).toBeVisible();
  await capture(page, 'candidate-search/invite-limit');

  await openApp(page, await createRecruiter(server, { plan: 'pro' }), '/search');
  await page.getByRole('button', { name: 'Invite Rohan Iyer to apply' }).click();
  await expect(page.getByText('No open jobs')).toBeVisible();
  await capture(page, 'candidate-search/invite-no-jobs');

  await openApp(page, await createRecruiter(server), '/search');
  await expect(page.getByText('Included in Pro')).toBeVisible();
  await capture(page, 'candidate-search/plan-limit');
});
