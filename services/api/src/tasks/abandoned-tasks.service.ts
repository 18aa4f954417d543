import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { TaskWorker } from './task-worker.js';

/** A task that really runs longer is started a second time, which an idempotent handler allows. */
export const TASK_LOCK_TIMEOUT_MINUTES = 3;

/** Requeues the tasks of a runner that was killed or disconnected. graphile-worker alone would wait four hours. */
@Injectable()
export class AbandonedTasksService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly taskWorker: TaskWorker,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerCronHandler('unlock-abandoned-tasks', '* * * * *', async () => {
      await this.dataSource.query(
        `SELECT graphile_worker.force_unlock_workers(ARRAY(
           SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - make_interval(mins => $1)
         ))`,
        [TASK_LOCK_TIMEOUT_MINUTES],
      );
    });
  }
}
