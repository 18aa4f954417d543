import { describe, expect, it } from 'vitest';
import { createJobWithApplicant } from '../factories/applications.js';
import { setBestScore } from '../factories/rankings.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { runConsole } from '../support/console.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('before any task runs, a deleted account', () => {
  it('is signed out on every device', async () => {
    const phone = await createCandidate(server);
    const tablet = await createUser(server, { email: phone.email });
    const disconnection = waitForEvent(await connectSocket(server.origin, tablet.sessionToken), 'disconnect');

    await phone.client.delete('/me').expect(204);

    await tablet.client.get('/me').expect(401);
    expect(await disconnection).toBe('io server disconnect');
  });

  it('frees its email for a new, empty account', async () => {
    const candidate = await createCandidate(server, { plan: 'pro' });
    await candidate.client.delete('/me').expect(204);

    const newUser = await createUser(server, { email: candidate.email });

    const { body } = await newUser.client.get('/me').expect(200);
    expect(body).toMatchObject({ role: null, plan: 'free', displayName: null });
  });

  it('leaves the leaderboard', async () => {
    const [leader, runnerUp] = [await createCandidate(server), await createCandidate(server)];
    await setBestScore(server, leader, 'java', 90);
    await setBestScore(server, runnerUp, 'java', 50);

    await leader.client.delete('/me').expect(204);

    const { body } = await runnerUp.client.get('/leaderboard').expect(200);
    expect(body.items).toMatchObject([{ rank: 1, points: 50 }]);
  });

  it('leaves Candidate Search', async () => {
    const candidate = await createCandidate(server, { searchable: true });
    const recruiter = await createRecruiter(server, { plan: 'pro' });

    await candidate.client.delete('/me').expect(204);

    const { body } = await recruiter.client.get('/candidates').expect(200);
    expect(body.items).toEqual([]);
  });
});

it('deletes candidates while their recruiters shortlist them', async () => {
  const applicants = await Promise.all(Array.from({ length: 10 }, () => createJobWithApplicant(server)));

  const responses = await Promise.all(
    applicants.flatMap(({ recruiter, candidate, application }) => [
      candidate.client.delete('/me').expect(204),
      recruiter.client.put(`/applications/${application.id}/status`).send({ status: 'shortlisted' }),
    ]),
  );

  expect(responses.filter(({ serverError }) => serverError)).toEqual([]);
});

describe('after the purge', () => {
  it("an applicant still reads the timeline and notice of a deleted recruiter's job", async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);

    await recruiter.client.delete('/me').expect(204);
    await server.runTasks();

    const { body } = await candidate.client.get(`/applications/${application.id}`).expect(200);
    expect(body.history.map(({ status }) => status)).toEqual(['applied', 'rejected']);
    const { body: inbox } = await candidate.client.get('/notifications').expect(200);
    expect(inbox.items).toMatchObject([{ type: 'job_deleted', applicationId: application.id }]);
  });

  it('an activation code stays used', async () => {
    const candidate = await createCandidate(server);
    const purchase = {
      source: 'activation-code',
      receipt: await runConsole(server, 'codes', 'issue', '--plan', 'pro', '--days', '30'),
    };
    await candidate.client.post('/entitlements/verify').send(purchase).expect(200);

    await candidate.client.delete('/me').expect(204);
    await server.runTasks();

    const newCandidate = await createCandidate(server, { email: candidate.email });
    await newCandidate.client.post('/entitlements/verify').send(purchase).expect(409);
  });
});
