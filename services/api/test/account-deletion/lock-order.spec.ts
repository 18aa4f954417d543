import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Application, Match } from '../../src/database/entities/index.js';
import { createApplication, createJobWithApplicant } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { setBestScore } from '../factories/rankings.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { interleaveOperations } from '../support/row-locks.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function generateAscendingIds() {
  return [randomUUID(), randomUUID()].sort();
}

/** The applications' id order is the reverse of their jobs' id order and of their insertion order. */
async function createTwoApplications(status) {
  const [recruiter, candidate] = [await createRecruiter(server), await createCandidate(server)];
  const [lowId, highId] = generateAscendingIds();
  const [firstJobId, secondJobId] = generateAscendingIds();
  await createApplication(server, candidate, await createJob(server, recruiter, { id: firstJobId }), {
    id: highId,
    status,
  });
  await createApplication(server, candidate, await createJob(server, recruiter, { id: secondJobId }), {
    id: lowId,
    status,
  });
  return { recruiter, candidate, lowId, highId };
}

describe("a candidate's deletion does not deadlock with", () => {
  it('the deletion of a job that made them an offer', async () => {
    const { recruiter, job, candidate, application } = await createJobWithApplicant(server, { status: 'offered' });
    await setBestScore(server, candidate, 'java', 50);

    await interleaveOperations(server, `SELECT FROM rank_standings WHERE candidate_id = '${candidate.id}'`, [
      () => candidate.client.delete('/me').expect(204),
      () => recruiter.client.delete(`/jobs/${job.id}`).expect(204),
    ]);

    expect(await server.manager.findOneBy(Application, { id: application.id })).toMatchObject({ candidateId: null });
  });

  it('the deletion of a recruiter to whom they applied twice', async () => {
    const { recruiter, candidate, highId } = await createTwoApplications('applied');

    await interleaveOperations(server, `SELECT FROM applications WHERE id = '${highId}'`, [
      () => recruiter.client.delete('/me').expect(204),
      () => candidate.client.delete('/me').expect(204),
    ]);

    expect(await server.manager.findOneBy(Application, { id: highId })).toMatchObject({ candidateId: null });
  });

  it('the recomputation of their matches', async () => {
    const { candidate, lowId } = await createTwoApplications('rejected');
    await candidate.client
      .put('/me/profile')
      .send({ skills: ['Docker'] })
      .expect(200);

    await interleaveOperations(server, `SELECT FROM matches WHERE application_id = '${lowId}'`, [
      () => server.runTasks(),
      () => candidate.client.delete('/me').expect(204),
    ]);

    expect(await server.manager.existsBy(Match, { applicationId: lowId })).toBe(false);
  });
});
