import { openApp, setOffline } from '../support/app';
import { createRecruiter } from '../support/factories';
import { chooseFile, LOGO_PATH } from '../support/files';
import { expect, test } from '../support/fixtures';
import { capture, captureStates } from '../support/screenshots';
import { createUser } from '../support/users';

test('Company Setup, Company and Company Edit', async ({ page, server }) => {
  await openApp(page, await createUser(server, { role: 'recruiter' }));
  await expect(page.getByLabel('Company name')).toBeVisible();
  await capture(page, 'company/setup');
  await page.getByRole('button', { name: 'Start hiring' }).click();
  await capture(page, 'company/setup-invalid');
  await page.getByLabel('Company name').fill('श्री गणेश टेक्नोलॉजीज़');
  await chooseFile(page, 'Choose logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.alloc(11 * 2 ** 20),
  });
  await setOffline(page, true);
  await capture(page, 'company/setup-offline', { height: 900 });
  await setOffline(page, false);

  const user = await createRecruiter(server, {
    name: 'Nilgiri Precision Engineering and Agricultural Technologies Private Limited',
    website: 'careers.nilgiri-precision-engineering.example/graduates',
  });
  const requestUrl = '**/me/company';
  await captureStates(page, 'company/company', {
    user,
    path: '/company',
    requestUrl,
    loaded: page.getByText('Earn candidates’ trust'),
  });
  await captureStates(page, 'company/edit', {
    user,
    path: '/company/edit',
    requestUrl,
    loaded: page.getByLabel('Company name'),
  });
  await chooseFile(page, 'Choose logo', LOGO_PATH);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await capture(page, 'company/edit-logo');
});
