import { addDays, subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { Application } from '../../src/database/entities/index.js';
import { createJob } from '../factories/jobs.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

interface ApplicationGroup {
  count: number;
  ageDays?: number;
  status?: Application['status'];
  /** Days from the application to its last status change. */
  changeDays?: number;
}

/** Creates a company with one job for each of `groups`. */
async function createCompanyWithApplications(...groups: ApplicationGroup[]) {
  const recruiter = await createRecruiter(server);
  const jobs = [];
  for (const { count, ageDays = 30, status = 'applied', changeDays = 0 } of groups) {
    const createdAt = subDays(server.clock.now(), ageDays);
    const updatedAt = addDays(createdAt, changeDays);
    const firstReplyAt = ['shortlisted', 'rejected'].includes(status) ? updatedAt : null;
    const job = await createJob(server, recruiter, { createdAt });
    await server.manager.insert(
      Application,
      Array.from({ length: count }, () => ({ jobId: job.id, status, history: [], createdAt, updatedAt, firstReplyAt })),
    );
    jobs.push(job);
  }
  return { companyId: recruiter.companyId, jobs };
}

async function getReplyStatistics(...groups: ApplicationGroup[]) {
  const { companyId } = await createCompanyWithApplications(...groups);
  const { client } = await createCandidate(server);
  return (await client.get(`/companies/${companyId}`).expect(200)).body.replyStatistics;
}

describe('reply statistics', () => {
  it('give the share of replies and the median delay across jobs', async () => {
    const statistics = await getReplyStatistics(
      { count: 6, status: 'rejected', changeDays: 3 },
      { count: 3, status: 'shortlisted', changeDays: 20 },
      { count: 1 },
    );

    expect(statistics).toEqual({ applicationCount: 10, replyPercent: 90, medianReplyDays: 3 });
  });

  it('are part of the job detail', async () => {
    const { jobs } = await createCompanyWithApplications({ count: 10, status: 'rejected', changeDays: 2 });
    const { client } = await createCandidate(server);

    const { body } = await client.get(`/jobs/${jobs[0].id}`).expect(200);

    expect(body.company.replyStatistics).toEqual({ applicationCount: 10, replyPercent: 100, medianReplyDays: 2 });
  });

  it('are absent with nine applications older than 14 days', async () => {
    expect(await getReplyStatistics({ count: 9 }, { count: 5, ageDays: 13, status: 'rejected' })).toBeNull();
  });

  it('do not count viewed as a reply', async () => {
    expect(await getReplyStatistics({ count: 10, status: 'viewed', changeDays: 1 })).toEqual({
      applicationCount: 10,
      replyPercent: 0,
      medianReplyDays: null,
    });
  });

  it('count a withdrawal as no reply only after 14 days', async () => {
    const statistics = await getReplyStatistics(
      { count: 5, status: 'rejected', changeDays: 1 },
      { count: 5, status: 'withdrawn', changeDays: 15 },
      { count: 7, status: 'withdrawn', changeDays: 2 },
    );

    expect(statistics).toMatchObject({ applicationCount: 10, replyPercent: 50 });
  });

  it('use the 200 most recent applications', async () => {
    const statistics = await getReplyStatistics(
      { count: 300, ageDays: 300 },
      { count: 150, status: 'rejected', changeDays: 2 },
    );

    expect(statistics).toMatchObject({ applicationCount: 200, replyPercent: 75 });
  });
});
