import { readFile } from 'node:fs/promises';
import { openApp } from './support/app';
import { createCandidate } from './support/factories';
import { chooseFile, LOGO_PATH, RESUME_PATH } from './support/files';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('setup resumes at the same step, with what was typed, after a restart', async ({ page, server }) => {
  await openApp(page, await createUser(server, { role: 'candidate' }));
  await page.getByLabel('Full name').fill('प्रिया');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Add a skill').fill('ReactJS, react.js; Node JS');
  await expect(page.getByRole('button', { name: 'Remove Node.js' })).toBeVisible();

  await page.reload();

  await expect(page.getByText('2 of 20')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByLabel('Full name')).toHaveValue('प्रिया');
});

test('a candidate who skips skills is asked for them on Home, and adds them', async ({ page, server }) => {
  const candidate = await createUser(server, { role: 'candidate' });
  await openApp(page, candidate);
  await page.getByLabel('Full name').fill('Asha');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'See my matches' }).click();

  await page.getByRole('button', { name: 'Add skills' }).click();
  await page.getByLabel('Add a skill').fill('tally');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('heading', { name: 'Asha' })).toBeVisible();
  await expect(page.getByText('Add skills to see matches')).toBeHidden();
  expect(await candidate.api.get('/me/profile')).toMatchObject({ skills: ['Tally'] });
});

test('a replaced résumé opens under its own name', async ({ page, server }) => {
  const name = 'प्रिया résumé.pdf';
  await openApp(page, await createCandidate(server), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await chooseFile(page, 'Replace résumé', { name, mimeType: 'application/pdf', buffer: await readFile(RESUME_PATH) });
  await expect(page.getByText('Also in your résumé')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Open résumé' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe(name);
});

test('a recruiter sets up a company with a logo and a verified website', async ({ page, server }) => {
  await openApp(page, await createUser(server, { role: 'recruiter' }));
  await page.getByLabel('Company name').fill('Paylekha');
  await page.getByRole('button', { name: '11–50' }).click();
  await page.getByLabel('Website').fill('example.com');
  await chooseFile(page, 'Choose logo', LOGO_PATH);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();

  await page.getByRole('button', { name: 'Start hiring' }).click();

  await page.getByRole('tab', { name: 'Company' }).click();
  await expect(page.getByText('Email verified at example.com')).toBeVisible();
  await expect(page.locator('img[src*="/logos/"]').last()).toHaveJSProperty('naturalWidth', 256);
});
