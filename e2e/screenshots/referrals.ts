import { createCandidate } from '../support/factories';
import { test } from '../support/fixtures';
import { takeTest } from '../support/mock-tests';
import { captureStates } from '../support/screenshots';
import { createUser } from '../support/users';

test('referrals', async ({ page, server }) => {
  const user = await createCandidate(server);
  const { referralCode } = user;
  await createUser(server, { role: 'recruiter', referralCode });
  for (const name of ['प्रिया शर्मा', 'Rahul Kulkarni'])
    await takeTest(await createCandidate(server, { name, referralCode }), 'java', 10);
  await createUser(server, { role: 'candidate', referralCode });
  await createCandidate(server, { name: 'Venkatanarasimharajuvaripeta Subramaniam', referralCode });
  await createCandidate(server, { name: 'Sneha Gupta', referralCode });

  await captureStates(page, 'referrals/list', {
    user,
    path: '/referrals',
    requestUrl: '**/api/v1/referrals/summary',
    loaded: page.getByText('Sneha G.'),
    empty: { user: await createCandidate(server), visible: page.getByText('No friends have joined yet') },
  });
});
