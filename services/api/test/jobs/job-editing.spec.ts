import { describe, expect, it } from 'vitest';
import { Job } from '../../src/database/entities/index.js';
import { RATE_LIMITS } from '../../src/rate-limits/rate-limits.js';
import { RateLimitsService } from '../../src/rate-limits/rate-limits.service.js';
import { createJob } from '../factories/jobs.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';
import { JOB_INPUT } from './job-input.js';

const server = useTestServer();

async function postJob(fields) {
  const recruiter = await createRecruiter(server);
  return recruiter.client.post('/jobs').send({ ...JOB_INPUT, ...fields });
}

describe('creating a job', () => {
  it('stores it as a draft', async () => {
    const { status, body } = await postJob({});

    expect(status).toBe(201);
    expect(body).toMatchObject({
      ...JOB_INPUT,
      state: 'draft',
      nextStates: ['open'],
      salaryMin: null,
      publishedAt: null,
    });
  });

  it.each([
    [{ skills: ['C', 'C++', 'C#', '.NET'] }, { skills: ['C', 'C++', 'C#', '.NET'] }],
    [{ skills: ['ReactJS, react.js; Node JS'] }, { skills: ['React', 'Node.js'] }],
    [{ skills: ['x'.repeat(60)] }, { skills: ['x'.repeat(60)] }],
    [{ location: 'bangalore' }, { location: 'Bengaluru' }],
    [{ location: 'Kolar, Bengaluru(Chandapura +1)' }, { location: 'Kolar, Bengaluru(Chandapura +1)' }],
    [{ location: '', remote: true }, { location: 'Remote' }],
    [{ title: '<b>SDE</b>' }, { title: '<b>SDE</b>' }],
    [{ title: ' QA \n Intern ' }, { title: 'QA Intern' }],
  ])('stores %j as %j', async (fields, expectedFields) => {
    expect((await postJob(fields)).body).toMatchObject(expectedFields);
  });

  it.each([
    ['title', 'empty', ' '],
    ['title', 'too long', 'x'.repeat(121)],
    ['title', 'holding NUL', 'QA\u0000Intern'],
    ['description', 'too short', 'x'.repeat(49)],
    ['description', 'too long', 'x'.repeat(5001)],
    ['location', 'empty for an office job', ''],
    ['type', 'unknown', 'part-time'],
    ['skills', 'empty', []],
    ['skills', 'only separators', [' , ']],
    ['skills', 'more than 15', [Array.from({ length: 16 }, (_, index) => `Tool ${index}`).join()]],
    ['skills', 'too long', ['x'.repeat(61)]],
    ['state', 'sent by the client', 'open'],
  ])('names "%s" when it is %s', async (field, _description, value) => {
    const { status, body } = await postJob({ [field]: value });

    expect(status).toBe(400);
    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it('requires a company', async () => {
    const recruiter = await createUser(server, { role: 'recruiter' });

    const { body } = await recruiter.client.post('/jobs').send(JOB_INPUT).expect(409);

    expect(body.code).toBe('company_required');
  });

  it('refuses a candidate', async () => {
    const candidate = await createCandidate(server);

    await candidate.client.post('/jobs').send(JOB_INPUT).expect(403);
  });

  it('refuses a recruiter past the daily rate limit', async () => {
    const recruiter = await createRecruiter(server);
    await server.app.get(RateLimitsService).countRequest('jobsPerRecruiter', recruiter.id);
    await server.manager.query(
      'UPDATE rate_limit_counters SET hit_count = $1 WHERE expires_at = (SELECT max(expires_at) FROM rate_limit_counters)',
      [RATE_LIMITS.jobsPerRecruiter.maxCount],
    );

    await recruiter.client.post('/jobs').send(JOB_INPUT).expect(429);
  });
});

describe('editing a job', () => {
  it('changes only the fields that are sent', async () => {
    const recruiter = await createRecruiter(server);
    const job = await createJob(server, recruiter, { remote: true });

    const { body } = await recruiter.client.patch(`/jobs/${job.id}`).send({ title: 'Java Trainee' }).expect(200);

    expect(body).toMatchObject({
      title: 'Java Trainee',
      remote: true,
      salaryMin: 450_000,
      skills: job.skills,
      state: 'open',
    });
  });

  it('asks for a city when a job located "Remote" stops being remote', async () => {
    const recruiter = await createRecruiter(server);
    const job = await createJob(server, recruiter, { location: 'Remote', remote: true });

    const { body } = await recruiter.client.patch(`/jobs/${job.id}`).send({ remote: false }).expect(400);

    expect(body.fieldErrors).toHaveProperty('location');
  });

  it('clears a salary with null', async () => {
    const recruiter = await createRecruiter(server);
    const job = await createJob(server, recruiter);

    const { body } = await recruiter.client.patch(`/jobs/${job.id}`).send({ salaryMax: null }).expect(200);

    expect(body).toMatchObject({ salaryMin: 450_000, salaryMax: null });
  });

  it.each([
    ['null for a required field', { title: null }, 'title'],
    ['a minimum above the stored maximum', { salaryMin: '7 LPA' }, 'salaryMax'],
    ['a type that would turn the stored yearly salary into a monthly one', { type: 'internship' }, 'salaryMin'],
  ])('refuses %s', async (_description, changes, field) => {
    const recruiter = await createRecruiter(server);
    const job = await createJob(server, recruiter);

    const { body } = await recruiter.client.patch(`/jobs/${job.id}`).send(changes).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it("does not find another recruiter's job", async () => {
    const job = await createJob(server, await createRecruiter(server));
    const { client } = await createRecruiter(server);

    await client.get(`/me/jobs/${job.id}`).expect(404);
    await client.patch(`/jobs/${job.id}`).send({ title: 'Java Trainee' }).expect(404);
    await client.put(`/jobs/${job.id}/state`).send({ state: 'closed' }).expect(404);
    await client.post(`/jobs/${job.id}/close-and-reject`).send({}).expect(404);
    await client.delete(`/jobs/${job.id}`).expect(404);

    expect(await server.manager.findOneBy(Job, { id: job.id })).toEqual(job);
  });

  it("shows every write in a candidate's next feed request", async () => {
    const { client } = await createRecruiter(server);
    const candidate = await createCandidate(server);
    const listTitles = async () =>
      (await candidate.client.get('/matches').query({ query: 'Cartographer' })).body.items.map(({ job }) => job.title);
    const { body: job } = await client.post('/jobs').send({ ...JOB_INPUT, title: 'Cartographer' });
    expect(await listTitles()).toEqual([]);

    await client.put(`/jobs/${job.id}/state`).send({ state: 'open' });
    expect(await listTitles()).toEqual(['Cartographer']);

    await client.patch(`/jobs/${job.id}`).send({ title: 'Junior Cartographer' });
    expect(await listTitles()).toEqual(['Junior Cartographer']);

    await client.delete(`/jobs/${job.id}`);
    expect(await listTitles()).toEqual([]);
  });
});
