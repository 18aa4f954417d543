import { expect, type Page } from '@playwright/test';
import type { PushData } from '../../apps/mobile/src/adapters/push';

/** Makes the fake billing adapter cancel, fail, or ask for an activation code as a release build does. */
export async function setBillingMode(page: Page, mode: 'cancel' | 'fail' | 'activation-code'): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('dev:billing-mode', value), mode);
}

/** Restarts the app with the push permission granted, and waits until the server has its token. */
export async function enablePush(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('dev:push-permission', 'granted'));
  const [response] = await Promise.all([page.waitForResponse('**/api/v1/devices'), page.reload()]);
  expect(response.status()).toBe(204);
}

/** Cold-starts the app as a tap on a push does. */
export async function launchFromPush(page: Page, data: PushData): Promise<void> {
  await page.evaluate((json) => localStorage.setItem('dev:push-launch-data', json), JSON.stringify(data));
  await page.goto('/');
}

/** Enters a referral code in Role Choice and confirms the candidate role. */
export async function joinWithCode(page: Page, referralCode: string): Promise<void> {
  await page.getByLabel('Referral code').fill(referralCode);
  await page.getByRole('button', { name: 'Continue as a candidate' }).click();
  await page.getByRole('button', { name: 'Yes, continue' }).click();
}
