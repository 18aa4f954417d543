import { subDays, subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/common/pagination.js';
import { createApplication, createJobWithApplicant } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createCandidateWith(applicationFields: object[], jobFields = {}) {
  const candidate = await createCandidate(server);
  const recruiter = await createRecruiter(server);
  const ids = [];
  for (const fields of applicationFields) {
    ids.push((await createApplication(server, candidate, await createJob(server, recruiter, jobFields), fields)).id);
  }
  return { candidate, ids };
}

async function listApplications(candidate, query = {}) {
  return (await candidate.client.get('/applications').query(query).expect(200)).body;
}

describe('GET /applications', () => {
  it('is empty for a new candidate', async () => {
    expect(await listApplications(await createCandidate(server))).toEqual({
      items: [],
      nextCursor: null,
      statusCounts: [],
    });
  });

  it('lists the most recently changed first', async () => {
    const now = server.clock.now();
    const { candidate, ids } = await createCandidateWith([
      { createdAt: subDays(now, 1) },
      { createdAt: subDays(now, 9), updatedAt: now },
    ]);

    const { items } = await listApplications(candidate);

    expect(items.map(({ id }) => id)).toEqual(ids.toReversed());
  });

  it('pages through 31 applications of the same instant without a gap or a repeat', async () => {
    const { candidate, ids } = await createCandidateWith(Array(31).fill({ createdAt: server.clock.now() }));

    const firstPage = await listApplications(candidate);
    const secondPage = await listApplications(candidate, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(ids.toSorted().toReversed());
    expect(secondPage.nextCursor).toBeNull();
  });

  it('filters by status and still counts every status', async () => {
    const { candidate, ids } = await createCandidateWith([
      { status: 'offered' },
      { status: 'viewed' },
      { status: 'viewed' },
    ]);

    const { items, statusCounts } = await listApplications(candidate, { status: 'offered' });

    expect(items).toMatchObject([{ id: ids[0], nextStatuses: [] }]);
    expect(statusCounts).toEqual(
      expect.arrayContaining([
        { status: 'offered', count: 1 },
        { status: 'viewed', count: 2 },
      ]),
    );
  });

  it.each([
    ['open', {}],
    ['closed', { state: 'closed' }],
    ['deleted', { state: 'closed', deletedAt: new Date() }],
  ])('shows that the job is %s', async (availability, jobFields) => {
    const { candidate } = await createCandidateWith([{}], jobFields);

    const { items } = await listApplications(candidate);

    expect(items[0].job).toMatchObject({
      availability,
      title: 'Junior Backend Engineer',
      company: { name: 'Paylekha' },
    });
  });

  it.each([
    ['applied', 14 * 24 - 1, false],
    ['applied', 14 * 24, true],
    ['viewed', 14 * 24, true],
    ['shortlisted', 14 * 24, false],
    ['withdrawn', 14 * 24, false],
  ])('for status %s after %i hours sets replyOverdue to %s', async (status, ageHours, expected) => {
    const { candidate } = await createCandidateWith([{ status, createdAt: subHours(server.clock.now(), ageHours) }]);

    expect((await listApplications(candidate)).items[0].replyOverdue).toBe(expected);
  });

  it.each([
    ['status', 'hired'],
    ['limit', '1e9'],
    ['cursor', 'abc'],
    ['cursor', encodeCursor(['2030-02-30T00:00:00Z', crypto.randomUUID()])],
  ])('names the field for %s=%s', async (name, value) => {
    const candidate = await createCandidate(server);

    const { body } = await candidate.client
      .get('/applications')
      .query({ [name]: value })
      .expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([name]);
  });
});

describe('GET /applications/{id}', () => {
  it('never holds the recruiter’s private note', async () => {
    const { candidate, application } = await createJobWithApplicant(server, { recruiterNote: 'Weak on SQL' });

    const { text } = await candidate.client.get(`/applications/${application.id}`).expect(200);

    expect(text).not.toContain('Weak on SQL');
  });

  it('is a 404 for another candidate', async () => {
    const { application } = await createJobWithApplicant(server);
    const otherCandidate = await createCandidate(server);

    await otherCandidate.client.get(`/applications/${application.id}`).expect(404);
  });
});
