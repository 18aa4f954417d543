import { describe, expect, it } from 'vitest';
import { Application } from '../../src/database/entities/index.js';
import { createApplicant, createJobWithApplicant, createPostedJob } from '../factories/applications.js';
import { listFeedJobIds } from '../factories/matching.js';
import { createCandidate } from '../factories/users.js';
import { runConsole } from '../support/console.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const REASON = 'The job asks candidates for a fee.';

function takeDownJob(job) {
  return runConsole(server, 'jobs', 'take-down', job.id, '--reason', REASON);
}

describe('jobs take-down', () => {
  it('removes the job from the feed and its page', async () => {
    const { job } = await createPostedJob(server);
    const candidate = await createCandidate(server);
    expect(await listFeedJobIds(candidate)).toContain(job.id);

    await takeDownJob(job);

    expect(await listFeedJobIds(candidate)).not.toContain(job.id);
    await candidate.client.get(`/jobs/${job.id}`).expect(404);
  });

  it('tells the recruiter why', async () => {
    const { recruiter, job } = await createPostedJob(server);

    await takeDownJob(job);

    expect((await recruiter.client.get('/notifications')).body.items).toMatchObject([
      { type: 'job_taken_down', jobId: job.id },
    ]);
    expect((await recruiter.client.get('/me/jobs')).body.items).toMatchObject([
      { takedownReason: REASON, nextStates: [] },
    ]);
  });

  it('stops the recruiter from reopening or editing the job', async () => {
    const { recruiter, job } = await createPostedJob(server);

    await takeDownJob(job);

    const { body } = await recruiter.client.put(`/jobs/${job.id}/state`).send({ state: 'open' }).expect(409);
    expect(body.code).toBe('job_taken_down');
    await recruiter.client.patch(`/jobs/${job.id}`).send({ title: 'Java Trainee' }).expect(409);
  });

  it('rejects and notifies the applicants', async () => {
    const { job, candidate } = await createJobWithApplicant(server);

    await takeDownJob(job);

    expect((await candidate.client.get('/applications')).body.items).toMatchObject([{ status: 'rejected' }]);
    expect((await candidate.client.get('/notifications')).body.items).toMatchObject([{ type: 'job_deleted' }]);
  });

  it('sends every rejection to its socket before the command exits', async () => {
    const { job } = await createPostedJob(server);
    const applicants = await Promise.all(Array.from({ length: 20 }, () => createApplicant(server, job)));
    const sockets = await Promise.all(
      applicants.map(({ candidate }) => connectSocket(server.origin, candidate.sessionToken)),
    );
    const events = sockets.map((socket) => waitForEvent(socket, 'application:status'));

    await takeDownJob(job);

    expect(await Promise.all(events)).toMatchObject(applicants.map(() => ({ status: 'rejected' })));
  });

  it("ends the recruiter's access to the applicants' emails and résumés", async () => {
    const { recruiter, job, candidate, application } = await createJobWithApplicant(server);

    await takeDownJob(job);

    const { body } = await recruiter.client.get(`/applications/${application.id}/applicant`).expect(200);
    expect(body.candidate).toMatchObject({ email: null, resume: null });
    await recruiter.client.get(`/applications/${application.id}/resume`).expect(404);
    const { text } = await recruiter.client.get(`/jobs/${job.id}/applications/export`).expect(200);
    expect(text).not.toContain(candidate.email);
  });

  it('does not count its rejections as replies of the company', async () => {
    const { job, application } = await createJobWithApplicant(server);

    await takeDownJob(job);

    expect(await server.manager.findOneBy(Application, { id: application.id })).toMatchObject({ firstReplyAt: null });
  });

  it("resolves the job's reports", async () => {
    const { job, candidate } = await createJobWithApplicant(server);
    await candidate.client.post(`/jobs/${job.id}/reports`).send({ reason: 'asks_for_money' }).expect(204);

    await takeDownJob(job);

    expect(await runConsole(server, 'reports', 'list')).not.toContain(job.id);
  });
});

describe('stats', () => {
  it('counts sign-ups, jobs and applications by Indian calendar day', async () => {
    server.clock.setTime(new Date('2020-03-01T23:50:00+05:30'));
    await createJobWithApplicant(server);
    server.clock.setTime(new Date('2020-03-02T00:10:00+05:30'));
    await createCandidate(server);

    const output = await runConsole(server, 'stats', '--days', '3');

    expect(output.split('\n').map((line) => line.trim().split(/ +/))).toEqual([
      ['Date', 'Sign-ups', 'Jobs', 'Applications'],
      ['2020-03-02', '1', '0', '0'],
      ['2020-03-01', '2', '1', '1'],
      ['2020-02-29', '0', '0', '0'],
    ]);
  });
});
