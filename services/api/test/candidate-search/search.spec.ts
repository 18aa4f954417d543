import { beforeEach, describe, expect, it } from 'vitest';
import { User } from '../../src/database/entities/index.js';
import { createApplication } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { setBestScore } from '../factories/rankings.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let recruiter;

beforeEach(async () => {
  await server.manager.query(`
    UPDATE candidate_profiles SET searchable = false;
    UPDATE candidate_changes SET transaction_id = txid_current();
    TRUNCATE rank_standings, rank_point_counts`);
  recruiter = await createRecruiter(server, { plan: 'pro' });
});

async function createListedCandidate({ score = 0, ...profile }) {
  const candidate = await createCandidate(server, { searchable: true, ...profile });
  server.clock.advanceSeconds(1);
  if (score) await setBestScore(server, candidate, 'java', score);
  return candidate;
}

/** Reads every page. */
async function searchCandidates(query = {}) {
  const { body } = await recruiter.client
    .get('/candidates')
    .query({ limit: 2, ...query })
    .expect(200);
  return body.nextCursor
    ? [...body.items, ...(await searchCandidates({ ...query, cursor: body.nextCursor }))]
    : body.items;
}

async function searchNames(query = {}) {
  return (await searchCandidates(query)).map(({ name }) => name);
}

describe('access', () => {
  it.each(['free', 'premium'] as const)('refuses the %s plan', async (plan) => {
    const { client } = await createRecruiter(server, { plan });

    const { body } = await client.get('/candidates').expect(403);

    expect(body).toMatchObject({ code: 'plan_limit_reached', limit: 'candidateSearch' });
  });

  it.each([false, true])('lists only candidates who may be found (sorted by match: %s)', async (isByMatch) => {
    await createListedCandidate({ name: 'Listed' });
    await createListedCandidate({ name: 'Opted out', searchable: false, score: 90 });
    await server.manager.update(User, (await createListedCandidate({})).id, { suspendedAt: server.clock.now() });
    await server.manager.update(User, (await createListedCandidate({})).id, { deletedAt: server.clock.now() });
    const hider = await createListedCandidate({ name: 'Hid the company', score: 80 });
    await hider.client.put(`/me/hidden-companies/${recruiter.companyId}`);

    expect(await searchNames(isByMatch ? { jobId: (await createJob(server, recruiter)).id } : {})).toEqual(['Listed']);
  });

  it('returns no email, résumé or bio', async () => {
    const { id } = await createListedCandidate({ score: 85, gradYear: 2026, bio: 'Write to asha@example.com' });

    expect(await searchCandidates()).toEqual([
      {
        id,
        name: 'Asha Menon',
        degree: 'B.Tech Computer Science',
        college: 'Kaveri Institute of Technology',
        gradYear: 2026,
        city: 'Bengaluru',
        skills: ['Java', 'SQL'],
        rank: 1,
        highlighted: false,
        testScores: [{ track: 'java', bestScore: 85 }],
        match: null,
        invitedJobIds: [],
        appliedJobIds: [],
      },
    ]);
  });

  it('does not show applications to other companies', async () => {
    const candidate = await createListedCandidate({});
    const ownJob = await createJob(server, recruiter);
    await createApplication(server, candidate, ownJob);
    await createApplication(server, candidate, await createJob(server, await createRecruiter(server)));

    expect(await searchCandidates()).toMatchObject([{ appliedJobIds: [ownJob.id] }]);
  });

  it("does not find another recruiter's job", async () => {
    const job = await createJob(server, await createRecruiter(server));

    await recruiter.client.get('/candidates').query({ jobId: job.id }).expect(404);
  });
});

describe('sorted by rank', () => {
  it('pages through the ranked candidates, then the unranked ones', async () => {
    for (const [index, score] of [0, 70, 90, 0, 70, 70, 0, 0].entries()) {
      await createListedCandidate({ name: `Candidate ${index}`, score });
    }

    const results = await searchCandidates();

    expect(results.map(({ rank }) => rank)).toEqual([1, 2, 3, 4, null, null, null, null]);
    expect(new Set(results.map(({ id }) => id)).size).toBe(8);
  });

  it('highlights a Pro candidate without moving them', async () => {
    await createListedCandidate({ plan: 'pro', score: 50 });
    await createListedCandidate({ plan: 'premium', score: 60 });

    expect(await searchCandidates()).toMatchObject([{ highlighted: false }, { highlighted: true }]);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await createListedCandidate({ name: 'Asha', skills: ['C', 'React'], city: 'Bengaluru', score: 90 });
    await createListedCandidate({ name: 'Bala', skills: ['C++', 'React', 'Node.js'], city: 'Pune', score: 80 });
    await createListedCandidate({ name: 'प्रिया', skills: ['C#', 'Pottery'], city: 'Pune' });
  });

  describe.each(['rank', 'match'])('sorted by %s', (sort) => {
    it.each([
      [{ skill: 'c' }, ['Asha']],
      [{ skill: 'c++' }, ['Bala']],
      [{ skill: 'pottery' }, ['प्रिया']],
      [{ skill: 'ReactJS, Node JS' }, ['Bala']],
      [{ city: 'bangalore' }, ['Asha']],
      [{ maxRank: 1 }, ['Asha']],
      [{ maxRank: 100, city: 'Pune' }, ['Bala']],
      [{ maxRank: 100, skill: 'C#' }, []],
      [{ skill: '100%' }, []],
      [{ skill: "o'neil", city: 'a & b' }, []],
    ])('finds for %j the candidates %j', async (query, expectedNames) => {
      const jobId = sort === 'match' ? (await createJob(server, recruiter)).id : undefined;

      expect(await searchNames({ ...query, jobId })).toEqual(expectedNames);
    });
  });
});

it.each([
  ['cursor', 'abc'],
  ['maxRank', '0'],
  ['jobId', '42'],
  ['skill', 'a\u0000'],
])('names the parameter in %s=%j', async (name, value) => {
  const { body } = await recruiter.client
    .get('/candidates')
    .query({ [name]: value })
    .expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual([name]);
});

it('sorts by the match score that each candidate sees for the job', async () => {
  const skills = ['Java', 'SQL', 'Docker', 'Spring Boot', 'Tally'];
  const job = await createJob(server, recruiter, { skills: skills.slice(0, 3) });
  const expectedResults = [];
  // The bits of `mask` select every subset of the skills.
  for (let mask = 0; mask < 2 ** skills.length; mask++) {
    const candidate = await createListedCandidate({
      skills: skills.filter((_skill, index) => mask & (1 << index)),
      degree: mask % 3 ? 'B.Tech Computer Science' : 'B.Com',
      city: mask % 5 ? 'Bengaluru' : 'Kochi',
    });
    const { body } = await candidate.client.get(`/jobs/${job.id}`);
    expectedResults.push({ id: candidate.id, match: { score: body.match.score } });
  }
  expectedResults.sort((first, second) => second.match.score - first.match.score || (first.id < second.id ? -1 : 1));

  expect(await searchCandidates({ jobId: job.id, limit: 3 })).toMatchObject(expectedResults);
});

it('puts the candidate with more rank points first among equal matches', async () => {
  const job = await createJob(server, recruiter, {
    title: 'Staff Nurse',
    description: 'Care for patients on the ward.',
    skills: ['Nursing'],
  });
  for (const score of [10, 20, 0, 15]) await createListedCandidate({ score });

  expect((await searchCandidates({ jobId: job.id })).map(({ rank }) => rank)).toEqual([1, 2, 3, null]);
});
