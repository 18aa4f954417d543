import { expect, it } from 'vitest';
import { TestAttempt } from '../../src/database/entities/index.js';
import { importContent, submitTest } from '../factories/mock-tests.js';
import { createCandidate } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function takeTestsUntilBlocked(candidate) {
  const response = await candidate.client.post('/test-attempts').send({ track: 'java' });
  if (!response.ok) return response.body.code;
  await submitTest(candidate, response.body);
  return takeTestsUntilBlocked(candidate);
}

it.each([
  ['free', 1],
  ['premium', 5],
] as const)('holds a %s candidate to %i daily attempts under 20 concurrent clients', async (plan, limit) => {
  await importContent(server);
  server.clock.setTime(new Date('2031-03-10T10:00:00+05:30'));
  const candidate = await createCandidate(server, { plan });

  const errorCodes = await Promise.all(Array.from({ length: 20 }, () => takeTestsUntilBlocked(candidate)));

  expect(new Set(errorCodes)).toEqual(new Set(['plan_limit_reached']));
  expect(await server.manager.countBy(TestAttempt, { candidateId: candidate.id })).toBe(limit);
});
