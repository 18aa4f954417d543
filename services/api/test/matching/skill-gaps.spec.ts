import { beforeEach, describe, expect, it } from 'vitest';
import { CandidateProfile } from '../../src/database/entities/index.js';
import { createJob } from '../factories/jobs.js';
import { closeAllJobs, insertTrainingPath } from '../factories/matching.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

beforeEach(() => closeAllJobs(server));

async function createJobs(skillLists) {
  const recruiter = await createRecruiter(server);
  return Promise.all(skillLists.map((skills) => createJob(server, recruiter, { skills })));
}

async function listSkillGaps(candidate) {
  return (await candidate.client.get('/me/skill-gaps').expect(200)).body.items;
}

describe('GET /me/skill-gaps', () => {
  it('returns the three skills that the best matches ask for most, with their training week', async () => {
    await insertTrainingPath(server, 'devops', [['Linux'], ['Docker']]);
    await createJobs([
      ['Java', 'Docker', 'AWS', 'Kafka'],
      ['Java', 'Docker', 'AWS', 'Kafka'],
      ['Java', 'Docker', 'AWS', 'Redis'],
      ['Java', 'Docker'],
    ]);

    expect(await listSkillGaps(await createCandidate(server))).toMatchObject([
      { name: 'Docker', jobCount: 4, trainingWeek: { track: 'devops', week: 2 } },
      { name: 'AWS', jobCount: 3, trainingWeek: null },
      { name: 'Kafka', jobCount: 2 },
    ]);
  });

  it('promises the gain that adding the skill gives', async () => {
    const [job] = await createJobs([['Java', 'Docker']]);
    const candidate = await createCandidate(server, { skills: ['Java'] });
    const getScore = async () => (await candidate.client.get(`/jobs/${job.id}`)).body.match.score;
    const [{ scoreGain }] = await listSkillGaps(candidate);
    const previousScore = await getScore();

    await server.manager.update(CandidateProfile, candidate.id, { skills: ['Java', 'Docker'] });

    expect(await getScore()).toBe(previousScore + scoreGain);
  });

  it('leaves out generic and broad skills, and those that the candidate implies', async () => {
    await createJobs([['Java', 'Spring', 'Communication', 'Computer Science']]);

    expect(await listSkillGaps(await createCandidate(server, { skills: ['Spring'] }))).toEqual([]);
  });
});
