import { expect, it } from 'vitest';
import { createPostedJob } from '../factories/applications.js';
import { setBestScore } from '../factories/rankings.js';
import { createCandidate } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createFreeAndProCandidates() {
  return [await createCandidate(server), await createCandidate(server, { plan: 'pro' })];
}

it('gives a Pro applicant the same match as a Free one, and no earlier position', async () => {
  const { recruiter, job } = await createPostedJob(server);
  for (const candidate of await createFreeAndProCandidates()) {
    server.clock.advanceSeconds(1);
    await candidate.client.post(`/jobs/${job.id}/applications`).send({}).expect(201);
  }

  const { items } = (await recruiter.client.get(`/jobs/${job.id}/applications`).expect(200)).body;

  expect(items.map(({ candidate }) => candidate.highlighted)).toEqual([false, true]);
  expect(items[1].matchScore).toBe(items[0].matchScore);
});

it('ranks a Pro candidate behind a Free one who reached the same points earlier', async () => {
  const candidates = await createFreeAndProCandidates();
  for (const candidate of candidates) {
    server.clock.advanceSeconds(1);
    await setBestScore(server, candidate, 'java', 80);
  }

  const { items } = (await candidates[0].client.get('/leaderboard').expect(200)).body;

  expect(items).toMatchObject([
    { points: 80, highlighted: false },
    { points: 80, highlighted: true },
  ]);
});
