import { Application, Job, TrainingPath } from '../../src/database/entities/index.js';
import type { TestServer } from '../support/test-server.js';

function updateJobs(server: TestServer, where, fields: Partial<Job>) {
  return server.manager.transaction(async (manager) => {
    const [[{ revision }]] = await manager.query(
      'UPDATE job_revision_counter SET revision = revision + 1 RETURNING revision',
    );
    await manager.update(Job, where, { ...fields, revision });
  });
}

export function updateJob(server: TestServer, job: { id: string }, fields: Partial<Job>) {
  return updateJobs(server, { id: job.id }, fields);
}

/** Empties the feed, which the tests of one file share. */
export function closeAllJobs(server: TestServer) {
  return updateJobs(server, { state: 'open' }, { state: 'closed' });
}

export function insertApplication(server: TestServer, candidate: { id: string }, job: { id: string }) {
  const now = server.clock.now();
  const fields = {
    candidateId: candidate.id,
    jobId: job.id,
    status: 'applied',
    history: [],
    createdAt: now,
    updatedAt: now,
  };
  return server.manager.save(Application, fields);
}

/** Inserts a path with one week for each entry of `skillsByWeek`. */
export function insertTrainingPath(server: TestServer, track, skillsByWeek: string[][]) {
  const modules = skillsByWeek.map((skills, index) => ({
    week: index + 1,
    title: skills.join(' and '),
    labUrl: '/',
    minutes: 30,
    skills,
  }));
  return server.manager.save(TrainingPath, {
    track,
    title: `The ${track} path`,
    description: '',
    monthTitles: [],
    modules,
  });
}

export async function listAllMatches(client, query, path = '/matches') {
  const items = [];
  let cursor;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
