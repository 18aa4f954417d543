import { expect, type Page } from '@playwright/test';
import { getEmailLink, waitForEmail } from './inbox';
import type { Server } from './server';

export async function requestLink(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function followLink(page: Page, link: string) {
  await page.goto(link);
  await page.getByRole('link', { name: 'Open Firstrung' }).click();
}

/** Signs in from the Welcome screen with the link that reaches the inbox. */
export async function signInByEmail(page: Page, server: Server, email: string) {
  await requestLink(page, email);
  await followLink(page, getEmailLink(await waitForEmail(server, email)));
}
