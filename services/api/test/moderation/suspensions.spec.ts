import { describe, expect, it } from 'vitest';
import { AccountDeletionService } from '../../src/account-deletion/account-deletion.service.js';
import { Application, Job } from '../../src/database/entities/index.js';
import { SuspensionsService } from '../../src/moderation/suspensions.service.js';
import { createJobWithApplicant, createPostedJob } from '../factories/applications.js';
import { listFeedJobIds } from '../factories/matching.js';
import { setBestScore } from '../factories/rankings.js';
import { createCandidate, createUser, generateEmail } from '../factories/users.js';
import { runConsole } from '../support/console.js';
import { interleaveOperations } from '../support/row-locks.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function addTag(email) {
  return email.replace('@', '+jobs@');
}

async function deleteAccount(user) {
  await server.app.get(AccountDeletionService).deleteAccount(user.id);
  await server.runTasks();
}

describe('accounts suspend', () => {
  it('ends the sessions and sockets', async () => {
    const candidate = await createCandidate(server);
    const disconnection = waitForEvent(await connectSocket(server.origin, candidate.sessionToken), 'disconnect');

    await runConsole(server, 'accounts', 'suspend', candidate.email.toUpperCase());

    await candidate.client.get('/me').expect(401);
    expect(await disconnection).toBe('io server disconnect');
  });

  it('blocks sign-in', async () => {
    const { email } = await createCandidate(server);

    await runConsole(server, 'accounts', 'suspend', email);

    await expect(createCandidate(server, { email })).rejects.toMatchObject({ code: 'account_suspended' });
  });

  it("closes a recruiter's jobs, which stay closed after a restore", async () => {
    const { recruiter, job } = await createPostedJob(server);
    const candidate = await createCandidate(server);
    expect(await listFeedJobIds(candidate)).toContain(job.id);

    await runConsole(server, 'accounts', 'suspend', recruiter.email);
    await runConsole(server, 'accounts', 'restore', recruiter.email);

    expect(await listFeedJobIds(candidate)).not.toContain(job.id);
    expect((await server.manager.findOneByOrFail(Job, { id: job.id })).state).toBe('closed');
  });

  it('keeps a candidate off the leaderboard until a restore', async () => {
    const [leader, runnerUp] = [await createCandidate(server), await createCandidate(server)];
    await setBestScore(server, leader, 'java', 90);
    await setBestScore(server, runnerUp, 'java', 80);
    const getRunnerUpRank = async () => (await runnerUp.client.get('/leaderboard')).body.ownEntry.rank;

    await runConsole(server, 'accounts', 'suspend', leader.email);
    expect(await getRunnerUpRank()).toBe(1);

    await runConsole(server, 'accounts', 'restore', leader.email);
    expect(await getRunnerUpRank()).toBe(2);
  });

  it('names an unknown email', async () => {
    await expect(runConsole(server, 'accounts', 'suspend', 'nobody@example.com')).rejects.toThrow(
      '"nobody@example.com" was not found',
    );
  });
});

describe("a suspended candidate's applications", () => {
  it("are withdrawn in the recruiter's list and counts", async () => {
    const { recruiter, job, candidate } = await createJobWithApplicant(server, { status: 'shortlisted' });

    const output = await runConsole(server, 'accounts', 'suspend', candidate.email);

    expect(output).toContain('Applications withdrawn: 1.');
    expect((await recruiter.client.get(`/jobs/${job.id}/applications`)).body).toMatchObject({
      items: [{ status: 'withdrawn' }],
      statusCounts: [{ status: 'withdrawn', count: 1 }],
    });
  });

  it('lose the email in the export', async () => {
    const { recruiter, job, candidate } = await createJobWithApplicant(server);

    await runConsole(server, 'accounts', 'suspend', candidate.email);

    const { text } = await recruiter.client.get(`/jobs/${job.id}/applications/export`).expect(200);
    expect(text).toContain('withdrawn');
    expect(text).not.toContain(candidate.email);
  });

  it("refresh the recruiter's open list", async () => {
    const { recruiter, job, candidate } = await createJobWithApplicant(server);
    const event = waitForEvent(await connectSocket(server.origin, recruiter.sessionToken), 'applicants:changed');

    await runConsole(server, 'accounts', 'suspend', candidate.email);

    expect(await event).toEqual({ jobId: job.id });
  });

  it('exclude one that was being sent during the suspension', async () => {
    const { job } = await createPostedJob(server);
    const candidate = await createCandidate(server);

    await interleaveOperations(server, `SELECT FROM users WHERE id = '${candidate.id}'`, [
      () => server.app.get(SuspensionsService).suspendAccount(candidate.email),
      () => candidate.client.post(`/jobs/${job.id}/applications`).send({}).expect(403),
    ]);

    expect(await server.manager.countBy(Application, { jobId: job.id })).toBe(0);
  });
});

describe("a suspended account's mailbox", () => {
  it('cannot register with a tag', async () => {
    const { email } = await createCandidate(server);

    await runConsole(server, 'accounts', 'suspend', email);

    await expect(createUser(server, { email: addTag(email) })).rejects.toMatchObject({ code: 'account_suspended' });
  });

  it('cannot register again after the account is deleted', async () => {
    const candidate = await createCandidate(server);
    await runConsole(server, 'accounts', 'suspend', candidate.email);

    await deleteAccount(candidate);

    await expect(createUser(server, { email: candidate.email })).rejects.toMatchObject({ code: 'account_suspended' });
  });

  it('stays blocked after deletion when another of its accounts was restored', async () => {
    const email = generateEmail();
    const [user, taggedUser] = [
      await createUser(server, { email }),
      await createUser(server, { email: addTag(email) }),
    ];
    await runConsole(server, 'accounts', 'suspend', user.email);
    await runConsole(server, 'accounts', 'restore', taggedUser.email);

    await deleteAccount(user);

    await expect(createUser(server, { email })).rejects.toMatchObject({ code: 'account_suspended' });
  });

  it('is not unblocked through an address that has no account', async () => {
    const { email } = await createCandidate(server);
    await runConsole(server, 'accounts', 'suspend', email);

    await expect(runConsole(server, 'accounts', 'restore', addTag(email))).rejects.toThrow(`belongs to "${email}"`);
  });

  it('registers again after deletion and a restore', async () => {
    const candidate = await createCandidate(server);
    await runConsole(server, 'accounts', 'suspend', candidate.email);
    await deleteAccount(candidate);

    const output = await runConsole(server, 'accounts', 'restore', candidate.email.toUpperCase());

    expect(output).toContain('Its mailbox can register again.');
    expect((await createUser(server, { email: candidate.email })).id).not.toBe(candidate.id);
  });
});

it('names an email that has neither an account nor a block in a restore', async () => {
  await expect(runConsole(server, 'accounts', 'restore', 'nobody@example.com')).rejects.toThrow(
    '"nobody@example.com" was not found',
  );
});
