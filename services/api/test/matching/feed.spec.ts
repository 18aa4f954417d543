import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { CandidateProfile, HiddenCompany, Job, TrackScore } from '../../src/database/entities/index.js';
import { computeMatch } from '../../src/matching/scoring/match-scorer.js';
import { createApplication } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { closeAllJobs, listAllMatches, updateJob, updateJobs } from '../factories/matching.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let recruiter;
let candidate;

beforeEach(async () => {
  await closeAllJobs(server);
  recruiter = await createRecruiter(server);
  candidate = await createCandidate(server);
});

async function getFeed(query = {}) {
  return (await candidate.client.get('/matches').query(query).expect(200)).body;
}

async function getTitles(query = {}) {
  return (await getFeed(query)).items.map((item) => item.job.title);
}

describe('GET /matches', () => {
  it('returns each open job with its score and reason', async () => {
    const job = await createJob(server, recruiter);
    await createJob(server, recruiter, { state: 'draft' });
    await createJob(server, recruiter, { state: 'closed' });

    expect(await getFeed()).toEqual({
      items: [
        {
          job: expect.objectContaining({
            id: job.id,
            company: { id: recruiter.companyId, name: 'Paylekha', logoUrl: null },
          }),
          score: expect.any(Number),
          reason: expect.stringContaining('You have 2 of 3 skills'),
          applied: false,
          saved: false,
        },
      ],
      nextCursor: null,
      totalCount: 1,
    });
  });

  it('equals a brute-force sort across all pages', async () => {
    const skills = fc.subarray(['Java', 'SQL', 'React', 'Tally', 'Spring', 'Sales', 'Kathak'], { minLength: 1 });
    const jobFields = fc.record({
      title: fc.constantFrom('Java Developer', 'Accountant', 'Senior Web Developer', 'Sales Trainee'),
      location: fc.constantFrom('Pune', 'Bangalore'),
      publishedAt: fc.constantFrom(new Date('2026-01-01'), new Date('2026-02-01')),
      skills,
    });
    const jobs = [];
    for (const fields of fc.sample(jobFields, { seed: 1, numRuns: 60 }))
      jobs.push(await createJob(server, recruiter, fields));

    for (const candidateSkills of fc.sample(skills, { seed: 2, numRuns: 4 })) {
      const profile = { skills: candidateSkills, degree: 'B.Com', city: 'Pune', bio: '' };
      const { client } = await createCandidate(server, profile);
      const expected = jobs
        .map((job) => ({ job, ...computeMatch({ ...profile, testScores: {}, labCounts: {} }, job) }))
        .sort((a, b) => b.score - a.score || b.job.publishedAt - a.job.publishedAt || (a.job.id < b.job.id ? -1 : 1))
        .map(({ job, score, reason }) => ({ job: { id: job.id }, score, reason }));

      expect(await listAllMatches(client, { limit: 7 })).toMatchObject(expected);
    }
  });

  it('sorts by date across pages', async () => {
    await createJob(server, recruiter, { title: 'Second', publishedAt: new Date('2026-02-01') });
    await createJob(server, recruiter, { title: 'Third', publishedAt: new Date('2026-03-01'), skills: ['Tally'] });
    await createJob(server, recruiter, { title: 'First', publishedAt: new Date('2026-01-01') });

    const items = await listAllMatches(candidate.client, { sort: 'date', limit: 2 });

    expect(items.map((item) => item.job.title)).toEqual(['Third', 'Second', 'First']);
  });

  it('repeats no job when a better one is published between pages', async () => {
    await createJob(server, recruiter, { title: 'Good' });
    await createJob(server, recruiter, { title: 'Weak', skills: ['Tally'] });
    const { nextCursor } = await getFeed({ limit: 1 });

    await createJob(server, recruiter, { title: 'Best', skills: ['Java'] });

    expect(await getTitles({ cursor: nextCursor })).toEqual(['Weak']);
  });

  it('keeps a page of 20 within 13 KB', async () => {
    const company = await createRecruiter(server, {
      name: 'Nilgiri Stack Technologies',
      logoKey: `logos/${candidate.id}.webp`,
    });
    const fields = {
      title: 'Graduate Software Engineer, Payments Platform',
      location: 'Hyderabad, Chennai, Bengaluru',
    };
    for (let count = 0; count < 21; count++) await createJob(server, company, fields);

    const response = await candidate.client.get('/matches').expect(200);

    expect(response.body.items).toHaveLength(20);
    expect(Buffer.byteLength(response.text)).toBeLessThanOrEqual(13_000);
  });

  it('marks applied and saved jobs', async () => {
    const appliedJob = await createJob(server, recruiter, { skills: ['Java'] });
    const savedJob = await createJob(server, recruiter);
    await createApplication(server, candidate, appliedJob);
    await candidate.client.put(`/me/saved-jobs/${savedJob.id}`).expect(204);

    expect((await getFeed()).items).toMatchObject([
      { applied: true, saved: false },
      { applied: false, saved: true },
    ]);
  });

  it('leaves out the jobs of a hidden company', async () => {
    await createJob(server, recruiter);
    await createJob(server, await createRecruiter(server), { title: 'Visible' });
    await server.manager.insert(HiddenCompany, {
      candidateId: candidate.id,
      companyId: recruiter.companyId,
      createdAt: new Date(),
    });

    expect(await getFeed()).toMatchObject({ items: [{ job: { title: 'Visible' } }], totalCount: 1 });
  });

  it.each([
    ['no skills', () => createCandidate(server, { skills: [], complete: false })],
    ['no profile', () => createUser(server, { role: 'candidate' })],
  ])('gives no matches to a candidate with %s', async (_, createViewer) => {
    await createJob(server, recruiter);
    const { client } = await createViewer();

    await client.get('/matches').expect(200, { items: [], nextCursor: null, totalCount: 0 });
  });

  it.each([
    { cursor: 'abc' },
    { limit: '1e9' },
    { type: 'gig' },
    { sort: 'pay' },
    { query: 'a\0b' },
    { minSalary: -1 },
  ])('refuses %j and names the field', async (query) => {
    const { body } = await candidate.client.get('/matches').query(query).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual(Object.keys(query));
  });
});

describe('the next request after a change', () => {
  it('reflects a job edit', async () => {
    const job = await createJob(server, recruiter);
    await getFeed();

    await updateJob(server, job, { title: 'Accountant', skills: ['Tally'] });

    expect(await getTitles({ query: 'java' })).toEqual([]);
    expect((await getFeed({ query: 'tally' })).items[0].reason).toContain('0 of 1');
  });

  it('drops a closed job and shows a new one', async () => {
    const job = await createJob(server, recruiter);
    await getFeed();

    await updateJob(server, job, { state: 'closed' });
    await createJob(server, recruiter, { title: 'New' });

    expect(await getFeed()).toMatchObject({ items: [{ job: { title: 'New' } }], totalCount: 1 });
  });

  it('reflects a profile edit', async () => {
    await createJob(server, recruiter);
    await getFeed();

    await server.manager.update(CandidateProfile, candidate.id, { skills: ['Java', 'SQL', 'Docker'] });

    expect((await getFeed()).items[0].reason).toContain('all 3 skills');
  });

  it('reflects a test score', async () => {
    await createJob(server, recruiter);
    await getFeed();

    await server.manager.insert(TrackScore, {
      candidateId: candidate.id,
      track: 'java',
      bestScore: 85,
      firstScore: 60,
      attemptCount: 2,
    });

    expect((await getFeed()).items[0].reason).toBe('You have 2 of 3 skills, and scored 85 in Java.');
  });

  it('counts every job of a write that spans several load batches', async () => {
    const { id, ...draft } = await createJob(server, recruiter, { state: 'draft' });
    const { identifiers } = await server.manager.insert(
      Job,
      Array.from({ length: 1100 }, () => ({ ...draft })),
    );
    await getFeed();

    await updateJobs(server, [{ id }, ...identifiers], { state: 'open', publishedAt: new Date() });

    expect((await getFeed()).totalCount).toBe(1101);
  });

  it('counts every job that concurrent writers published', async () => {
    const publishAndRead = () => createJob(server, recruiter).then(() => getFeed());

    await Promise.all(Array.from({ length: 8 }, publishAndRead));

    expect((await getFeed()).totalCount).toBe(8);
  });
});

describe('search and filters', () => {
  beforeEach(async () => {
    const other = await createRecruiter(server, { name: "O'Neil & Sons" });
    const noSalary = { salaryMin: null, salaryMax: null };
    await createJob(server, recruiter, { title: 'Backend Engineer', skills: ['Java', 'AWS'], location: 'Noida, Pune' });
    await createJob(server, recruiter, {
      title: 'ReactJS Developer',
      skills: ['JavaScript'],
      remote: true,
      ...noSalary,
    });
    await createJob(server, other, {
      title: '100% Game Developer',
      skills: ['C++'],
      type: 'contract',
      salaryMax: 900_000,
    });
    await createJob(server, other, {
      title: 'Intern, 1000 seats',
      skills: ['C'],
      type: 'internship',
      salaryMin: 60_000,
      salaryMax: null,
    });
  });

  it.each([
    [{ query: 'aws' }, ['Backend Engineer']],
    [{ query: 'Amazon Web Services' }, ['Backend Engineer']],
    [{ query: 'java' }, ['Backend Engineer']],
    [{ query: 'react' }, ['ReactJS Developer']],
    [{ query: 'devel' }, ['100% Game Developer', 'ReactJS Developer']],
    [{ query: 'paylekha developer' }, ['ReactJS Developer']],
    [{ query: 'c++' }, ['100% Game Developer']],
    [{ query: 'c' }, ['Intern, 1000 seats']],
    [{ query: '100%' }, ['100% Game Developer']],
    [{ query: "o'neil & sons" }, ['100% Game Developer', 'Intern, 1000 seats']],
    [{ query: '%' }, []],
    [{ city: 'Pune' }, ['Backend Engineer']],
    [{ city: 'Delhi NCR' }, ['Backend Engineer']],
    [{ city: 'bangalore', type: 'contract' }, ['100% Game Developer']],
    [{ remote: true }, ['ReactJS Developer']],
    [{ remote: false, query: 'developer' }, ['100% Game Developer']],
    [{ minSalary: 700_000 }, ['100% Game Developer', 'Intern, 1000 seats']],
  ])('%j finds %j', async (query, expected) => {
    expect((await getTitles(query)).toSorted()).toEqual(expected);
  });
});

describe('GET /companies/{id}/jobs', () => {
  it("lists only that company's open jobs, best match first", async () => {
    await createJob(server, recruiter, { title: 'Good' });
    await createJob(server, recruiter, { title: 'Weak', skills: ['Tally'] });
    await createJob(server, recruiter, { state: 'closed' });
    await createJob(server, await createRecruiter(server));

    const { body } = await candidate.client.get(`/companies/${recruiter.companyId}/jobs`).expect(200);

    expect(body).toMatchObject({ items: [{ job: { title: 'Good' } }, { job: { title: 'Weak' } }], totalCount: 2 });
  });

  it('answers 404 for an unknown company', async () => {
    await candidate.client.get(`/companies/${candidate.id}/jobs`).expect(404);
  });
});
