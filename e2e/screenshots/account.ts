import { enablePush, setBillingMode } from '../support/account';
import { openApp } from '../support/app';
import { applyToJob, changeStatus } from '../support/applications';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { takeTest } from '../support/mock-tests';
import { capture, captureStates } from '../support/screenshots';

const LONG_COMPANY_NAME = 'Sri Venkateshwara Precision Engineering and Software Services';

test('plans', async ({ page, server }) => {
  const user = await createCandidate(server);
  await takeTest(user, 'java', 10);
  await captureStates(page, 'account/plans', {
    user,
    path: '/plans',
    requestUrl: '**/api/v1/plans',
    loaded: page.getByText('Climb faster'),
  });

  await setBillingMode(page, 'activation-code');
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await page.getByLabel('Activation code', { exact: true }).fill('ABCD-EFGH-JKMN');
  await page.getByRole('button', { name: 'Activate' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'account/plans-code');

  await openApp(page, user, '/plans');
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await expect(page.getByText(/^You’re on Premium/)).toBeVisible();
  await capture(page, 'account/plans-premium', { height: 1100 });

  const recruiter = await createRecruiter(server);
  await createJob(recruiter);
  await createJob(recruiter);
  await openApp(page, recruiter, '/plans?limit=openJobs');
  await expect(page.getByText('Your usage')).toBeVisible();
  await capture(page, 'account/plans-limit');

  await openApp(page, await createRecruiter(server, { plan: 'pro' }), '/plans');
  await expect(page.getByText(/^You’re on Pro/)).toBeVisible();
  await capture(page, 'account/plans-recruiter-pro');
});

test('inbox', async ({ page, server }) => {
  const user = await createCandidate(server, { searchable: true });
  const recruiter = await createRecruiter(server, { plan: 'pro' });
  const otherRecruiter = await createRecruiter(server, { name: LONG_COMPANY_NAME });
  const deletedJob = await createJob(otherRecruiter, {
    title: 'Graduate Trainee Engineer, Embedded Systems and Quality Assurance',
  });
  await applyToJob(user, deletedJob);
  await otherRecruiter.api.delete(`/jobs/${deletedJob.id}`);
  await takeTest(await createCandidate(server, { referralCode: user.referralCode }), 'java', 10);
  const application = await applyToJob(user, await createJob(recruiter));
  await recruiter.api.get(`/applications/${application.id}/applicant`);
  await user.api.post('/notifications/read');
  const invitationJob = await createJob(recruiter, { title: 'Data Analyst Intern' });
  await recruiter.api.post(`/jobs/${invitationJob.id}/invitations`, { candidateId: user.id });
  await changeStatus(recruiter, application, { status: 'shortlisted' });

  await captureStates(page, 'account/inbox', {
    user,
    path: '/inbox',
    requestUrl: /api\/v1\/notifications(\?|$)/,
    loaded: page.getByText('Job removed'),
    empty: { user: await createRecruiter(server), visible: page.getByText('Nothing new yet') },
  });

  await enablePush(page);
  await changeStatus(recruiter, application, { status: 'offered' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'account/inbox-push');
});

test('settings', async ({ page, server }) => {
  const user = await createCandidate(server, { plan: 'premium' });
  await captureStates(page, 'account/settings', {
    user,
    path: '/settings',
    requestUrl: '**/api/v1/me/push-settings',
    loaded: page.getByText('Referral rewards'),
  });
  await capture(page, 'account/settings-whole', { height: 1300 });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await capture(page, 'account/delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await capture(page, 'account/delete-confirmation');

  for (const name of ['Paylekha', LONG_COMPANY_NAME]) {
    const recruiter = await createRecruiter(server, { name });
    await user.api.put(`/me/hidden-companies/${(await recruiter.api.get<{ id: string }>('/me/company')).id}`);
  }
  await captureStates(page, 'account/hidden-companies', {
    user,
    path: '/settings/hidden-companies',
    requestUrl: /api\/v1\/me\/hidden-companies/,
    loaded: page.getByRole('button', { name: 'Unhide Paylekha' }),
    empty: { user: await createCandidate(server), visible: page.getByText('No hidden companies') },
  });
});

test('a recruiter’s inbox and settings', async ({ page, server }) => {
  const user = await createRecruiter(server, { name: LONG_COMPANY_NAME });
  const job = await createJob(user);
  await applyToJob(await createCandidate(server), await createJob(user, { title: 'डेटा विश्लेषक (Data Analyst)' }));
  for (let index = 0; index < 3; index++) await applyToJob(await createCandidate(server), job);
  await openApp(page, user, '/inbox');
  await page.evaluate(() => localStorage.setItem('dev:push-permission', 'blocked'));
  await page.reload();
  await expect(page.getByText('3 new applicants')).toBeVisible();
  await capture(page, 'account/recruiter-inbox');

  await page.goto('/settings');
  await expect(page.getByText('New applicants')).toBeVisible();
  await capture(page, 'account/recruiter-settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture(page, 'account/sign-out-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await capture(page, 'account/recruiter-delete');
});
