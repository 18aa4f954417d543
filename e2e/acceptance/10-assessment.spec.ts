import { openApp } from '../support/app';
import { createCandidate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { takeTest } from '../support/mock-tests';

test('Acceptance check 10: finishing the assessment shows five trait scores and adds 50 rank points', async ({
  page,
  server,
}) => {
  const candidate = await createCandidate(server);
  await takeTest(candidate, 'react', 8);
  await openApp(page, candidate, '/rank');
  await expect(page.getByText('40 points', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Learn' }).click();
  await page.getByRole('button', { name: 'Start the assessment' }).click();

  for (let itemNumber = 1; itemNumber <= 30; itemNumber++) {
    await expect(page.getByText(`${itemNumber} of 30`, { exact: true })).toBeVisible();
    await page
      .getByRole('radio')
      .nth(itemNumber % 5)
      .click();
    await page.getByRole('button', { name: itemNumber < 30 ? 'Next' : 'See my result', exact: true }).click();
  }

  await expect(
    page.getByRole('img', { name: /^Trait scores out of 100:( [A-Za-z ]+ (100|\d\d?),?){5}$/ }),
  ).toBeVisible();
  await expect(page.getByText('+50 points')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Rank' }).click();
  await expect(page.getByText('90 points', { exact: true })).toBeVisible();
});
