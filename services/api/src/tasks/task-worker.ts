import { type BeforeApplicationShutdown, Injectable, Logger } from '@nestjs/common';
import {
  type CronItem,
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';
import { type Config, InjectConfig } from '../config/config.js';
import { createPool } from '../database/create-pool.js';
import type { TaskName, TaskPayloads } from './task-payloads.js';

const CONCURRENCY = 4;

/** Runs queued tasks. Delivery is at least once, so every handler is idempotent. */
@Injectable()
export class TaskWorker implements BeforeApplicationShutdown {
  private readonly logger = new Logger(TaskWorker.name);
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly pool: Pool;
  private runner?: Runner;

  constructor(@InjectConfig() config: Config) {
    this.pool = createPool(config.DATABASE_URL, CONCURRENCY + 1);
  }

  registerHandler<Name extends TaskName>(name: Name, handler: (payload: TaskPayloads[Name]) => Promise<void>): void {
    this.taskList[name] = (payload) => handler(payload as TaskPayloads[Name]);
  }

  /** Runs `handler` on one replica at each time that the UTC `cronPattern` matches. */
  registerCronHandler(name: TaskName, cronPattern: string, handler: () => Promise<void>): void {
    this.registerHandler(name, handler);
    this.cronItems.push({ task: name, match: cronPattern });
  }

  async start(): Promise<void> {
    this.runner = await run({
      ...this.getOptions(),
      concurrency: CONCURRENCY,
      parsedCronItems: parseCronItems(this.cronItems),
    });
  }

  /** Runs the tasks that are due, and returns when none is left. */
  async runDueTasks(): Promise<void> {
    // Without batching, runOnce can return before the result of its last task is written.
    await runOnce({ ...this.getOptions(), preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } } });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
    await this.pool.end();
  }

  private getOptions(): RunnerOptions {
    const logger = new WorkerLogger(() => (level: string, message: string) => {
      if (level === 'error' || level === 'warning') this.logger.warn(message);
    });
    return { pgPool: this.pool, taskList: this.taskList, logger, noHandleSignals: true };
  }
}
