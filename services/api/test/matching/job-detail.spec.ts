import { describe, expect, it } from 'vitest';
import { Enrollment } from '../../src/database/entities/index.js';
import { createApplication } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { insertTrainingPath, listAllMatches, updateJob } from '../factories/matching.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createScenario(jobFields = {}) {
  const recruiter = await createRecruiter(server);
  return { recruiter, candidate: await createCandidate(server), job: await createJob(server, recruiter, jobFields) };
}

async function getJob(user, job) {
  return (await user.client.get(`/jobs/${job.id}`).expect(200)).body;
}

describe('GET /jobs/{id} for a candidate', () => {
  it('has the same score and reason as the feed', async () => {
    const { candidate, job } = await createScenario();

    const { score, reason } = (await listAllMatches(candidate.client, {})).find((item) => item.job.id === job.id);

    expect(await getJob(candidate, job)).toMatchObject({ description: job.description, match: { score, reason } });
  });

  it('links a missing skill to its first week in the path that teaches it most', async () => {
    const { candidate, job } = await createScenario({ skills: ['Java', 'Docker', 'Kathak'] });
    await insertTrainingPath(server, 'python', [['Docker']]);
    const path = await insertTrainingPath(server, 'devops', [['Linux'], ['Docker'], ['Docker', 'Git']]);

    expect((await getJob(candidate, job)).match).toMatchObject({
      sharedSkills: ['Java'],
      missingSkills: [
        {
          name: 'Docker',
          trainingWeek: { pathId: path.id, track: 'devops', pathTitle: path.title, week: 2, title: 'Docker' },
        },
        { name: 'Kathak', trainingWeek: null },
      ],
    });
  });

  it('counts completed labs, also of a dropped path', async () => {
    const { candidate, job } = await createScenario();
    const path = await insertTrainingPath(server, 'java', [['Java'], ['Java']]);
    await server.manager.insert(Enrollment, {
      candidateId: candidate.id,
      pathId: path.id,
      state: 'dropped',
      labsDone: [1, 2],
      startedAt: new Date(),
    });

    expect((await getJob(candidate, job)).match.reason).toBe('You have 2 of 3 skills, and finished 2 Java labs.');
  });

  it("has the candidate's own application and remaining quota", async () => {
    const { candidate, job } = await createScenario();
    const application = await createApplication(server, candidate, job);

    expect(await getJob(candidate, job)).toMatchObject({
      application: { id: application.id, status: 'applied' },
      applicationQuota: { limit: 10, remaining: 9 },
    });
  });

  it("has no trace of another candidate's application or saved mark", async () => {
    const { candidate, job } = await createScenario();
    await createApplication(server, candidate, job);
    await candidate.client.put(`/me/saved-jobs/${job.id}`).expect(204);

    expect(await getJob(await createCandidate(server), job)).toMatchObject({ application: null, saved: false });
  });

  it('shows a closed job as closed', async () => {
    const { candidate, job } = await createScenario({ state: 'closed' });

    expect((await getJob(candidate, job)).state).toBe('closed');
  });

  it.each([
    { state: 'draft' },
    { state: 'closed', publishedAt: null },
    { state: 'closed', deletedAt: new Date() },
    { state: 'closed', takedownReason: 'Asks for a fee' },
  ])('answers 404 for a job with %j', async (jobFields) => {
    const { candidate, job } = await createScenario(jobFields);

    await candidate.client.get(`/jobs/${job.id}`).expect(404);
  });

  it('keeps a deleted job readable for its applicant', async () => {
    const { candidate, job } = await createScenario();
    await createApplication(server, candidate, job);
    await updateJob(server, job, { state: 'closed', deletedAt: new Date() });

    expect((await getJob(candidate, job)).title).toBe(job.title);
  });
});

describe('GET /jobs/{id} for a recruiter', () => {
  it('returns their own draft, without a match', async () => {
    const { recruiter, job } = await createScenario({ state: 'draft' });

    expect(await getJob(recruiter, job)).toMatchObject({ state: 'draft', skills: job.skills, match: null });
  });

  it("answers 404 for another company's job", async () => {
    const { job } = await createScenario();
    const { client } = await createRecruiter(server);

    await client.get(`/jobs/${job.id}`).expect(404);
  });
});
