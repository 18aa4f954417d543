import { expect, it } from 'vitest';
import { createCandidate } from './factories/users.js';
import { useTestServer } from './support/test-server.js';

const MAX_REQUEST_COUNT = 3;
const server = useTestServer({ getEnvironment: () => ({ USER_REQUESTS_PER_MINUTE: String(MAX_REQUEST_COUNT) }) });

async function createCandidateAtLimit() {
  server.clock.setTime(new Date('2030-01-15T11:00:00Z'));
  const candidate = await createCandidate(server);
  for (let index = 0; index < MAX_REQUEST_COUNT; index++) await candidate.client.get('/me').expect(200);
  return candidate;
}

it('refuses a request past the limit until the time in Retry-After', async () => {
  const { client } = await createCandidateAtLimit();

  const { body, headers } = await client.get('/me').expect(429);
  server.clock.advanceSeconds(Number(headers['retry-after']));

  expect(body.code).toBe('rate_limited');
  await client.get('/me').expect(200);
});

it('counts each user separately', async () => {
  await createCandidateAtLimit();

  await (await createCandidate(server)).client.get('/me').expect(200);
});
