import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { JobWriterService } from '../../jobs/job-writer.service.js';
import { lockOwnJobs } from '../../jobs/own-job-queries.js';
import { TaskWorker } from '../../tasks/task-worker.js';

/** Search reads a company's name from each replica's index, which reloads a job only when it has a new revision. */
@Injectable()
export class CompanyReindexService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobWriterService: JobWriterService,
    private readonly taskWorker: TaskWorker,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerHandler('reindex-company-jobs', ({ ownerId }) => this.reindexJobs(ownerId));
  }

  private async reindexJobs(ownerId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const openJobs = (await lockOwnJobs(manager, ownerId)).filter((job) => job.state === 'open');
      await this.jobWriterService.updateJobs(
        manager,
        openJobs.map((job) => job.id),
        {},
      );
    });
  }
}
