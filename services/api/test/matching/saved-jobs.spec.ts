import { beforeEach, describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/common/pagination.js';
import { createJob } from '../factories/jobs.js';
import { listAllMatches, updateJob } from '../factories/matching.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let recruiter;
let candidate;

beforeEach(async () => {
  recruiter = await createRecruiter(server);
  candidate = await createCandidate(server);
});

async function createSavedJob(fields = {}) {
  const job = await createJob(server, recruiter, fields);
  await candidate.client.put(`/me/saved-jobs/${job.id}`).expect(204);
  return job;
}

function listSavedJobs(user = candidate) {
  return listAllMatches(user.client, { limit: 2 }, '/me/saved-jobs');
}

describe('saved jobs', () => {
  it('lists the most recently saved first, across pages', async () => {
    for (const day of ['01', '02', '03']) {
      server.clock.setTime(new Date(`${new Date().getFullYear() - 1}-01-${day}`));
      await createSavedJob({ title: day });
    }

    expect((await listSavedJobs()).map((item) => item.job.title)).toEqual(['03', '02', '01']);
  });

  it('has the same score and reason as Job Detail', async () => {
    const job = await createSavedJob();

    const { score, reason } = (await candidate.client.get(`/jobs/${job.id}`)).body.match;

    expect(await listSavedJobs()).toMatchObject([{ score, reason, saved: true, applied: false }]);
  });

  it('saves a job once, however often it is asked', async () => {
    const job = await createSavedJob();

    await candidate.client.put(`/me/saved-jobs/${job.id}`).expect(204);

    expect(await listSavedJobs()).toHaveLength(1);
  });

  it('removes an unsaved job', async () => {
    const job = await createSavedJob();

    await candidate.client.delete(`/me/saved-jobs/${job.id}`).expect(204);

    expect(await listSavedJobs()).toEqual([]);
  });

  it('keeps a closed job and drops a deleted one', async () => {
    const closedJob = await createSavedJob();
    await updateJob(server, closedJob, { state: 'closed' });
    await updateJob(server, await createSavedJob(), { state: 'closed', deletedAt: new Date() });

    expect(await listSavedJobs()).toMatchObject([{ job: { id: closedJob.id, state: 'closed' } }]);
  });

  it('is private to each candidate', async () => {
    await createSavedJob();

    expect(await listSavedJobs(await createCandidate(server))).toEqual([]);
  });

  it('answers 404 for a draft', async () => {
    const job = await createJob(server, recruiter, { state: 'draft' });

    await candidate.client.put(`/me/saved-jobs/${job.id}`).expect(404);
  });

  it('refuses a cursor with an impossible date', async () => {
    const cursor = encodeCursor([-8e15, candidate.id]);

    await candidate.client.get('/me/saved-jobs').query({ cursor }).expect(400);
  });
});
