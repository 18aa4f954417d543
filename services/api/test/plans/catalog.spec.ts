import { describe, expect, it } from 'vitest';
import { createJob } from '../factories/jobs.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ getEnvironment: () => ({ RECRUITER_PRO_PRICE: '4500' }) });

async function getCatalog(user) {
  const { body } = await user.client.get('/plans').expect(200);
  return body;
}

function toRow({ plan, monthlyPrice, limits, highlighted }) {
  return [plan, monthlyPrice, Object.fromEntries(limits.map(({ name, value }) => [name, value])), highlighted];
}

describe('plan catalog', () => {
  it("lists a candidate's limits at the default prices", async () => {
    const { offers } = await getCatalog(await createCandidate(server));

    expect(offers.map(toRow)).toEqual([
      ['free', 0, { applications: 10, testAttempts: 1, trainingWeeks: 1 }, false],
      ['premium', 199, { applications: null, testAttempts: 5, trainingWeeks: null }, false],
      ['pro', 399, { applications: null, testAttempts: 5, trainingWeeks: null }, true],
    ]);
  });

  it("lists a recruiter's limits at the configured prices", async () => {
    const { offers } = await getCatalog(await createRecruiter(server));

    expect(offers.map(toRow)).toEqual([
      ['free', 0, { openJobs: 2, candidateSearch: 0 }, false],
      ['premium', 1499, { openJobs: 10, candidateSearch: 0 }, false],
      ['pro', 4500, { openJobs: null, candidateSearch: null }, false],
    ]);
  });

  it("reports a candidate's applications and when they reset", async () => {
    server.clock.setTime(new Date('2031-03-10T10:00:00+05:30'));
    const candidate = await createCandidate(server);
    const job = await createJob(server, await createRecruiter(server));
    await candidate.client.post(`/jobs/${job.id}/applications`).send({}).expect(201);

    const { usage } = await getCatalog(candidate);

    expect(usage[0]).toEqual({
      name: 'applications',
      used: 1,
      limit: 10,
      remaining: 9,
      resetsAt: '2031-03-31T18:30:00.000Z',
    });
  });

  it("counts only a recruiter's open jobs", async () => {
    const recruiter = await createRecruiter(server);
    for (const state of ['open', 'draft', 'closed'] as const) await createJob(server, recruiter, { state });

    const { usage } = await getCatalog(recruiter);

    expect(usage).toEqual([{ name: 'openJobs', used: 1, limit: 2, remaining: 1, resetsAt: null }]);
  });

  it('requires a role', async () => {
    const user = await createUser(server);

    await user.client.get('/plans').expect(403);
  });
});
