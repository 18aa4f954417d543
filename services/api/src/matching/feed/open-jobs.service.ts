import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { JobRevisionCounter } from '../../database/entities/index.js';
import { NIL_UUID } from '../../database/nil-uuid.js';
import { JOB_COLUMNS_SQL, type JobRow } from '../../jobs/job-rows.js';
import { OpenJobIndex } from './open-job-index.js';

const BATCH_SIZE = 500;

/** Keeps this replica's index of open jobs current, by loading the jobs whose revision it has not seen. */
@Injectable()
export class OpenJobsService {
  private readonly index = new OpenJobIndex();
  private loadedRevision = -1;
  private pendingLoad: Promise<void> | undefined;

  constructor(private readonly dataSource: DataSource) {}

  /** Spares the first request the load of every open job. */
  async preloadIndex(): Promise<void> {
    const { revision } = await this.dataSource.manager.findOneByOrFail(JobRevisionCounter, { id: 1 });
    await this.getIndex(revision);
  }

  /** Returns the index once it holds every write up to `revision`. It may change at the caller's next `await`. */
  async getIndex(revision: number): Promise<OpenJobIndex> {
    while (this.loadedRevision < revision) {
      this.pendingLoad ??= this.loadChanges(revision).finally(() => {
        this.pendingLoad = undefined;
      });
      await this.pendingLoad;
    }
    return this.index;
  }

  private async loadChanges(revision: number): Promise<void> {
    const needsRemovals = this.index.rows.size > 0;
    let position = { revision: this.loadedRevision + 1, id: NIL_UUID };
    let jobs: (JobRow & { revision: number })[];
    do {
      jobs = await this.dataSource.query(
        `SELECT ${JOB_COLUMNS_SQL}, jobs.revision FROM jobs JOIN companies ON companies.id = jobs.company_id
         WHERE (jobs.revision, jobs.id) > ($1, $2) AND (jobs.state = 'open' OR $3)
         ORDER BY jobs.revision, jobs.id LIMIT ${BATCH_SIZE}`,
        [position.revision, position.id, needsRemovals],
      );
      for (const job of jobs) this.index.applyChange(job);
      position = jobs.at(-1) ?? position;
    } while (jobs.length === BATCH_SIZE);
    this.loadedRevision = revision;
  }
}
