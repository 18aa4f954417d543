import { DataSource } from 'typeorm';
import { beforeEach, describe, expect, it } from 'vitest';
import { recordCandidateChange } from '../../src/users/candidate-changes.js';
import { CandidateProfile } from '../../src/database/entities/index.js';
import { SuspensionsService } from '../../src/moderation/suspensions.service.js';
import { createJob } from '../factories/jobs.js';
import { setBestScore } from '../factories/rankings.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let findBestId;
let leader;
let runnerUp;
let cityCount = 0;

// A city of its own keeps each test's candidates apart. A page of one shows a stale row as a missing result.
beforeEach(async () => {
  const city = `Town ${cityCount++}`;
  const recruiter = await createRecruiter(server, { plan: 'pro' });
  const job = await createJob(server, recruiter, { title: 'Java Developer', skills: ['Java', 'SQL', 'Docker'] });
  leader = await createCandidate(server, { searchable: true, city, skills: ['Java', 'SQL'] });
  runnerUp = await createCandidate(server, { searchable: true, city, skills: ['Java'] });
  findBestId = async () =>
    (await recruiter.client.get('/candidates').query({ jobId: job.id, city, limit: 1 }).expect(200)).body.items[0]?.id;
  await findBestId();
});

async function saveProfile(candidate, changes) {
  await candidate.client.put('/me/profile').send(changes).expect(200);
}

describe('the next search by match', () => {
  it('reflects a profile edit', async () => {
    await saveProfile(runnerUp, { skills: ['Java', 'SQL', 'Docker'] });

    expect(await findBestId()).toBe(runnerUp.id);
  });

  it.each([0, 1])('reflects a test score of tied candidate %i', async (index) => {
    await saveProfile(runnerUp, { skills: ['Java', 'SQL'] });
    await findBestId();
    const candidate = [leader, runnerUp][index];

    await setBestScore(server, candidate, 'java', 90);

    expect(await findBestId()).toBe(candidate.id);
  });

  it('leaves out a candidate who opted out', async () => {
    await saveProfile(leader, { searchable: false });

    expect(await findBestId()).toBe(runnerUp.id);
  });

  it('leaves out a candidate whose account was purged', async () => {
    await leader.client.delete('/me').expect(204);
    await server.runTasks();

    expect(await findBestId()).toBe(runnerUp.id);
  });

  it('leaves out a suspended candidate', async () => {
    await server.app.get(SuspensionsService).suspendAccount(leader.email);

    expect(await findBestId()).toBe(runnerUp.id);
  });

  it('lists a restored candidate again', async () => {
    await server.app.get(SuspensionsService).suspendAccount(leader.email);
    await findBestId();

    await server.app.get(SuspensionsService).restoreAccount(leader.email);

    expect(await findBestId()).toBe(leader.id);
  });

  it('reflects a change that commits after a later one was read', async () => {
    await server.app.get(DataSource).transaction(async (manager) => {
      await manager.update(CandidateProfile, runnerUp.id, { skills: ['Java', 'SQL', 'Docker'] });
      await recordCandidateChange(manager, runnerUp.id);
      await saveProfile(leader, { bio: 'I like cricket.' });
      await findBestId();
    });

    expect(await findBestId()).toBe(runnerUp.id);
  });
});
