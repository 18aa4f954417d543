import { describe, expect, it } from 'vitest';
import { Application, Notification } from '../../src/database/entities/index.js';
import { createApplication, createJobWithApplicant, createPostedJob } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function applyToJob(candidate, job, body = {}) {
  return candidate.client.post(`/jobs/${job.id}/applications`).send(body);
}

function countApplications(candidate) {
  return server.manager.countBy(Application, { candidateId: candidate.id });
}

async function createJobs(jobCount: number) {
  const recruiter = await createRecruiter(server);
  return Promise.all(Array.from({ length: jobCount }, () => createJob(server, recruiter)));
}

async function createCandidateWithApplications(applicationCount: number, options = {}) {
  const candidate = await createCandidate(server, options);
  for (const job of await createJobs(applicationCount)) await createApplication(server, candidate, job);
  return candidate;
}

describe('POST /jobs/{id}/applications', () => {
  it('creates an application that the candidate can read back', async () => {
    const { job } = await createPostedJob(server);
    const candidate = await createCandidate(server);

    const { body } = await applyToJob(candidate, job, { coverNote: ' I built a ledger. ' }).expect(201);

    expect(body).toMatchObject({
      status: 'applied',
      coverNote: 'I built a ledger.',
      history: [{ status: 'applied' }],
      nextStatuses: ['withdrawn'],
    });
    await candidate.client.get(`/applications/${body.id}`).expect(200, body);
  });

  it('shows the recruiter the match score that the candidate sees', async () => {
    const { recruiter, job } = await createPostedJob(server);
    const candidate = await createCandidate(server);
    await applyToJob(candidate, job).expect(201);

    const { body: feed } = await candidate.client.get(`/jobs/${job.id}`).expect(200);
    const { body: applicants } = await recruiter.client.get(`/jobs/${job.id}/applications`).expect(200);

    expect(applicants.items[0].matchScore).toBe(feed.match.score);
  });

  it('tells the recruiter live and in the inbox', async () => {
    const { recruiter, job } = await createPostedJob(server);
    const event = waitForEvent(await connectSocket(server.origin, recruiter.sessionToken), 'applicants:changed');

    await applyToJob(await createCandidate(server), job).expect(201);

    expect(await event).toEqual({ jobId: job.id });
    expect(await server.manager.findBy(Notification, { userId: recruiter.id })).toMatchObject([
      { type: 'new_applicants', jobId: job.id },
    ]);
  });

  it('refuses an incomplete profile', async () => {
    const { job } = await createPostedJob(server);

    const { body } = await applyToJob(await createCandidate(server, { complete: false }), job).expect(409);

    expect(body.code).toBe('profile_incomplete');
  });

  it('refuses a candidate with no profile', async () => {
    const { job } = await createPostedJob(server);

    const { body } = await applyToJob(await createUser(server, { role: 'candidate' }), job).expect(409);

    expect(body.code).toBe('profile_incomplete');
  });

  it.each([
    ['closed', { state: 'closed' }, 'job_not_open'],
    ['draft', { state: 'draft' }, 'not_found'],
    ['deleted', { state: 'closed', deletedAt: new Date() }, 'not_found'],
  ])('refuses a %s job', async (_name, fields, expectedCode) => {
    const job = await createJob(server, await createRecruiter(server), fields);

    const { body } = await applyToJob(await createCandidate(server), job);

    expect(body.code).toBe(expectedCode);
  });

  it('refuses a recruiter', async () => {
    const { recruiter, job } = await createPostedJob(server);

    await applyToJob(recruiter, job).expect(403);
  });

  it.each([
    ['1,001 characters', 'a'.repeat(1001)],
    ['a NUL character', 'a\u0000b'],
  ])('names the field when the cover note has %s', async (_name, coverNote) => {
    const { job } = await createPostedJob(server);

    const { body } = await applyToJob(await createCandidate(server), job, { coverNote }).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual(['coverNote']);
  });

  it('creates one application from 20 simultaneous requests', async () => {
    const { job } = await createPostedJob(server);
    const candidate = await createCandidate(server);

    const responses = await Promise.all(Array.from({ length: 20 }, () => applyToJob(candidate, job)));

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'already_applied')).toHaveLength(19);
    expect(await countApplications(candidate)).toBe(1);
  });

  it('allows no second application after a withdrawal', async () => {
    const { candidate, job } = await createJobWithApplicant(server, { status: 'withdrawn' });

    const { body } = await applyToJob(candidate, job).expect(409);

    expect(body.code).toBe('already_applied');
  });
});

describe('the monthly quota', () => {
  it('holds a Free candidate to 10 under simultaneous requests', async () => {
    const candidate = await createCandidate(server);

    const responses = await Promise.all((await createJobs(20)).map((job) => applyToJob(candidate, job)));

    expect(responses.filter(({ body }) => body.code === 'plan_limit_reached')).toHaveLength(10);
    expect(await countApplications(candidate)).toBe(10);
  });

  it('refunds nothing for a withdrawal', async () => {
    const candidate = await createCandidateWithApplications(9);
    const [tenthJob, eleventhJob] = await createJobs(2);
    await createApplication(server, candidate, tenthJob, { status: 'withdrawn' });

    await applyToJob(candidate, eleventhJob).expect(403);
  });

  it('resets at midnight IST on the first of the month', async () => {
    server.clock.setTime(new Date('2031-03-31T23:50:00+05:30'));
    const candidate = await createCandidateWithApplications(10);
    const { job } = await createPostedJob(server);
    await applyToJob(candidate, job).expect(403);

    server.clock.setTime(new Date('2031-04-01T00:10:00+05:30'));

    await applyToJob(candidate, job).expect(201);
  });

  it('does not limit a Premium candidate', async () => {
    const candidate = await createCandidateWithApplications(10, { plan: 'premium' });
    const { job } = await createPostedJob(server);

    await applyToJob(candidate, job).expect(201);
  });
});
