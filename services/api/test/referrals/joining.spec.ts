import { describe, expect, it } from 'vitest';
import { createCandidate, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ getEnvironment: () => ({ PLAY_STORE_URL: 'https://store.example/firstrung' }) });

function chooseRole(user, referralCode: string, role = 'candidate') {
  return user.client.put('/me/role').send({ role, referralCode });
}

async function listReferrals(user) {
  const { body } = await user.client.get('/referrals').expect(200);
  return body.items;
}

describe('joining with a referral code', () => {
  it('accepts the code in lower case with spaces around it', async () => {
    const referrer = await createCandidate(server);

    await chooseRole(await createUser(server), ` ${referrer.referralCode.toLowerCase()} `).expect(200);

    expect(await listReferrals(referrer)).toMatchObject([
      { name: null, state: 'pending', remainingSteps: ['profile', 'test'] },
    ]);
  });

  it('leaves the role unset after an unknown code, so that the code can be cleared', async () => {
    const user = await createUser(server);

    const { body } = await chooseRole(user, 'NOSUCH00').expect(400);

    expect(body.fieldErrors.referralCode).toContain("couldn't find that code");
    await chooseRole(user, '').expect(200);
  });

  it("rejects the user's own code", async () => {
    const user = await createUser(server);

    const { body } = await chooseRole(user, user.referralCode).expect(400);

    expect(body.fieldErrors.referralCode).toBe("You can't use your own referral code.");
  });

  it.each([
    ['asha@example.com', 'asha+jobs@example.com'],
    ['meera.nair@gmail.com', 'meeranair@gmail.com'],
    ['ravi.k+a@googlemail.com', 'r.avik+b@gmail.com'],
  ])('rejects the code of %s for %s, which is the same mailbox', async (referrerEmail, email) => {
    const referrer = await createCandidate(server, { email: referrerEmail });

    const { body } = await chooseRole(await createUser(server, { email }), referrer.referralCode).expect(400);

    expect(body.fieldErrors.referralCode).toBe("You can't use your own referral code.");
  });

  it('treats dots as significant outside Gmail', async () => {
    const referrer = await createCandidate(server, { email: 'a.rao@example.com' });

    await chooseRole(await createUser(server, { email: 'arao@example.com' }), referrer.referralCode).expect(200);
  });

  it('rejects a code after the role was chosen', async () => {
    const referrer = await createCandidate(server);

    await chooseRole(await createCandidate(server), referrer.referralCode).expect(409);

    expect(await listReferrals(referrer)).toEqual([]);
  });

  it('shows that a friend who joined as a recruiter cannot qualify', async () => {
    const referrer = await createCandidate(server);

    await chooseRole(await createUser(server), referrer.referralCode, 'recruiter').expect(200);

    expect(await listReferrals(referrer)).toMatchObject([{ ineligibilityReason: 'recruiter', remainingSteps: [] }]);
  });
});

describe('the invite page', () => {
  it('links to the app with the code, and to the configured store', async () => {
    const referrer = await createCandidate(server);
    const { body: summary } = await referrer.client.get('/referrals/summary').expect(200);

    const page = await (await fetch(server.origin + new URL(summary.inviteUrl).pathname)).text();

    expect(page).toContain(`href="firstrung://invite?code=${referrer.referralCode}"`);
    expect(page).toContain('href="https://store.example/firstrung"');
  });

  it('keeps markup in the address as text', async () => {
    const { text } = await server
      .createClient()
      .get(`/invite/${encodeURIComponent('<b>')}`)
      .expect(200);

    expect(text).toContain('&lt;B&gt;');
  });
});
