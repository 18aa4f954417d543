import { Job, TrainingPath } from '../../src/database/entities/index.js';
import { JobWriterService } from '../../src/jobs/job-writer.service.js';
import type { TestServer } from '../support/test-server.js';

export function updateJobs(server: TestServer, jobs: { id: string }[], fields: Partial<Job>) {
  const jobIds = jobs.map((job) => job.id);
  return server.manager.transaction((manager) => server.app.get(JobWriterService).updateJobs(manager, jobIds, fields));
}

export function updateJob(server: TestServer, job: { id: string }, fields: Partial<Job>) {
  return updateJobs(server, [job], fields);
}

/** Empties the feed, which the tests of one file share. */
export async function closeAllJobs(server: TestServer) {
  await updateJobs(server, await server.manager.findBy(Job, { state: 'open' }), { state: 'closed' });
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

export async function listFeedJobIds(candidate) {
  return (await candidate.client.get('/matches?limit=100')).body.items.map(({ job }) => job.id);
}
