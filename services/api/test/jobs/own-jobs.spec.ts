import { subDays } from 'date-fns';
import { expect, it } from 'vitest';
import { APPLICATION_STATUSES } from '../../src/common/enums.js';
import { Match } from '../../src/database/entities/index.js';
import { createApplicant, createJobWithApplicant, createPostedJob } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('filters by state, and counts every state', async () => {
  const recruiter = await createRecruiter(server, { plan: 'premium' });
  const draft = await createJob(server, recruiter, { state: 'draft' });
  await createJob(server, recruiter);
  await createJob(server, recruiter);
  await createJob(server, recruiter, { state: 'closed', deletedAt: server.clock.now() });
  await createPostedJob(server);

  const { body } = await recruiter.client.get('/me/jobs?state=draft').expect(200);

  expect(body).toMatchObject({
    items: [{ id: draft.id }],
    stateCounts: { draft: 1, open: 2, closed: 0 },
    openJobQuota: { used: 2, limit: 10, remaining: 8 },
    plan: 'premium',
  });
});

it('counts applicants by status', async () => {
  const { recruiter, job } = await createJobWithApplicant(server);
  for (const status of APPLICATION_STATUSES) await createApplicant(server, job, { status });

  const { body } = await recruiter.client.get('/me/jobs').expect(200);

  expect(body.items[0]).toMatchObject({
    applicantCount: 8,
    activeCount: 5,
    funnel: { applied: 2, viewed: 1, shortlisted: 1, interview: 1, offered: 1 },
  });
});

it('counts the applicants who have had no reply for 14 days', async () => {
  const { recruiter, job } = await createPostedJob(server);
  const createdAt = subDays(server.clock.now(), 15);
  for (const status of ['applied', 'viewed', 'shortlisted'] as const)
    await createApplicant(server, job, { status, createdAt });
  await createApplicant(server, job, { createdAt: subDays(server.clock.now(), 13) });

  const { body } = await recruiter.client.get('/me/jobs').expect(200);

  expect(body).toMatchObject({ items: [{ waitingCount: 2 }], waitingCounts: { open: 2, closed: 0 } });
});

it('pages through the jobs, newest first', async () => {
  const recruiter = await createRecruiter(server);
  for (const age of [2, 1, 3]) {
    await createJob(server, recruiter, { title: `Age ${age}`, publishedAt: subDays(server.clock.now(), age) });
  }

  const { body: firstPage } = await recruiter.client.get('/me/jobs?limit=2');
  const { body: secondPage } = await recruiter.client.get('/me/jobs').query({ limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual(['Age 1', 'Age 2', 'Age 3']);
  expect(secondPage.nextCursor).toBeNull();
});

it.each([
  ['cursor', 'abc'],
  ['limit', '1e9'],
  ['state', 'deleted'],
])('names the parameter in %s=%s', async (name, value) => {
  const recruiter = await createRecruiter(server);

  const { body } = await recruiter.client
    .get('/me/jobs')
    .query({ [name]: value })
    .expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual([name]);
});

it("recomputes applicants' matches after an edit", async () => {
  const { recruiter, job, application } = await createJobWithApplicant(server, {}, { skills: ['Java', 'SQL'] });

  await recruiter.client.patch(`/jobs/${job.id}`).send({ skills: ['Java', 'SQL', 'AWS', 'Git'] });
  await server.runTasks();

  const match = await server.manager.findOneByOrFail(Match, { applicationId: application.id });
  expect(match.reason).toContain('2 of 4 skills');
});
