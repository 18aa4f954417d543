import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { ContentImporters } from '../../src/content/content-importers.js';
import { Entitlement, type TrainingPath } from '../../src/database/entities/index.js';
import { LAB_TOKEN_LIFETIME_SECONDS } from '../../src/lab-server/lab-tokens.js';
import { getTrainingPath, signCompletion } from '../factories/training.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

type Candidate = Awaited<ReturnType<typeof createCandidate>>;

const server = useTestServer();
let path: TrainingPath;

beforeAll(async () => {
  await server.app.get(ContentImporters).importContent();
  path = await getTrainingPath(server);
});

const enrollInPath = (candidate: Candidate) =>
  candidate.client.put(`/training-paths/${path.id}/enrollment`).expect(200);
const dropPath = (candidate: Candidate) => candidate.client.delete(`/training-paths/${path.id}/enrollment`).expect(200);
const openLab = (candidate: Candidate, week: number | string) =>
  candidate.client.post(`/training-paths/${path.id}/modules/${week}/lab-session`);
const sendCompletion = (candidate: Candidate, week: number, completion: string) =>
  candidate.client.put(`/training-paths/${path.id}/modules/${week}/completion`).send({ completion });

async function completeLab(candidate: Candidate, week: number) {
  const { body } = await sendCompletion(candidate, week, await signCompletion(server, candidate, path, week)).expect(
    200,
  );
  return body;
}

describe('catalog', () => {
  it("lists five paths of 24 weeks with only the candidate's own enrollments", async () => {
    await enrollInPath(await createCandidate(server));
    const candidate = await createCandidate(server);

    const { body } = await candidate.client.get('/training-paths').expect(200);

    expect(body.items.map(({ track, modules, enrollment }) => [track, modules.length, enrollment])).toEqual(
      ['java', 'react', 'devops', 'python', 'datascience'].map((track) => [track, 24, null]),
    );
  });

  it.each([
    ['free', 1],
    ['premium', 24],
  ] as const)('unlocks for a %s candidate %i weeks', async (plan, unlockedCount) => {
    const candidate = await createCandidate(server, { plan });

    const { body } = await candidate.client.get(`/training-paths/${path.id}`).expect(200);

    expect(body.modules.filter((module) => !module.locked)).toHaveLength(unlockedCount);
  });

  it('refuses a recruiter', async () => {
    const recruiter = await createRecruiter(server);

    await recruiter.client.get('/training-paths').expect(403);
  });

  it('answers 404 for enrolling in an unknown path', async () => {
    const candidate = await createCandidate(server);

    await candidate.client.put(`/training-paths/${randomUUID()}/enrollment`).expect(404);
  });
});

describe('enrollment', () => {
  it('sets weekly target dates from the local start date', async () => {
    server.clock.setTime(new Date('2027-01-05T00:10:00+05:30'));

    const { body } = await enrollInPath(await createCandidate(server));

    expect([body.modules[0].targetDate, body.modules[23].targetDate]).toEqual(['2027-01-12', '2027-06-22']);
  });

  it('keeps the schedule when enrolling twice', async () => {
    const candidate = await createCandidate(server);
    const { body: firstPath } = await enrollInPath(candidate);
    server.clock.advanceSeconds(10 * 86_400);

    const { body } = await enrollInPath(candidate);

    expect(body).toEqual(firstPath);
  });

  it('keeps the progress of a dropped path', async () => {
    const candidate = await createCandidate(server);
    await completeLab(candidate, 1);

    const { body } = await dropPath(candidate);

    expect(body.enrollment).toMatchObject({ state: 'dropped', labsDone: [1] });
    expect(body.modules[1].targetDate).toBeNull();
  });

  it('keeps the progress and points after the plan expires', async () => {
    const candidate = await createCandidate(server, { plan: 'premium' });
    await completeLab(candidate, 2);

    await server.manager.update(Entitlement, { userId: candidate.id }, { expiresAt: server.clock.now() });

    const { body } = await candidate.client.get(`/training-paths/${path.id}`).expect(200);
    expect(body.modules[1]).toMatchObject({ done: true, locked: true });
    expect((await candidate.client.get('/me/rank')).body.standing).toMatchObject({ points: 10 });
  });

  it('gives a full week for the next lab on resuming', async () => {
    server.clock.setTime(new Date('2027-01-05T10:00:00+05:30'));
    const candidate = await createCandidate(server);
    await completeLab(candidate, 1);
    await dropPath(candidate);
    server.clock.setTime(new Date('2027-03-01T10:00:00+05:30'));

    const { body } = await enrollInPath(candidate);

    expect(body).toMatchObject({ enrollment: { state: 'active', labsDone: [1] }, nextWeek: 2 });
    expect(body.modules[1].targetDate).toBe('2027-03-08');
  });
});

describe('opening a lab', () => {
  it('gives a Free candidate the first week, on the lab server', async () => {
    const { body } = await openLab(await createCandidate(server), 1).expect(201);

    expect(body.url).toBe(server.dependencies.config.LAB_PUBLIC_URL + path.modules[0].labUrl);
  });

  it('refuses a Free candidate the second week', async () => {
    const { body } = await openLab(await createCandidate(server), 2).expect(403);

    expect(body).toMatchObject({ code: 'plan_limit_reached', limit: 'trainingWeeks' });
  });

  it('lets a Premium candidate skip to the last week', async () => {
    await openLab(await createCandidate(server, { plan: 'premium' }), 24).expect(201);
  });

  it.each([0, 25, '1.5', 'one'])('names the field for week %s', async (week) => {
    const { body } = await openLab(await createCandidate(server), week).expect(400);

    expect(body.fieldErrors).toHaveProperty('week');
  });
});

describe('marking a lab as done', () => {
  it('awards 10 points and starts the path', async () => {
    const result = await completeLab(await createCandidate(server), 1);

    expect(result).toMatchObject({
      pointsGained: 10,
      previousRank: null,
      path: { enrollment: { state: 'active', labsDone: [1] } },
    });
  });

  it('counts a completion once, even when sent concurrently', async () => {
    const candidate = await createCandidate(server);

    const results = await Promise.all(Array.from({ length: 12 }, () => completeLab(candidate, 1)));

    expect(results.map((result) => result.pointsGained).filter(Boolean)).toEqual([10]);
  });

  it('completes the path and adds 200 points with the last lab, in any order', async () => {
    const candidate = await createCandidate(server, { plan: 'premium' });
    for (let week = 24; week > 1; week--) await completeLab(candidate, week);

    const result = await completeLab(candidate, 1);

    expect(result).toMatchObject({ pointsGained: 210, path: { enrollment: { state: 'completed' }, nextWeek: null } });
    expect((await dropPath(candidate)).body.enrollment.state).toBe('completed');
  });

  it.each<[string, (candidate: Candidate) => Promise<string>]>([
    ["another candidate's completion", async () => signCompletion(server, await createCandidate(server), path, 1)],
    ["another week's completion", (candidate) => signCompletion(server, candidate, path, 2)],
    [
      "another path's completion",
      async (candidate) => signCompletion(server, candidate, await getTrainingPath(server, 'python'), 1),
    ],
    ['the token that opens the lab', async (candidate) => (await openLab(candidate, 1)).body.token],
    [
      'a completion without its signature',
      async (candidate) => (await signCompletion(server, candidate, path, 1)).replace(/[^.]+$/, ''),
    ],
    ['the word "passed"', async () => 'passed'],
  ])('refuses %s', async (_name, createToken) => {
    const candidate = await createCandidate(server);

    const { body } = await sendCompletion(candidate, 1, await createToken(candidate)).expect(400);

    expect(body.code).toBe('invalid_lab_completion');
  });

  it('refuses an expired completion', async () => {
    const candidate = await createCandidate(server);
    const completion = await signCompletion(server, candidate, path, 1);
    server.clock.advanceSeconds(LAB_TOKEN_LIFETIME_SECONDS.completion + 1);

    await sendCompletion(candidate, 1, completion).expect(400);
  });
});
