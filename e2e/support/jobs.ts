import type { Page } from '@playwright/test';

/** Fills in the Job Editor's required fields. The last skill stays in the input. */
export async function fillJobForm(page: Page, title: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Job title' }).fill(title);
  await page.getByRole('textbox', { name: 'Location' }).fill('Pune');
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('Test our payment APIs with Selenium and Postman, and learn SQL from a senior engineer.');
  await page.getByRole('textbox', { name: 'Add a skill' }).fill('Java');
}

/** Chooses an action from a job's menu on Recruiter Home. */
export async function chooseJobAction(page: Page, title: string, action: string): Promise<void> {
  await page.getByRole('button', { name: `Options for ${title}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
