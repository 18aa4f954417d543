import { beforeAll, describe, expect, it } from 'vitest';
import { TRACKS } from '../../src/common/enums.js';
import { findBankQuestions, importContent, startTest, submitTest, takeTest } from '../factories/mock-tests.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const SECONDS_PER_DAY = 24 * 60 * 60;

beforeAll(() => importContent(server));

function requestStart(candidate, track = 'java') {
  return candidate.client.post('/test-attempts').send({ track });
}

async function getTrackOverview(candidate, track) {
  const { body } = await candidate.client.get('/tests').expect(200);
  return body.items.find((item) => item.track === track);
}

describe('questions', () => {
  it.each(TRACKS)('serves 7 easy, 9 medium and 4 hard questions of %s', async (track) => {
    const questions = await findBankQuestions(server, await startTest(await createCandidate(server), track));

    const countQuestions = (difficulty) => questions.filter((question) => question.difficulty === difficulty).length;
    expect(['easy', 'medium', 'hard'].map(countQuestions)).toEqual([7, 9, 4]);
  });

  it('covers every topic in a first attempt', async () => {
    const attempt = await startTest(await createCandidate(server));

    expect(new Set(attempt.questions.map(({ topic }) => topic)).size).toBe(8);
  });

  it('repeats no question in seven attempts, and still serves an eighth', async () => {
    const candidate = await createCandidate(server);
    const servedQuestions: string[] = [];
    for (let day = 0; day < 7; day++) {
      const { questions } = await takeTest(server, candidate, 0);
      servedQuestions.push(...questions.map(({ text, code }) => `${text}${code}`));
      server.clock.advanceSeconds(SECONDS_PER_DAY);
    }

    expect(new Set(servedQuestions).size).toBe(140);
    expect((await startTest(candidate)).questions).toHaveLength(20);
  });

  it('shuffles the options', async () => {
    const attempt = await startTest(await createCandidate(server));

    const storedOptions = (await findBankQuestions(server, attempt)).map(({ options }) => options);
    const servedOptions = attempt.questions.map(({ options }) => options);
    expect(servedOptions).not.toEqual(storedOptions);
    expect(servedOptions.map((options) => options.toSorted())).toEqual(
      storedOptions.map((options) => options.toSorted()),
    );
  });

  it('holds no answer key, explanation or question id before submission', async () => {
    const candidate = await createCandidate(server);
    const attempt = await startTest(candidate);

    const responses = await Promise.all([
      candidate.client.get(`/test-attempts/${attempt.id}`).expect(200),
      candidate.client
        .put(`/test-attempts/${attempt.id}/answers`)
        .send({ answers: Array(20).fill(0) })
        .expect(200),
      candidate.client.get(`/test-attempts/${attempt.id}/review`).expect(409),
      candidate.client.get('/test-attempts?track=java').expect(200),
    ]);

    expect(Object.keys(attempt.questions[0])).toEqual(['topic', 'text', 'code', 'options']);
    expect(JSON.stringify([attempt, ...responses.map(({ body }) => body)])).not.toMatch(
      /"(correct|explanation|score)":|java-\d/,
    );
  });
});

describe('an open attempt', () => {
  it('ends 30 minutes after it starts', async () => {
    const { startedAt, deadline } = await startTest(await createCandidate(server));

    expect(+new Date(deadline) - +new Date(startedAt)).toBe(30 * 60_000);
  });

  it('is returned to 20 simultaneous starts, and uses one attempt', async () => {
    const candidate = await createCandidate(server);

    const attempts = await Promise.all(Array.from({ length: 20 }, () => startTest(candidate)));

    expect(new Set(attempts.map(({ id }) => id)).size).toBe(1);
    expect(await getTrackOverview(candidate, 'java')).toMatchObject({
      openAttemptId: attempts[0].id,
      quota: { used: 1, remaining: 0 },
    });
  });

  it('is not found by another candidate', async () => {
    const attempt = await startTest(await createCandidate(server));
    const { client } = await createCandidate(server);

    await client.get(`/test-attempts/${attempt.id}`).expect(404);
    await client.get(`/test-attempts/${attempt.id}/review`).expect(404);
    await client.put(`/test-attempts/${attempt.id}/answers`).send({ answers: attempt.answers }).expect(404);
    await client.post(`/test-attempts/${attempt.id}/submit`).send({}).expect(404);
  });
});

describe('daily limits', () => {
  it('allows a Free candidate Java tests at 23:50 and 00:10 IST, and blocks one at 05:31', async () => {
    server.clock.setTime(new Date('2030-03-04T23:50:00+05:30'));
    const candidate = await createCandidate(server);
    await takeTest(server, candidate, 0);
    server.clock.setTime(new Date('2030-03-05T00:10:00+05:30'));
    await takeTest(server, candidate, 0);
    server.clock.setTime(new Date('2030-03-05T05:31:00+05:30'));

    const { body } = await requestStart(candidate).expect(403);

    expect(body).toMatchObject({ code: 'plan_limit_reached', limit: 'testAttempts' });
    expect((await getTrackOverview(candidate, 'java')).quota.resetsAt).toBe('2030-03-05T18:30:00.000Z');
  });

  it('counts each track separately', async () => {
    const candidate = await createCandidate(server);
    await takeTest(server, candidate, 0, 'java');

    await requestStart(candidate, 'python').expect(201);
  });

  it.each(['premium', 'pro'] as const)(
    'gives %s exactly five attempts under concurrent starts and submissions',
    async (plan) => {
      server.clock.setTime(new Date('2030-03-04T12:00:00+05:30'));
      const candidate = await createCandidate(server, { plan });
      async function takeTestsUntilBlocked() {
        for (
          let response = await requestStart(candidate);
          response.status !== 403;
          response = await requestStart(candidate)
        ) {
          await submitTest(candidate, response.body);
        }
      }

      await Promise.all(Array.from({ length: 6 }, takeTestsUntilBlocked));

      expect(await getTrackOverview(candidate, 'java')).toMatchObject({ attemptCount: 5, quota: { used: 5 } });
    },
  );

  it.each([
    ['free', 5],
    ['premium', null],
  ] as const)('tells a %s candidate what an upgrade would allow', async (plan, upgradeLimit) => {
    const candidate = await createCandidate(server, { plan });

    expect((await candidate.client.get('/tests').expect(200)).body.upgradeLimit).toBe(upgradeLimit);
  });
});

it('refuses a recruiter', async () => {
  await requestStart(await createRecruiter(server)).expect(403);
});

it('names an unknown track', async () => {
  const { body } = await requestStart(await createCandidate(server), 'rust').expect(400);

  expect(body.fieldErrors).toHaveProperty('track');
});
