import { Injectable } from '@nestjs/common';
import { type EntityManager, In } from 'typeorm';
import { Job } from '../database/entities/index.js';

type NewJob = Omit<Job, 'id' | 'revision' | 'publishedAt' | 'takedownReason' | 'deletedAt'>;

/**
 * Writes every job row, each time with the next revision, by which replicas keep their feeds current. The revision
 * counter stays locked until the transaction ends, so lock the job rows first and write them as late as possible.
 */
@Injectable()
export class JobWriterService {
  /** Returns the id of the new job. */
  async insertJob(manager: EntityManager, job: NewJob): Promise<string> {
    const { identifiers } = await manager.insert(Job, { ...job, revision: await this.incrementRevision(manager) });
    return identifiers[0].id;
  }

  async updateJobs(manager: EntityManager, jobIds: string[], changes: Partial<Job>): Promise<void> {
    if (jobIds.length === 0) return;
    await manager.update(Job, { id: In(jobIds) }, { ...changes, revision: await this.incrementRevision(manager) });
  }

  private async incrementRevision(manager: EntityManager): Promise<number> {
    const [[{ revision }]] = await manager.query<[{ revision: number }[], number]>(
      'UPDATE job_revision_counter SET revision = revision + 1 RETURNING revision',
    );
    return revision;
  }
}
