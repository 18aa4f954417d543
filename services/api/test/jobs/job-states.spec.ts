import { addDays } from 'date-fns';
import { expect, it } from 'vitest';
import { Entitlement, Job } from '../../src/database/entities/index.js';
import { createApplicant } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function createJobs(recruiter, state, jobCount) {
  return Promise.all(Array.from({ length: jobCount }, () => createJob(server, recruiter, { state })));
}

function setState(recruiter, job, state) {
  return recruiter.client.put(`/jobs/${job.id}/state`).send({ state });
}

it.each([
  ['free', 2],
  ['premium', 10],
] as const)('keeps the job a draft when a %s recruiter already has %i open jobs', async (plan, openJobCount) => {
  const recruiter = await createRecruiter(server, { plan });
  await createJobs(recruiter, 'open', openJobCount);
  const draft = await createJob(server, recruiter, { state: 'draft' });

  const { body } = await setState(recruiter, draft, 'open').expect(403);

  expect(body).toMatchObject({ code: 'plan_limit_reached', limit: 'openJobs' });
  expect((await recruiter.client.get(`/me/jobs/${draft.id}`)).body.state).toBe('draft');
});

it('lets a Pro recruiter open an eleventh job', async () => {
  const recruiter = await createRecruiter(server, { plan: 'pro' });
  await createJobs(recruiter, 'open', 10);

  await setState(recruiter, await createJob(server, recruiter, { state: 'draft' }), 'open').expect(200);
});

it('opens only two of 20 drafts that a Free recruiter publishes at once', async () => {
  const recruiter = await createRecruiter(server);
  const drafts = await createJobs(recruiter, 'draft', 20);

  const responses = await Promise.all(drafts.map((draft) => setState(recruiter, draft, 'open')));

  expect(responses.filter(({ status }) => status === 403)).toHaveLength(18);
  expect(await server.manager.countBy(Job, { companyId: recruiter.companyId, state: 'open' })).toBe(2);
});

it('counts a reopened job, and not a closed one, toward the limit', async () => {
  const recruiter = await createRecruiter(server);
  const [openJob] = await createJobs(recruiter, 'open', 2);
  const closedJob = await createJob(server, recruiter, { state: 'closed' });
  await setState(recruiter, closedJob, 'open').expect(403);

  await setState(recruiter, openJob, 'closed').expect(200);

  await setState(recruiter, closedJob, 'open').expect(200);
});

it('accepts a repeated publish at the limit', async () => {
  const recruiter = await createRecruiter(server);
  const [job] = await createJobs(recruiter, 'open', 2);

  await setState(recruiter, job, 'open').expect(200);
});

it('keeps the first publication time when a job reopens', async () => {
  const recruiter = await createRecruiter(server);
  const job = await createJob(server, recruiter, { state: 'closed' });
  server.clock.setTime(addDays(server.clock.now(), 3));

  const { body } = await setState(recruiter, job, 'open').expect(200);

  expect(body.publishedAt).toBe(job.publishedAt?.toISOString());
});

it.each([
  ['open', 'draft'],
  ['closed', 'draft'],
  ['draft', 'closed'],
] as const)('refuses a change from %s to %s', async (state, nextState) => {
  const recruiter = await createRecruiter(server);

  const { body } = await setState(recruiter, await createJob(server, recruiter, { state }), nextState).expect(409);

  expect(body.code).toBe('invalid_job_state');
});

it('keeps jobs open and editable after the plan expires', async () => {
  const recruiter = await createRecruiter(server, { plan: 'premium' });
  const [job] = await createJobs(recruiter, 'open', 3);
  await server.manager.update(Entitlement, { userId: recruiter.id }, { expiresAt: server.clock.now() });

  await recruiter.client.patch(`/jobs/${job.id}`).send({ title: 'Java Trainee' }).expect(200);

  expect((await recruiter.client.get('/me/jobs')).body.openJobQuota).toMatchObject({ used: 3, limit: 2, remaining: 0 });
});

it('blocks publishing above the Free limit after the plan expires', async () => {
  const recruiter = await createRecruiter(server, { plan: 'premium' });
  await createJobs(recruiter, 'open', 2);
  const [draft] = await createJobs(recruiter, 'draft', 1);
  await server.manager.update(Entitlement, { userId: recruiter.id }, { expiresAt: server.clock.now() });

  const { body } = await setState(recruiter, draft, 'open').expect(403);

  expect(body.code).toBe('plan_limit_reached');
});

it('keeps applicants readable after the plan expires', async () => {
  const recruiter = await createRecruiter(server, { plan: 'premium' });
  const jobs = await createJobs(recruiter, 'open', 3);
  const { application } = await createApplicant(server, jobs[2]);
  await server.manager.update(Entitlement, { userId: recruiter.id }, { expiresAt: server.clock.now() });

  const { body } = await recruiter.client.get(`/jobs/${jobs[2].id}/applications`).expect(200);

  expect(body.items).toMatchObject([{ id: application.id }]);
});
