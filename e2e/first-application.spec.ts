import type { Page } from '@playwright/test';
import { openApp } from './support/app';
import { chooseFile, RESUME_PATH } from './support/files';
import { expect, test } from './support/fixtures';
import { fillJobForm } from './support/jobs';
import { signInByEmail } from './support/sign-in';
import { generateEmail } from './support/users';

test.use({ isolatesDatabase: true });

const JOB_TITLE = 'Graduate Java Developer';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('two new emails sign up, and the candidate’s first application is shortlisted live', async ({
  page,
  server,
  openSecondPage,
}) => {
  const recruiterPage = await openSecondPage();

  await test.step('the recruiter signs up and posts a job', async () => {
    await openApp(recruiterPage, null);
    await signInByEmail(recruiterPage, server, generateEmail());
    await recruiterPage.getByRole('radio', { name: 'I’m hiring' }).click();
    await pressButton(recruiterPage, 'Continue as a recruiter');
    await pressButton(recruiterPage, 'Yes, continue');
    await recruiterPage.getByLabel('Company name').fill('Paylekha');
    await pressButton(recruiterPage, /^11–50/);
    await pressButton(recruiterPage, 'Start hiring');
    await pressButton(recruiterPage, 'Post a job');
    await fillJobForm(recruiterPage, JOB_TITLE);
    await pressButton(recruiterPage, 'Publish');
    await expect(recruiterPage.getByText('1 of 2 open jobs on Free')).toBeVisible();
  });

  await test.step('the candidate signs up and completes a profile', async () => {
    await openApp(page, null);
    await signInByEmail(page, server, generateEmail());
    await pressButton(page, 'Continue as a candidate');
    await pressButton(page, 'Yes, continue');
    await chooseFile(page, 'Upload résumé', RESUME_PATH);
    await expect(page.getByLabel('Full name')).toHaveValue('Ananya Rao');
    await pressButton(page, String(new Date().getFullYear()));
    await page.getByRole('textbox', { name: 'City' }).fill('Pune');
    await pressButton(page, 'Continue');
    await expect(page.getByText('Step 2 of 3')).toBeVisible();
    await pressButton(page, 'Continue');
    await pressButton(page, 'See my matches');
  });

  await test.step('the candidate applies', async () => {
    await page.getByRole('button', { name: JOB_TITLE }).click();
    await pressButton(page, 'Apply');
    await pressButton(page, 'Send application');
    await pressButton(page, 'See more jobs');
    await page.getByRole('tab', { name: 'Applications' }).click();
    await expect(page.getByRole('img', { name: 'Status: Applied' })).toBeVisible();
  });

  await test.step('the recruiter shortlists the applicant', async () => {
    await recruiterPage.getByRole('button', { name: `${JOB_TITLE} · 1 applicant` }).click();
    await pressButton(recruiterPage, /^Ananya Rao, New/);
    await expect(page.getByRole('img', { name: 'Status: Viewed' })).toBeVisible();
    // With the list request left unanswered, only the socket can deliver the next status.
    await page.route(/\/api\/v1\/applications(\?|$)/, () => undefined);
    await pressButton(recruiterPage, 'Move to Shortlisted');
    await pressButton(recruiterPage, 'Shortlist and notify');
  });

  await expect(page.getByRole('img', { name: 'Status: Shortlisted' })).toBeVisible();
});
