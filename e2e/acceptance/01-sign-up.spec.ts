import { openApp } from '../support/app';
import { createJob, createRecruiter } from '../support/factories';
import { chooseFile, RESUME_PATH } from '../support/files';
import { expect, test } from '../support/fixtures';
import { signInByEmail } from '../support/sign-in';
import { generateEmail } from '../support/users';

test.use({ isolatesDatabase: true });

test('Acceptance check 1: a new email signs in, completes a candidate profile and sees matches', async ({
  page,
  server,
}) => {
  await createJob(await createRecruiter(server), { title: 'Graduate Java Developer' });

  await openApp(page, null);
  await signInByEmail(page, server, generateEmail());
  await page.getByRole('button', { name: 'Continue as a candidate' }).click();
  await page.getByRole('button', { name: 'Yes, continue' }).click();

  await chooseFile(page, 'Upload résumé', RESUME_PATH);
  await expect(page.getByLabel('Full name')).toHaveValue('Ananya Rao');
  await page.getByRole('button', { name: String(new Date().getFullYear()) }).click();
  await page.getByRole('textbox', { name: 'City' }).fill('bangal');
  await page.getByRole('button', { name: 'Choose Bengaluru' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Remove Spring Boot' })).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Short bio' }).fill('I built a canteen ordering app.');
  await page.getByRole('button', { name: 'See my matches' }).click();

  await expect(page.getByRole('heading', { name: 'Best matches' })).toBeVisible();
  await expect(page.getByText('Graduate Java Developer')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByLabel('Complete: 100%')).toBeVisible();
});
