import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { TaskWorker } from '../tasks/task-worker.js';
import { JobWriterService } from './job-writer.service.js';
import { lockOwnJobs } from './own-job-queries.js';

/** Job search indexes the company's name, so a rename gives its open jobs the next revision. */
@Injectable()
export class CompanyReindexService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobWriter: JobWriterService,
    private readonly taskWorker: TaskWorker,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerHandler('reindex-company-jobs', ({ recruiterId }) =>
      this.dataSource.transaction(async (manager) => {
        const jobs = await lockOwnJobs(manager, recruiterId);
        const openJobIds = jobs.filter((job) => job.state === 'open').map((job) => job.id);
        await this.jobWriter.updateJobs(manager, openJobIds, {});
      }),
    );
  }
}
