import { readFile } from 'node:fs/promises';
import { openApp } from '../support/app';
import { createCandidate } from '../support/factories';
import { chooseFile, LOGO_PATH, RESUME_PATH } from '../support/files';
import { expect, test } from '../support/fixtures';
import { capture, captureStates } from '../support/screenshots';
import { createUser } from '../support/users';

const FULL_PAGE = { height: 1500 };
const LONG_PROFILE = {
  name: 'वेंकटनरसिंहराजुवारिपेटा श्रीलक्ष्मी प्रियदर्शिनी Subramaniam-Krishnamurthy',
  degree: 'Bachelor of Technology in Electronics and Communication Engineering with a minor in Artificial Intelligence',
  college: 'Sri Kaveri Educational Trust’s Institute of Engineering, Management and Applied Sciences (Autonomous)',
  city: 'Thiruvananthapuram',
  skills: [
    'Printed circuit board layout for high-frequency applications',
    ...Array.from({ length: 19 }, (_, index) => `Skill ${index + 1}`),
  ],
  bio: 'I like building small tools that people use every day. '.repeat(9),
};

test('Profile Setup', async ({ page, server }) => {
  const user = await createUser(server, { role: 'candidate' });
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await captureStates(page, 'profiles/setup', { user, path: '/', requestUrl: '**/me/profile', loaded: continueButton });

  await continueButton.click();
  await chooseFile(page, 'Upload résumé', {
    name: 'cv.pdf',
    mimeType: 'application/pdf',
    buffer: await readFile(LOGO_PATH),
  });
  await expect(page.getByText(/not a PDF/)).toBeVisible();
  await capture(page, 'profiles/setup-invalid');

  await page.route('**/me/resume', () => undefined, { times: 1 });
  await chooseFile(page, 'Upload résumé', RESUME_PATH);
  await capture(page, 'profiles/setup-uploading');

  await openApp(page, user);
  await page.getByLabel('Full name').fill('प्रिया');
  await continueButton.click();
  await expect(page.getByText('Common skills')).toBeVisible();
  await capture(page, 'profiles/setup-skills-empty');

  await openApp(page, user);
  await chooseFile(page, 'Upload résumé', {
    name: 'Ananya_Rao_Resume.pdf',
    mimeType: 'application/pdf',
    buffer: await readFile(RESUME_PATH),
  });
  await page.getByRole('textbox', { name: 'City' }).fill('ba');
  await expect(page.getByText('Filled in from your résumé')).toBeVisible();
  await capture(page, 'profiles/setup-filled', { height: 1000 });

  await continueButton.click();
  await expect(page.getByText('Often listed with these')).toBeVisible();
  await capture(page, 'profiles/setup-skills');
  await page.getByLabel('Add a skill').fill('py');
  await expect(page.getByRole('button', { name: 'Choose Python' })).toBeVisible();
  await capture(page, 'profiles/setup-skill-suggestions');

  await continueButton.click();
  await capture(page, 'profiles/setup-bio');
});

test('Profile and Profile Edit', async ({ page, server }) => {
  const user = await createCandidate(server, { bio: 'I built a canteen ordering app that 400 students use.' });
  const requestUrl = '**/me/profile';
  await captureStates(page, 'profiles/edit', {
    user,
    path: '/profile/edit',
    requestUrl,
    loaded: page.getByLabel('Full name'),
  });
  await captureStates(page, 'profiles/profile', {
    user,
    path: '/profile',
    requestUrl,
    loaded: page.getByText('Take a mock test'),
  });

  const newUser = await createUser(server, { role: 'candidate' });
  await newUser.api.put('/me/profile', { name: 'प्रिया' });
  await openApp(page, newUser, '/profile');
  await expect(page.getByText('Finish your profile to apply')).toBeVisible();
  await capture(page, 'profiles/profile-incomplete');

  await openApp(page, await createCandidate(server, { ...LONG_PROFILE, plan: 'pro' }), '/profile');
  await expect(page.getByText('Take a mock test')).toBeVisible();
  await capture(page, 'profiles/profile-long', FULL_PAGE);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await capture(page, 'profiles/edit-long', FULL_PAGE);
});
