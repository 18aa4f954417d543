import { beforeEach, expect, it } from 'vitest';
import { parse } from 'yaml';
import { RATE_LIMITS } from '../../src/rate-limits/rate-limits.js';
import { createPostedJob } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { runConsole } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

beforeEach(() => server.manager.query('DELETE FROM job_reports'));

function reportJob(candidate, job, report: object = { reason: 'asks_for_money' }) {
  return candidate.client.post(`/jobs/${job.id}/reports`).send(report);
}

it('lists the most reported job first, with its recruiter', async () => {
  const [other, { job, recruiter }] = [await createPostedJob(server), await createPostedJob(server)];
  await reportJob(await createCandidate(server), other.job).expect(204);
  await reportJob(await createCandidate(server), job, { reason: 'other', details: 'Asked for ₹2,000' });
  await reportJob(await createCandidate(server), job);

  expect(parse(await runConsole(server, 'reports', 'list'))).toMatchObject([
    {
      jobId: job.id,
      recruiterEmail: recruiter.email,
      reports: [{ details: 'Asked for ₹2,000' }, { reason: 'asks_for_money' }],
    },
    { jobId: other.job.id },
  ]);
});

it("replaces a candidate's earlier report of the same job", async () => {
  const { job } = await createPostedJob(server);
  const candidate = await createCandidate(server);
  await reportJob(candidate, job);

  await reportJob(candidate, job, { reason: 'misleading' }).expect(204);

  expect(parse(await runConsole(server, 'reports', 'list'))).toMatchObject([{ reports: [{ reason: 'misleading' }] }]);
});

it('prints control characters in a report as text', async () => {
  const { job } = await createPostedJob(server);
  await reportJob(await createCandidate(server), job, { reason: 'other', details: 'Fee\u001b[2J' });

  expect(await runConsole(server, 'reports', 'list')).toContain(String.raw`Fee\e[2J`);
});

it('leaves resolved reports out of the list', async () => {
  const { job } = await createPostedJob(server);
  await reportJob(await createCandidate(server), job);

  await runConsole(server, 'reports', 'resolve', job.id);

  expect(await runConsole(server, 'reports', 'list')).toBe('No unresolved reports.');
});

it('names a malformed job id', async () => {
  await expect(runConsole(server, 'reports', 'resolve', '42')).rejects.toThrow('job-id must be a UUID');
});

it('requires details for the reason "other"', async () => {
  const { job } = await createPostedJob(server);

  const { body } = await reportJob(await createCandidate(server), job, { reason: 'other', details: ' ' }).expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual(['details']);
});

it('does not find a draft', async () => {
  const draft = await createJob(server, await createRecruiter(server), { state: 'draft' });

  await reportJob(await createCandidate(server), draft).expect(404);
});

it("limits a candidate's reports", async () => {
  const { job } = await createPostedJob(server);
  const candidate = await createCandidate(server);
  for (let index = 0; index < RATE_LIMITS.reportsPerCandidate.maxCount; index++)
    await reportJob(candidate, job).expect(204);

  await reportJob(candidate, job).expect(429);
});
