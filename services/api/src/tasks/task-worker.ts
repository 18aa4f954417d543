import { setTimeout } from 'node:timers/promises';
import { type BeforeApplicationShutdown, Injectable, Logger } from '@nestjs/common';
import {
  type CronItem,
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  runOnce,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';
import { describeOutage, isOutage } from '../common/errors/outage.js';
import { type Config, InjectConfig } from '../config/config.js';
import { createPool } from '../database/create-pool.js';
import type { TaskName, TaskPayloads } from './task-payloads.js';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
/** A cron time that passed this recently, while no replica was running, is still run. */
const CRON_BACKFILL_MS = 5 * 60 * 1000;

/** Runs queued tasks. Delivery is at least once, so every handler is idempotent. */
@Injectable()
export class TaskWorker implements BeforeApplicationShutdown {
  private readonly logger = new Logger(TaskWorker.name);
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly pool: Pool;
  private isShuttingDown = false;
  private stopRunner?: () => void;
  private runLoop?: Promise<void>;

  constructor(@InjectConfig() config: Config) {
    this.pool = createPool(config.DATABASE_URL, CONCURRENCY + 1);
  }

  registerHandler<Name extends TaskName>(name: Name, handler: (payload: TaskPayloads[Name]) => Promise<void>): void {
    this.taskList[name] = (payload) => handler(payload as TaskPayloads[Name]);
  }

  /** Runs `handler` on one replica at each time that the UTC `cronPattern` matches. */
  registerCronHandler(name: TaskName, cronPattern: string, handler: () => Promise<void>): void {
    this.registerHandler(name, handler);
    this.cronItems.push({ task: name, match: cronPattern, options: { backfillPeriod: CRON_BACKFILL_MS } });
  }

  /** Runs tasks in the background until the application shuts down. */
  start(): void {
    // graphile-worker does not await the write of a task's result, so an outage then would end the process. Its
    // batching does handle the failure, but can hang afterwards. AbandonedTasksService requeues the task.
    process.on('unhandledRejection', (reason) => {
      if (!(reason instanceof Error && isOutage(reason))) throw reason;
      this.logger.warn(`A background write failed: ${describeOutage(reason)}`);
    });
    this.runLoop = this.runUntilShutdown();
  }

  /** Runs the tasks that are due, and returns when none is left. */
  async runDueTasks(): Promise<void> {
    // Without batching, runOnce can return before the result of its last task is written.
    await runOnce({ ...this.getOptions(), preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } } });
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    this.stopRunner?.();
    await this.runLoop;
    await this.pool.end();
  }

  /** Starts a new runner after each database outage, which also catches up on the missed cron times. */
  private async runUntilShutdown(): Promise<void> {
    while (!this.isShuttingDown) {
      await this.runUntilStopped().catch((error: Error) =>
        this.logger.warn(`The task runner failed: ${String(error)}`),
      );
      if (!this.isShuttingDown) await setTimeout(RESTART_DELAY_MS);
    }
  }

  private async runUntilStopped(): Promise<void> {
    const parsedCronItems = parseCronItems(this.cronItems);
    const runner = await run({ ...this.getOptions(), concurrency: CONCURRENCY, parsedCronItems });
    // stop() rejects when the runner has already stopped.
    this.stopRunner = (): void => void runner.stop().catch(() => {});
    // A runner caches the result of its first query, even an error, and would then never get a task.
    runner.events.once('worker:getJob:error', this.stopRunner);
    if (this.isShuttingDown) this.stopRunner();
    await runner.promise;
  }

  private getOptions(): RunnerOptions {
    const logger = new WorkerLogger(() => (level: string, message: string) => {
      if (level === 'error' || level === 'warning') this.logger.warn(message);
    });
    return { pgPool: this.pool, taskList: this.taskList, logger, noHandleSignals: true };
  }
}
