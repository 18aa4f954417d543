import { parse } from 'csv-parse/sync';
import { subDays } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';
import { createApplicant, createJobWithApplicant, createPostedJob } from '../factories/applications.js';
import { setBestScore } from '../factories/rankings.js';
import { createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function listApplicants({ recruiter, job }, query = {}) {
  return (await recruiter.client.get(`/jobs/${job.id}/applications`).query(query).expect(200)).body;
}

async function exportApplicants({ recruiter, job }, query = {}) {
  const { text } = await recruiter.client.get(`/jobs/${job.id}/applications/export`).query(query).expect(200);
  return { text, records: parse<Record<string, string>>(text, { bom: true, columns: true }) };
}

function getNames({ items }) {
  return items.map(({ candidate }) => candidate.name);
}

describe('a job with three applicants', () => {
  let posting;

  beforeAll(async () => {
    posting = await createPostedJob(server);
    const now = server.clock.now();
    const asha = await createApplicant(
      server,
      posting.job,
      { matchScore: 90, createdAt: subDays(now, 2) },
      { name: 'Asha', skills: ['C++'], city: 'Bengaluru', gradYear: 2030 },
    );
    const bala = await createApplicant(
      server,
      posting.job,
      { matchScore: 60, createdAt: subDays(now, 3), status: 'viewed' },
      { name: 'Bala', skills: ['C', 'React'], city: 'Pune', gradYear: 2031, plan: 'pro' },
    );
    await createApplicant(
      server,
      posting.job,
      { matchScore: 75, createdAt: subDays(now, 1) },
      { name: 'Charu', skills: ['React'], city: 'Pune', gradYear: 2030 },
    );
    await setBestScore(server, asha.candidate, 'java', 85);
    await setBestScore(server, bala.candidate, 'react', 70);
    await setBestScore(server, bala.candidate, 'python', 60);
  });

  it.each([
    ['match', ['Asha', 'Charu', 'Bala']],
    ['rank', ['Bala', 'Asha', 'Charu']],
    ['testScore', ['Asha', 'Bala', 'Charu']],
    ['date', ['Charu', 'Asha', 'Bala']],
  ])('sorts by %s across pages', async (sort, expectedNames) => {
    const firstPage = await listApplicants(posting, { sort, limit: 1 });
    const secondPage = await listApplicants(posting, { sort, cursor: firstPage.nextCursor });

    expect([...getNames(firstPage), ...getNames(secondPage)]).toEqual(expectedNames);
  });

  it.each([
    [{ status: 'viewed' }, ['Bala']],
    [{ skill: 'reactjs' }, ['Charu', 'Bala']],
    [{ skill: 'c++' }, ['Asha']],
    [{ skill: 'C' }, ['Bala']],
    [{ skill: "o'neil 100%" }, []],
    [{ city: 'bangalore' }, ['Asha']],
    [{ gradYear: 2031 }, ['Bala']],
    [{ minTestScore: 85 }, ['Asha']],
    [{ city: 'Pune', gradYear: 2030 }, ['Charu']],
  ])('filters by %j', async (filter, expectedNames) => {
    expect(getNames(await listApplicants(posting, filter))).toEqual(expectedNames);
  });

  it('counts each status under every filter except the status', async () => {
    const { statusCounts } = await listApplicants(posting, { city: 'Pune', status: 'offered' });

    expect(Object.fromEntries(statusCounts.map(({ status, count }) => [status, count]))).toEqual({
      applied: 1,
      viewed: 1,
    });
  });

  it('shows rank, best test and the Pro highlight', async () => {
    const { items } = await listApplicants(posting);

    expect(items.map(({ candidate }) => candidate)).toMatchObject([
      { rank: 2, bestTest: { track: 'java', bestScore: 85 }, highlighted: false },
      { rank: null, bestTest: null, highlighted: false },
      { rank: 1, bestTest: { track: 'react', bestScore: 70 }, highlighted: true },
    ]);
  });

  it('exports the applicants that match the filter, in the chosen order', async () => {
    const { records } = await exportApplicants(posting, { city: 'Pune', sort: 'rank' });

    expect(records).toMatchObject([
      {
        Name: 'Bala',
        Status: 'viewed',
        Match: '60',
        Rank: '1',
        Skills: 'C, React',
        'Best React test': '70',
        'Best Java test': '',
      },
      { Name: 'Charu', Rank: '' },
    ]);
  });

  it.each([
    ['sort', 'salary'],
    ['cursor', 'abc'],
    ['gradYear', 'soon'],
    ['minTestScore', '101'],
    ['skill', 'a\u0000'],
  ])('names the field for an invalid %s', async (name, value) => {
    const { body } = await posting.recruiter.client
      .get(`/jobs/${posting.job.id}/applications`)
      .query({ [name]: value })
      .expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([name]);
  });

  it.each(['applications', 'applications/export'])('answers 404 to another recruiter at %s', async (path) => {
    const otherRecruiter = await createRecruiter(server);

    await otherRecruiter.client.get(`/jobs/${posting.job.id}/${path}`).expect(404);
  });
});

describe('GET /jobs/{id}/applications', () => {
  it('does not set viewed', async () => {
    const posting = await createJobWithApplicant(server);
    await listApplicants(posting);

    expect((await listApplicants(posting)).items[0].status).toBe('applied');
  });

  it('lists a deleted account last, with no candidate and no match', async () => {
    const posting = await createJobWithApplicant(server, { matchScore: 99 });
    await createApplicant(server, posting.job, { matchScore: 0 });
    await posting.candidate.client.delete('/me').expect(204);

    const { items } = await listApplicants(posting);

    expect(items).toMatchObject([{ matchScore: 0 }, { status: 'withdrawn', candidate: null, matchScore: null }]);
  });
});

describe('GET /jobs/{id}/applications/export', () => {
  it('has a byte order mark and CRLF line ends, for Excel', async () => {
    const { text } = await exportApplicants(await createJobWithApplicant(server));

    expect(text).toMatch(/^\uFEFF"Name",.*\r\n.*\r\n$/);
  });

  it('keeps Devanagari, quotes and line breaks in their cells', async () => {
    const coverNote = 'I said "hello",\nthen left; twice.';

    const { records } = await exportApplicants(await createJobWithApplicant(server, { coverNote }, { name: 'प्रिया' }));

    expect(records).toMatchObject([{ Name: 'प्रिया', 'Cover note': coverNote }]);
  });

  it.each(['=1+1', '+91', '-2', '@SUM(A1)'])('keeps the name %s from running as a formula', async (name) => {
    const { records } = await exportApplicants(await createJobWithApplicant(server, {}, { name }));

    expect(records[0].Name).toBe(`'${name}`);
  });

  it('leaves out the email of an applicant who withdrew', async () => {
    const posting = await createJobWithApplicant(server, { matchScore: 90 });
    await createApplicant(server, posting.job, { status: 'withdrawn' });

    const { records } = await exportApplicants(posting);

    expect(records.map((record) => record.Email)).toEqual([posting.candidate.email, '']);
  });
});
