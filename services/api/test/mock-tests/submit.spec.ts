import { beforeAll, describe, expect, it } from 'vitest';
import { TestAttempt, TrackScore } from '../../src/database/entities/index.js';
import { TaskQueue } from '../../src/tasks/task-queue.js';
import { buildAnswers, importContent, startTest, submitTest, takeTest } from '../factories/mock-tests.js';
import { createCandidate } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

beforeAll(() => importContent(server));

async function createOpenAttempt() {
  const candidate = await createCandidate(server);
  const attempt = await startTest(candidate);
  return {
    candidate,
    attempt,
    saveAnswers: (answers) => candidate.client.put(`/test-attempts/${attempt.id}/answers`).send({ answers }),
    setSecondsPastDeadline: (seconds) => server.clock.setTime(new Date(+new Date(attempt.deadline) + seconds * 1000)),
  };
}

async function getStoredScore(attempt) {
  return (await server.manager.findOneByOrFail(TestAttempt, { id: attempt.id })).score;
}

async function runOverdueTask() {
  await server.app.get(TaskQueue).enqueue(server.manager, 'submit-overdue-tests', {});
  await server.runTasks();
}

describe('scoring', () => {
  it('gives five points for a correct answer and none for a wrong or missing one', async () => {
    const { candidate, attempt } = await createOpenAttempt();
    const answers = await buildAnswers(server, attempt, 15);
    answers[0] = (answers[0]! + 1) % 4;

    expect(await submitTest(candidate, attempt, answers)).toMatchObject({
      score: 70,
      correctCount: 14,
      timedOut: false,
    });
  });

  it('reviews each question with its options in the order served', async () => {
    const { candidate, attempt } = await createOpenAttempt();
    const key = await buildAnswers(server, attempt, 20);

    const review = await submitTest(candidate, attempt, Array(20).fill(2));

    expect(review.questions).toEqual(
      attempt.questions.map((question, index) => ({
        ...question,
        answer: 2,
        lateAnswer: null,
        correct: key[index],
        explanation: expect.any(String),
      })),
    );
  });

  it('breaks the result down by topic', async () => {
    const { topics, questions } = await takeTest(server, await createCandidate(server), 1);

    const { topic } = questions[0];
    const questionCount = questions.filter((question) => question.topic === topic).length;
    expect(topics[0]).toEqual({ topic, correctCount: 1, questionCount });
  });

  it('keeps the first and best scores, and adds points only above the best', async () => {
    const candidate = await createCandidate(server, { plan: 'premium' });
    const pointsGained: number[] = [];

    for (const correctCount of [10, 16, 4])
      pointsGained.push((await takeTest(server, candidate, correctCount)).pointsGained);

    expect(pointsGained).toEqual([50, 30, 0]);
    expect(await server.manager.findOneBy(TrackScore, { candidateId: candidate.id })).toMatchObject({
      firstScore: 50,
      bestScore: 80,
      attemptCount: 3,
    });
  });

  it('reports the rank gain', async () => {
    const [leader, candidate] = [await createCandidate(server), await createCandidate(server)];
    for (const user of [leader, candidate]) {
      for (const track of ['java', 'react'] as const) await takeTest(server, user, 20, track);
    }

    expect(await takeTest(server, candidate, 1, 'python')).toMatchObject({ rank: 1, rankGain: 1 });
  });

  it("queues the recomputation of the candidate's matches", async () => {
    await server.runTasks();

    await takeTest(server, await createCandidate(server), 12);

    const tasks = await server.manager.query('SELECT task_identifier FROM graphile_worker.jobs');
    expect(tasks).toEqual([{ task_identifier: 'recompute-candidate-matches' }]);
  });
});

describe('repeated and concurrent submissions', () => {
  it('ignores new answers after the submission', async () => {
    const { candidate, attempt, saveAnswers } = await createOpenAttempt();
    const review = await submitTest(candidate, attempt, await buildAnswers(server, attempt, 3));
    const key = review.questions.map(({ correct }) => correct);

    await saveAnswers(key).expect(409);

    expect(await submitTest(candidate, attempt, key)).toEqual(review);
  });

  it('counts 20 simultaneous submissions once', async () => {
    const { candidate, attempt } = await createOpenAttempt();
    const answers = await buildAnswers(server, attempt, 9);

    const reviews = await Promise.all(Array.from({ length: 20 }, () => submitTest(candidate, attempt, answers)));

    expect(reviews).toEqual(Array(20).fill(reviews[0]));
    expect(await server.manager.findOneBy(TrackScore, { candidateId: candidate.id })).toMatchObject({
      attemptCount: 1,
    });
  });

  it('ranks 16 candidates who submit at once as the leaderboard does', async () => {
    const entries = await Promise.all(
      Array.from({ length: 16 }, async (_, index) => {
        const candidate = await createCandidate(server);
        const attempt = await startTest(candidate, 'devops');
        return { candidate, attempt, answers: await buildAnswers(server, attempt, 1 + (index % 4)) };
      }),
    );

    await Promise.all(entries.map(({ candidate, attempt, answers }) => submitTest(candidate, attempt, answers)));

    for (const { candidate } of entries) {
      const { body } = await candidate.client.get('/leaderboard?track=devops').expect(200);
      expect(body.ownEntry.rank).toBe(body.items.find(({ isOwn }) => isOwn).rank);
    }
  });
});

describe('saved answers', () => {
  it('are not erased by a null', async () => {
    const { candidate, attempt, saveAnswers } = await createOpenAttempt();
    await saveAnswers(attempt.answers.with(0, 1).with(1, 1)).expect(200);

    await saveAnswers(attempt.answers.with(1, 3)).expect(200);

    expect((await startTest(candidate)).answers.slice(0, 3)).toEqual([1, 3, null]);
  });

  it.each([
    [[0]],
    [Array(21).fill(0)],
    [Array(20).fill(4)],
    [Array(20).fill('1')],
    [Array(20).fill([0])],
    [null],
    ['A'],
  ])('refuse %j', async (answers) => {
    const { saveAnswers } = await createOpenAttempt();

    expect((await saveAnswers(answers).expect(400)).body.fieldErrors).toHaveProperty('answers');
  });
});

describe('the deadline', () => {
  it('scores answers that arrive within the grace period', async () => {
    const { candidate, attempt, setSecondsPastDeadline } = await createOpenAttempt();
    const answers = await buildAnswers(server, attempt, 8);
    setSecondsPastDeadline(40);

    expect(await submitTest(candidate, attempt, answers)).toMatchObject({
      score: 40,
      timedOut: true,
      durationSeconds: 1800,
    });
  });

  it('refuses to save answers after the grace period', async () => {
    const { saveAnswers, setSecondsPastDeadline } = await createOpenAttempt();
    setSecondsPastDeadline(61);

    expect((await saveAnswers(Array(20).fill(0)).expect(409)).body.code).toBe('test_closed');
  });

  it('names late answers in the review without scoring them', async () => {
    const { candidate, attempt, saveAnswers, setSecondsPastDeadline } = await createOpenAttempt();
    await saveAnswers(await buildAnswers(server, attempt, 2)).expect(200);
    const answers = await buildAnswers(server, attempt, 3);
    setSecondsPastDeadline(61);

    await submitTest(candidate, attempt, answers);

    const { body } = await candidate.client.get(`/test-attempts/${attempt.id}/review`).expect(200);
    expect(body.score).toBe(10);
    expect(body.questions.map(({ lateAnswer }) => lateAnswer)).toEqual(attempt.answers.with(2, answers[2]));
  });

  it.each(['/tests', '/test-attempts?track=java', '/test-attempts/:id', '/test-attempts/:id/review'])(
    'submits an overdue attempt on GET %s',
    async (path) => {
      const { candidate, attempt, saveAnswers, setSecondsPastDeadline } = await createOpenAttempt();
      await saveAnswers(await buildAnswers(server, attempt, 6)).expect(200);
      setSecondsPastDeadline(61);

      await candidate.client.get(path.replace(':id', attempt.id)).expect(200);

      expect(await getStoredScore(attempt)).toBe(30);
    },
  );

  it('submits an overdue attempt in the task', async () => {
    const { attempt, setSecondsPastDeadline } = await createOpenAttempt();
    setSecondsPastDeadline(61);

    await runOverdueTask();

    expect(await getStoredScore(attempt)).toBe(0);
  });

  it('leaves an attempt open until its grace period ends', async () => {
    const { attempt, setSecondsPastDeadline } = await createOpenAttempt();
    setSecondsPastDeadline(1);

    await runOverdueTask();

    expect(await getStoredScore(attempt)).toBeNull();
  });
});

it('lists past attempts newest first, a page at a time', async () => {
  const candidate = await createCandidate(server, { plan: 'premium' });
  for (const correctCount of [1, 2, 3]) await takeTest(server, candidate, correctCount);

  const { body: firstPage } = await candidate.client.get('/test-attempts?track=java&limit=2').expect(200);
  const { body: lastPage } = await candidate.client
    .get(`/test-attempts?track=java&cursor=${firstPage.nextCursor}`)
    .expect(200);

  expect([firstPage, lastPage].map(({ items }) => items.map(({ score }) => score))).toEqual([[15, 10], [5]]);
});
