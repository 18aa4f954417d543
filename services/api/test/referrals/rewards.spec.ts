import { beforeAll, describe, expect, it } from 'vitest';
import { importContent, startTest, submitTest, takeTest } from '../factories/mock-tests.js';
import { createResumePdf } from '../factories/pdfs.js';
import { createCandidate, createUser } from '../factories/users.js';
import { runConsole } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
beforeAll(() => importContent(server));

async function createReferee(referrer, email?: string) {
  const referee = await createUser(server, { email });
  await referee.client.put('/me/role').send({ role: 'candidate', referralCode: referrer.referralCode }).expect(200);
  return referee;
}

function saveProfile(referee) {
  const gradYear = server.clock.now().getFullYear();
  const profile = {
    name: 'Sneha Gupta',
    gradYear,
    degree: 'BCA',
    college: 'Narmada College',
    city: 'Pune',
    skills: ['Java'],
  };
  return referee.client.put('/me/profile').send(profile).expect(200);
}

async function uploadResume(referee) {
  await referee.client
    .put('/me/resume')
    .attach('file', await createResumePdf(), 'resume.pdf')
    .expect(200);
}

async function completeProfile(referee) {
  await saveProfile(referee);
  await uploadResume(referee);
}

async function completeBothSteps(referee) {
  await completeProfile(referee);
  await takeTest(server, referee, 5);
}

async function getPoints(user) {
  return (await user.client.get('/me').expect(200)).body.points;
}

async function listReferrals(user) {
  return (await user.client.get('/referrals').expect(200)).body.items;
}

describe('qualifying a referral', () => {
  it('rewards and notifies the referrer after a profile and then a test', async () => {
    const referrer = await createCandidate(server);

    await completeBothSteps(await createReferee(referrer));

    expect(await getPoints(referrer)).toBe(100);
    expect(await listReferrals(referrer)).toMatchObject([
      { name: 'Sneha G.', state: 'qualified', rewardPoints: 100, remainingSteps: [] },
    ]);
    const { body: inbox } = await referrer.client.get('/notifications');
    expect(inbox.items).toMatchObject([{ title: 'You earned 100 points' }]);
  });

  it('gives the referrer no rank points', async () => {
    const referrer = await createCandidate(server);

    await completeBothSteps(await createReferee(referrer));

    expect(await getPoints(referrer)).toBe(100);
    expect((await referrer.client.get('/me/rank').expect(200)).body.standing).toBeNull();
  });

  it('rewards the referrer after a test and then a profile', async () => {
    const referrer = await createCandidate(server);
    const referee = await createReferee(referrer);

    await takeTest(server, referee, 5);
    await completeProfile(referee);

    expect(await getPoints(referrer)).toBe(100);
  });

  it('does not count a test that is only started', async () => {
    const referrer = await createCandidate(server);
    const referee = await createReferee(referrer);

    await startTest(referee);
    await completeProfile(referee);

    expect(await listReferrals(referrer)).toMatchObject([{ state: 'pending', remainingSteps: ['test'] }]);
    expect(await getPoints(referrer)).toBe(0);
  });

  it('rewards once when 20 requests complete both steps at once', async () => {
    const referrer = await createCandidate(server);
    const referee = await createReferee(referrer);
    await uploadResume(referee);
    const attempt = await startTest(referee);

    await Promise.all(
      Array.from({ length: 20 }, (_, index) => (index % 2 ? saveProfile(referee) : submitTest(referee, attempt))),
    );

    expect(await getPoints(referrer)).toBe(100);
  });

  it('adds every reward when friends and the referrer submit tests at once', async () => {
    const referrer = await createCandidate(server);
    const referees = await Promise.all(Array.from({ length: 5 }, () => createReferee(referrer)));
    for (const referee of referees) await completeProfile(referee);

    await Promise.all([referrer, ...referees].map((candidate) => takeTest(server, candidate, 5)));

    expect(await getPoints(referrer)).toBe(500);
  });

  it('rewards one of two addresses of the same mailbox', async () => {
    const referrer = await createCandidate(server);
    const referees = [
      await createReferee(referrer, 'imran.malik@gmail.com'),
      await createReferee(referrer, 'imranmalik+2@gmail.com'),
    ];

    await Promise.all(referees.map(completeBothSteps));

    expect(await getPoints(referrer)).toBe(100);
  });

  it('does not reward a mailbox again after deletion and a new registration', async () => {
    const referrer = await createCandidate(server);
    const referee = await createReferee(referrer);
    await completeBothSteps(referee);
    await referee.client.delete('/me').expect(204);
    await server.runTasks();

    await completeBothSteps(await createReferee(referrer, referee.email));

    expect(await getPoints(referrer)).toBe(100);
    expect(await listReferrals(referrer)).toMatchObject([{ state: 'pending', ineligibilityReason: 'alreadyRewarded' }]);
  });

  it('lets the referee finish after the referrer deleted their account', async () => {
    const referrer = await createCandidate(server);
    const referee = await createReferee(referrer);
    await completeProfile(referee);
    await referrer.client.delete('/me').expect(204);

    expect(await takeTest(server, referee, 5)).toMatchObject({ score: 25 });
  });
});

describe('the rewards command', () => {
  it('changes the reward of later referrals only', async ({ onTestFinished }) => {
    onTestFinished(async () => {
      await runConsole(server, 'rewards', 'set', '100');
    });
    const referrer = await createCandidate(server);
    await completeBothSteps(await createReferee(referrer));

    await runConsole(server, 'rewards', 'set', '250');
    await completeBothSteps(await createReferee(referrer));

    const { body: summary } = await referrer.client.get('/referrals/summary');
    expect(summary).toMatchObject({ rewardPoints: 250, earnedPoints: 350 });
  });

  it('refuses an amount that is not a whole number', async () => {
    await expect(runConsole(server, 'rewards', 'set', '1.5')).rejects.toThrow('points must be a whole number');

    expect(await runConsole(server, 'rewards', 'show')).toContain('100 points');
  });
});
