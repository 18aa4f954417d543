import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { runConsole } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const DAY_SECONDS = 24 * 60 * 60;

function issueCode(plan = 'premium', days = 30, ...options: string[]) {
  return runConsole(server, 'codes', 'issue', '--plan', plan, '--days', String(days), ...options);
}

function redeemCode(user, code: string) {
  return user.client.post('/entitlements/verify').send({ source: 'activation-code', receipt: code });
}

async function getPlan(user) {
  const { body } = await user.client.get('/me').expect(200);
  return body.plan;
}

function getDaysUntil(time: string) {
  return Math.round((Date.parse(time) - server.clock.now().getTime()) / (DAY_SECONDS * 1000));
}

describe('redeeming an activation code', () => {
  it("grants the code's plan for its duration", async () => {
    const candidate = await createCandidate(server);

    const { body } = await redeemCode(candidate, await issueCode('pro', 45)).expect(200);

    expect(body).toMatchObject({ plan: 'pro', source: 'activation-code' });
    expect(getDaysUntil(body.expiresAt)).toBe(45);
    await candidate.client.get('/me/entitlement').expect(200, body);
  });

  it('accepts a code typed in lower case with spaces', async () => {
    const candidate = await createCandidate(server);
    const code = await issueCode();

    await redeemCode(candidate, ` ${code.toLowerCase().replaceAll('-', ' ')} `).expect(200);

    expect(await getPlan(candidate)).toBe('premium');
  });

  it('returns to Free when the plan expires', async () => {
    const candidate = await createCandidate(server);
    await redeemCode(candidate, await issueCode()).expect(200);

    server.clock.setTime(addDays(server.clock.now(), 31));

    await candidate.client.get('/me/entitlement').expect(200, { plan: 'free', expiresAt: null, source: 'none' });
  });

  it('adds no days when the same account sends the code again', async () => {
    const candidate = await createCandidate(server);
    const code = await issueCode();
    const { body: entitlement } = await redeemCode(candidate, code).expect(200);

    await redeemCode(candidate, code).expect(200, entitlement);
  });

  it('gives a code to one of 20 accounts that send it at once', async () => {
    const candidates = await Promise.all(Array.from({ length: 20 }, () => createCandidate(server)));
    const code = await issueCode();

    const responses = await Promise.all(candidates.map((candidate) => redeemCode(candidate, code)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'receipt_already_used')).toHaveLength(19);
  });

  it('extends the current plan with a second code', async () => {
    const candidate = await createCandidate(server);
    await redeemCode(candidate, await issueCode('premium', 30)).expect(200);

    const { body } = await redeemCode(candidate, await issueCode('premium', 10)).expect(200);

    expect(getDaysUntil(body.expiresAt)).toBe(40);
  });

  it.each([
    ['premium', 'pro'],
    ['pro', 'premium'],
  ])('keeps every paid day when %s is followed by %s', async (firstPlan, secondPlan) => {
    const candidate = await createCandidate(server);
    await redeemCode(candidate, await issueCode(firstPlan, 30)).expect(200);
    await redeemCode(candidate, await issueCode(secondPlan, 30)).expect(200);

    const plans = [];
    for (const elapsedDays of [29, 30, 2]) {
      server.clock.advanceSeconds(elapsedDays * DAY_SECONDS);
      plans.push(await getPlan(candidate));
    }

    expect(plans).toEqual(['pro', 'premium', 'free']);
  });

  it('leaves a code unused when the wrong role sends it', async () => {
    const code = await issueCode('pro', 30, '--role', 'candidate');

    const { body } = await redeemCode(await createRecruiter(server), code).expect(400);

    expect(body.code).toBe('receipt_for_other_role');
    await redeemCode(await createCandidate(server), code).expect(200);
  });

  it('refuses even a valid code after ten wrong ones', async () => {
    const candidate = await createCandidate(server);
    for (let index = 0; index < 10; index++) await redeemCode(candidate, `WRONG-${index}`).expect(400);

    await redeemCode(candidate, await issueCode()).expect(429);
  });
});

describe('the production server', () => {
  it('rejects a sandbox receipt', async () => {
    const candidate = await createCandidate(server);

    const { body } = await candidate.client
      .post('/entitlements/verify')
      .send({ source: 'sandbox', receipt: 'premium:1' })
      .expect(400);

    expect(body.code).toBe('invalid_receipt');
    expect(await getPlan(candidate)).toBe('free');
  });
});

describe('the codes command', () => {
  it('counts the redeemed codes of a batch', async () => {
    const codes = (await issueCode('premium', 180, '--count', '3', '--label', 'Kaveri College')).split('\n');
    await redeemCode(await createCandidate(server), codes[0]).expect(200);

    expect(await runConsole(server, 'codes', 'list')).toContain(
      'Kaveri College: premium, 180 days, any role, 1 of 3 redeemed',
    );
  });

  it.each([
    ['free', 30, '--plan must be one of premium, pro'],
    ['pro', 0, '--days must be a whole number from 1 to 3650'],
  ])('refuses plan %s for %i days', async (plan, days, message) => {
    await expect(issueCode(plan, days)).rejects.toThrow(message);
  });
});
