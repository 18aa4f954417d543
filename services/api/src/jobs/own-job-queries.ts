import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { NotFoundError } from '../common/errors/api-error.js';
import { Job } from '../database/entities/index.js';
import { buildOwnedJobSql } from './job-ownership-sql.js';

function selectOwnJobs(manager: EntityManager, recruiterId: string): SelectQueryBuilder<Job> {
  return manager.createQueryBuilder(Job, 'jobs').where(buildOwnedJobSql(':recruiterId'), { recruiterId });
}

async function getJobOrThrow(query: SelectQueryBuilder<Job>, jobId: string): Promise<Job> {
  const job = await query.andWhere({ id: jobId }).getOne();
  if (!job) throw new NotFoundError('Job', jobId);
  return job;
}

export function findOwnJob(manager: EntityManager, recruiterId: string, jobId: string): Promise<Job> {
  return getJobOrThrow(selectOwnJobs(manager, recruiterId), jobId);
}

/** The lock holds back applications and other writes to the job until the transaction ends. */
export function lockOwnJob(manager: EntityManager, recruiterId: string, jobId: string): Promise<Job> {
  return getJobOrThrow(selectOwnJobs(manager, recruiterId).setLock('for_no_key_update'), jobId);
}

export function lockOwnJobs(manager: EntityManager, recruiterId: string): Promise<Job[]> {
  return selectOwnJobs(manager, recruiterId).orderBy('jobs.id').setLock('for_no_key_update').getMany();
}
