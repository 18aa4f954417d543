import { openApp, setOffline } from '../support/app';
import { createCandidate, createJob, createRecruiter } from '../support/factories';
import { expect, test } from '../support/fixtures';

test.use({ isolatesDatabase: true });

test('Acceptance check 9: Job Detail opens offline with Apply disabled', async ({ page, server }) => {
  const job = await createJob(await createRecruiter(server));
  await openApp(page, await createCandidate(server));
  await expect(page.getByText(job.title)).toBeVisible();

  await setOffline(page, true);
  await page.getByText(job.title).click();

  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toContainText('Last updated');
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
});
