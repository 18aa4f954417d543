import { openApp, setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture } from '../support/screenshots';
import { requestLink } from '../support/sign-in';
import { createUser } from '../support/users';

test('sign-in', async ({ page }) => {
  await page.route('**/dev/logins', (route) => route.fulfill({ json: [] }));
  await openApp(page, null);
  await page.getByLabel('Email', { exact: true }).fill('ananya.rao@example.com');
  await capture(page, 'auth/welcome');

  await setOffline(page, true);
  await expect(page.getByText('Offline')).toBeVisible();
  await capture(page, 'auth/welcome-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await capture(page, 'auth/check-email');

  await page.getByLabel('Code from the email').fill('K7QW2M9X');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'auth/check-email-error');

  await setOffline(page, true);
  await capture(page, 'auth/check-email-offline');
  await setOffline(page, false);

  await openApp(page, null);
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await capture(page, 'auth/welcome-invalid');
  await requestLink(page, 'venkatanarasimharajuvaripeta.subrahmanyam@students.kaveri-institute.example');
  await capture(page, 'auth/check-email-long');

  await page.route('**/auth/verify', () => undefined, { times: 1 });
  await openApp(page, null, '/auth?token=pending');
  await expect(page.getByText('Signing you in')).toBeVisible();
  await capture(page, 'auth/signing-in');

  await openApp(page, null, '/auth?token=expired');
  await expect(page.getByText('Link expired')).toBeVisible();
  await capture(page, 'auth/welcome-link-expired');
});

test('test logins', async ({ page }) => {
  await openApp(page, null);
  await page.getByRole('button', { name: 'Test logins' }).click();
  await capture(page, 'auth/test-logins');
});

test('role choice', async ({ page, server }) => {
  await openApp(page, await createUser(server));
  await expect(page.getByText('What brings you here?')).toBeVisible();
  await capture(page, 'auth/role-choice');

  await page.getByLabel('Referral code').fill('NOSUCH12');
  await page.getByRole('button', { name: 'Continue as a candidate' }).click();
  await capture(page, 'auth/role-choice-confirmation');

  await page.getByRole('button', { name: 'Yes, continue' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'auth/role-choice-error');

  await page.getByRole('radio', { name: /I’m hiring/ }).click();
  await setOffline(page, true);
  await capture(page, 'auth/role-choice-offline');
});
