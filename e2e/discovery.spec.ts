import { openApp, waitUntilCached } from './support/app';
import { createCandidate, createJob, createRecruiter } from './support/factories';
import { expect, test } from './support/fixtures';

test('a search finds a job by its company, and shows markup in a title as text', async ({ page, server }) => {
  await createJob(await createRecruiter(server, { name: "O'Neil & Sons" }), { title: '<b>SDE</b>' });
  await openApp(page, await createCandidate(server));

  await page.getByRole('searchbox').fill("o'neil & sons");

  await expect(page.getByText('1 job', { exact: true })).toBeVisible();
  await expect(page.getByText('<b>SDE</b>')).toBeVisible();
});

test('a saved job appears in Saved jobs', async ({ page, server }) => {
  const job = await createJob(await createRecruiter(server), { title: 'Saved Role' });
  await openApp(page, await createCandidate(server), `/jobs/${job.id}`);

  await page.getByRole('button', { name: 'Save job' }).click();
  await expect(page.getByText('Saved for later')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Saved', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Saved jobs' })).toBeVisible();
  await expect(page.getByRole('button', { name: job.title })).toBeVisible();
});

test('hiding a company removes its jobs from Home', async ({ page, server }) => {
  const job = await createJob(await createRecruiter(server, { name: 'Unwelcome Works' }), { title: 'Hidden Role' });
  await openApp(page, await createCandidate(server));
  await page.getByRole('searchbox').fill('Unwelcome');
  await page.getByRole('button', { name: job.title }).click();

  await page.getByRole('button', { name: 'Hide company' }).click();

  await expect(page.getByText('No jobs found')).toBeVisible();
});

test('a warm launch shows the cached feed before any response arrives', async ({ page, server }) => {
  const job = await createJob(await createRecruiter(server), { title: 'Cached Role', skills: ['Java', 'SQL'] });
  await openApp(page, await createCandidate(server));
  await waitUntilCached(page, job.title);
  await page.route('**/api/v1/**', () => undefined);

  await page.reload();

  await expect(page.getByText(job.title)).toBeVisible();
});

for (const { tabName, path, topText, loadedText } of [
  { tabName: 'Home', path: '/home', topText: 'Referrals', loadedText: /^\d+ jobs?$/ },
  { tabName: 'Profile', path: '/profile', topText: 'Ananya Rao', loadedText: 'Take a mock test' },
]) {
  test(`pressing the active ${tabName} tab scrolls to the top`, async ({ page, server }) => {
    await createJob(await createRecruiter(server));
    await page.setViewportSize({ width: 360, height: 480 });
    await openApp(page, await createCandidate(server), path);
    const topElement = page.getByText(topText, { exact: true });
    await page.getByText(loadedText).waitFor();
    await topElement.hover();
    await page.mouse.wheel(0, 1000);
    await expect(topElement).not.toBeInViewport();

    await page.getByRole('tab', { name: tabName }).click();

    await expect(topElement).toBeInViewport();
  });
}
