import { openApp } from '../support/app';
import { executeSql } from '../support/database';
import { createCandidate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { capture, captureStates } from '../support/screenshots';
import { completeLabs, getLabEditor, readLabFile, replaceCode, runChecks } from '../support/training';

const PATHS_URL = '**/api/v1/training-paths';

test('catalog and path', async ({ page, server }) => {
  const user = await createCandidate(server, { plan: 'premium' });
  await completeLabs(user, 'java', 6);
  await captureStates(page, 'training/catalog', {
    user,
    path: '/training',
    requestUrl: PATHS_URL,
    loaded: page.getByText('Java Backend'),
  });
  await captureStates(page, 'training/path', {
    user,
    path: '/training/java',
    requestUrl: PATHS_URL,
    loaded: page.getByText('6 of 24 weeks done'),
  });

  await openApp(page, user, '/training/devops?week=18');
  await expect(page.getByRole('button', { name: 'Open lab' })).toBeVisible();
  await capture(page, 'training/path-linked-week');

  await openApp(page, user, '/learn');
  await page.getByRole('button', { name: /^Open week 7/ }).scrollIntoViewIfNeeded();
  await capture(page, 'training/learn-section', { height: 1000 });

  // The lab server limits runs per minute, so a whole path is written directly.
  await executeSql(
    server,
    `UPDATE enrollments SET state = 'completed', labs_done = ARRAY(SELECT generate_series(1, 24)) WHERE candidate_id = $1`,
    [user.id],
  );
  await openApp(page, user, '/training/java');
  await expect(page.getByText('24 of 24 weeks done')).toBeVisible();
  await capture(page, 'training/path-completed');
});

test('Free plan', async ({ page, server }) => {
  const user = await createCandidate(server);
  await openApp(page, user, '/training/react');
  await expect(page.getByRole('button', { name: 'Start this path' })).toBeVisible();
  await capture(page, 'training/path-free');

  await openApp(page, user, '/training/react/weeks/2');
  await expect(page.getByText('Unlock this lab')).toBeVisible();
  await capture(page, 'training/lab-locked');
});

test('lab', async ({ page, server }) => {
  await captureStates(page, 'training/lab', {
    user: await createCandidate(server, { plan: 'premium' }),
    path: '/training/java/weeks/14',
    requestUrl: '**/lab-session',
    loaded: getLabEditor(page),
  });

  await runChecks(page);
  await capture(page, 'training/lab-failed');

  await replaceCode(page, readLabFile('java', 14, 'solution.txt'));
  await runChecks(page);
  await capture(page, 'training/lab-passed');

  await page.getByRole('button', { name: 'Mark as done' }).click();
  await expect(page.getByText('+10 points')).toBeVisible();
  await capture(page, 'training/lab-done');

  await page.getByRole('button', { name: 'Back to the path' }).click();
  await page.getByRole('button', { name: 'Drop this path' }).click();
  await capture(page, 'training/path-drop');
  await page.getByRole('button', { name: 'Drop path' }).click();
  await expect(page.getByRole('button', { name: 'Resume path' })).toBeVisible();
  await capture(page, 'training/path-dropped');
});
