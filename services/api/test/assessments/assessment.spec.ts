import { expect, it } from 'vitest';
import { ASSESSMENT_ITEMS } from '../../src/assessments/assessment-content.js';
import { createCandidate } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function saveAnswers(candidate, items, value = 4) {
  return candidate.client
    .patch('/assessment/answers')
    .send({ answers: items.map(({ id }) => ({ itemId: id, value })) });
}

async function finishAssessment(candidate) {
  await saveAnswers(candidate, ASSESSMENT_ITEMS).expect(204);
  return (await candidate.client.post('/assessment/submit').expect(200)).body;
}

it('reveals neither the trait nor the direction of an item', async () => {
  const candidate = await createCandidate(server);

  const { body } = await candidate.client.get('/assessment').expect(200);

  expect(Object.keys(body.items[0])).toEqual(['id', 'situation', 'response', 'answer']);
});

it('keeps every answer from concurrent saves', async () => {
  const candidate = await createCandidate(server);

  await Promise.all(ASSESSMENT_ITEMS.slice(0, 11).map((item) => saveAnswers(candidate, [item]).expect(204)));

  const { body } = await candidate.client.get('/assessment');
  expect(body.items.filter((item) => item.answer === 4)).toHaveLength(11);
});

it('refuses a submission with an unanswered item', async () => {
  const candidate = await createCandidate(server);
  await saveAnswers(candidate, ASSESSMENT_ITEMS.slice(1));

  const { body } = await candidate.client.post('/assessment/submit').expect(409);

  expect(body.code).toBe('assessment_incomplete');
});

it('names an answer outside the scale', async () => {
  const candidate = await createCandidate(server);

  const { body } = await saveAnswers(candidate, ASSESSMENT_ITEMS.slice(0, 1), 6).expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual(['answers.0.value']);
});

it('returns five trait scores', async () => {
  const { result } = await finishAssessment(await createCandidate(server));

  expect(result.traits.map(({ score }) => score)).toEqual([50, 50, 50, 50, 50]);
});

it('awards 50 rank points', async () => {
  const candidate = await createCandidate(server);

  await finishAssessment(candidate);

  expect((await candidate.client.get('/me/rank')).body.standing.points).toBe(50);
});

it('refuses a retake within 30 days', async () => {
  const candidate = await createCandidate(server);
  await finishAssessment(candidate);
  server.clock.advanceSeconds(29 * 24 * 60 * 60);

  const { body } = await saveAnswers(candidate, ASSESSMENT_ITEMS).expect(409);

  expect(body.code).toBe('assessment_already_finished');
});

it('awards no points for a retake', async () => {
  const candidate = await createCandidate(server);
  await finishAssessment(candidate);
  server.clock.advanceSeconds(31 * 24 * 60 * 60);

  expect((await finishAssessment(candidate)).pointsGained).toBe(0);
});
