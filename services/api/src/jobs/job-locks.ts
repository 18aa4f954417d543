import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { NotFoundError } from '../common/errors/api-error.js';
import { Job } from '../database/entities/index.js';
import { buildOwnedJobSql } from './job-ownership-sql.js';

function createLockQuery(manager: EntityManager, recruiterId: string): SelectQueryBuilder<Job> {
  return manager
    .createQueryBuilder(Job, 'jobs')
    .where(buildOwnedJobSql(':recruiterId'), { recruiterId })
    .orderBy('jobs.id')
    .setLock('for_no_key_update');
}

/** Returns the recruiter's job. Its lock holds back applications and other writes until the transaction ends. */
export async function lockOwnJob(manager: EntityManager, recruiterId: string, jobId: string): Promise<Job> {
  const job = await createLockQuery(manager, recruiterId).andWhere({ id: jobId }).getOne();
  if (!job) throw new NotFoundError('Job', jobId);
  return job;
}

export function lockOwnJobs(manager: EntityManager, recruiterId: string): Promise<Job[]> {
  return createLockQuery(manager, recruiterId).getMany();
}
