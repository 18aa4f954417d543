import { describe, expect, it } from 'vitest';
import { Application, Notification } from '../../src/database/entities/index.js';
import { createJobWithApplicant, createPostedJob } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function listNotificationTypes(user) {
  return (await server.manager.findBy(Notification, { userId: user.id })).map(({ type }) => type);
}

describe('deleting a job', () => {
  it.each([
    ['applied', 'rejected', ['job_deleted']],
    ['interview', 'rejected', ['job_deleted']],
    ['offered', 'offered', ['job_deleted']],
    ['rejected', 'rejected', []],
    ['withdrawn', 'withdrawn', []],
  ] as const)(
    'leaves an application that was %s as %s, with the notifications %j',
    async (status, expectedStatus, expectedTypes) => {
      const { recruiter, job, candidate, application } = await createJobWithApplicant(server, { status });

      await recruiter.client.delete(`/jobs/${job.id}`).expect(204);

      expect((await candidate.client.get(`/applications/${application.id}`)).body.status).toBe(expectedStatus);
      expect(await listNotificationTypes(candidate)).toEqual(expectedTypes);
    },
  );

  it("sends the rejection to the candidate's socket", async () => {
    const { recruiter, job, candidate, application } = await createJobWithApplicant(server);
    const event = waitForEvent(await connectSocket(server.origin, candidate.sessionToken), 'application:status');

    await recruiter.client.delete(`/jobs/${job.id}`);

    expect(await event).toMatchObject({ applicationId: application.id, status: 'rejected' });
  });

  it('removes it from the list and the quota', async () => {
    const { recruiter, job } = await createPostedJob(server);

    await recruiter.client.delete(`/jobs/${job.id}`);

    expect((await recruiter.client.get('/me/jobs')).body).toMatchObject({ items: [], openJobQuota: { used: 0 } });
  });

  it('does not let it reopen', async () => {
    const { recruiter, job } = await createPostedJob(server);

    await recruiter.client.delete(`/jobs/${job.id}`);

    await recruiter.client.put(`/jobs/${job.id}/state`).send({ state: 'open' }).expect(404);
  });

  it('leaves no active application when candidates apply at the same time', async () => {
    const { recruiter, job } = await createPostedJob(server);
    const candidates = await Promise.all(Array.from({ length: 10 }, () => createCandidate(server)));
    const requests = candidates.map(({ client }) => client.post(`/jobs/${job.id}/applications`).send({}));

    const responses = await Promise.all(requests.toSpliced(5, 0, recruiter.client.delete(`/jobs/${job.id}`)));

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await server.manager.countBy(Application, { jobId: job.id, status: 'applied' })).toBe(0);
  });
});

describe('closing a job', () => {
  it('keeps its applications', async () => {
    const { recruiter, job } = await createJobWithApplicant(server);

    const { body } = await recruiter.client.put(`/jobs/${job.id}/state`).send({ state: 'closed' }).expect(200);

    expect(body).toMatchObject({ state: 'closed', funnel: { applied: 1 } });
  });

  it('can reject the remaining applicants with a message', async () => {
    const { recruiter, job, candidate, application } = await createJobWithApplicant(server, { status: 'shortlisted' });

    await recruiter.client
      .post(`/jobs/${job.id}/close-and-reject`)
      .send({ message: 'The role is filled.' })
      .expect(200, { rejectedCount: 1 });

    const { history } = await server.manager.findOneByOrFail(Application, { id: application.id });
    expect(history.at(-1)).toMatchObject({ status: 'rejected', message: 'The role is filled.' });
    expect(await listNotificationTypes(candidate)).toEqual(['application_status']);
    expect((await recruiter.client.get(`/me/jobs/${job.id}`)).body.state).toBe('closed');
  });

  it('refuses a draft', async () => {
    const recruiter = await createRecruiter(server);
    const draft = await createJob(server, recruiter, { state: 'draft' });

    await recruiter.client.post(`/jobs/${draft.id}/close-and-reject`).send({}).expect(409);
  });
});
