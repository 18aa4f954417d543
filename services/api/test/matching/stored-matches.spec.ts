import { addHours } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';
import { CandidateProfile, Match, MatchVersion } from '../../src/database/entities/index.js';
import { MatchingService } from '../../src/matching/matching.service.js';
import { TaskQueue } from '../../src/tasks/task-queue.js';
import { createApplication } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { updateJob } from '../factories/matching.js';
import { importContent, takeTest } from '../factories/mock-tests.js';
import { getTrainingPath, signCompletion } from '../factories/training.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

beforeAll(() => importContent(server));

async function createMatchedApplication() {
  const candidate = await createCandidate(server);
  const job = await createJob(server, await createRecruiter(server));
  const { id: applicationId } = await createApplication(server, candidate, job);
  await server.app.get(MatchingService).storeMatches(server.manager, [applicationId]);
  return { candidate, job, getMatch: () => server.manager.findOneBy(Match, { applicationId }) };
}

async function runTask(name, payload) {
  await server.app.get(TaskQueue).enqueue(server.manager, name, payload);
  await server.runTasks();
}

describe('the stored match of an application', () => {
  it("has the candidate's score, with a reason for the recruiter", async () => {
    const { candidate, job, getMatch } = await createMatchedApplication();

    const { body } = await candidate.client.get(`/jobs/${job.id}`);

    expect(await getMatch()).toMatchObject({
      score: body.match.score,
      reason: expect.stringMatching(/^Has 2 of 3 skills/),
    });
  });

  it('follows a job edit', async () => {
    const { job, getMatch } = await createMatchedApplication();
    await updateJob(server, job, { skills: ['Java', 'Kafka'] });

    await runTask('recompute-job-matches', { jobId: job.id });

    expect((await getMatch()).reason).toContain('1 of 2 skills');
  });

  it('follows a profile edit', async () => {
    const { candidate, getMatch } = await createMatchedApplication();
    await candidate.client
      .put('/me/profile')
      .send({ skills: ['Java', 'SQL', 'Docker'] })
      .expect(200);

    await server.runTasks();

    expect((await getMatch()).reason).toContain('all 3 skills');
  });

  it('follows a test score', async () => {
    const { candidate, getMatch } = await createMatchedApplication();
    await takeTest(server, candidate, 17);

    await server.runTasks();

    expect((await getMatch()).reason).toContain('scored 85 in Java');
  });

  it('follows a completed lab', async () => {
    const { candidate, getMatch } = await createMatchedApplication();
    const path = await getTrainingPath(server);
    const completion = await signCompletion(server, candidate, path, 1);
    await candidate.client.put(`/training-paths/${path.id}/modules/1/completion`).send({ completion }).expect(200);

    await server.runTasks();

    expect((await getMatch()).reason).toContain('finished 1 Java lab');
  });

  it('is recomputed after a change of the vocabulary', async () => {
    const { getMatch } = await createMatchedApplication();
    const { applicationId, score } = await getMatch();
    await server.manager.update(Match, applicationId, { score: 1 });
    await server.manager.save(MatchVersion, { id: 1, version: 'previous' });

    await runTask('recompute-outdated-matches', {});

    expect((await getMatch()).score).toBe(score);
  });

  it('is left alone while the vocabulary is unchanged', async () => {
    await runTask('recompute-outdated-matches', {});
    const { getMatch } = await createMatchedApplication();
    const { computedAt } = await getMatch();
    server.clock.setTime(addHours(computedAt, 1));

    await runTask('recompute-outdated-matches', {});

    expect((await getMatch()).computedAt).toEqual(computedAt);
  });

  it('needs no work for a candidate without applications', async () => {
    const candidate = await createCandidate(server);

    await expect(runTask('recompute-candidate-matches', { candidateId: candidate.id })).resolves.toBeUndefined();
  });
});

describe('the comparison keys of a profile', () => {
  it('are refreshed after a change of the vocabulary', async () => {
    const outdatedKeys = { skillKeys: ['reactjs'], cityKeys: ['bangalore'] };
    const { id } = await createCandidate(server, { skills: ['ReactJS'], city: 'Bangalore', ...outdatedKeys });
    await server.manager.save(MatchVersion, { id: 1, version: 'previous' });

    await runTask('recompute-outdated-matches', {});

    expect(await server.manager.findOneBy(CandidateProfile, { userId: id })).toMatchObject({
      skillKeys: ['react'],
      cityKeys: ['bengaluru'],
    });
  });
});
