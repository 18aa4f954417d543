import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { queryPrepared } from '../database/query-prepared.js';
import type { TaskName, TaskPayloads } from './task-payloads.js';

export interface EnqueueOptions {
  /** Replaces a waiting task that has the same key. */
  key?: string;
  /** Measured on the database's clock, which the injected `Clock` does not move. */
  delaySeconds?: number;
  /** Lower values run first. The default is 0. */
  priority?: number;
}

@Injectable()
export class TaskQueue {
  /** Adds a task in the transaction of `manager`, so the task exists exactly when that transaction commits. */
  async enqueue<Name extends TaskName>(
    manager: EntityManager,
    name: Name,
    payload: TaskPayloads[Name],
    options: EnqueueOptions = {},
  ): Promise<void> {
    await queryPrepared(
      manager,
      `SELECT 1 FROM graphile_worker.add_job($1, $2, job_key => $3, run_at => now() + make_interval(secs => $4), priority => $5)`,
      [name, JSON.stringify(payload), options.key ?? null, options.delaySeconds ?? 0, options.priority ?? 0],
    );
  }

  /** Like `enqueue`, but a waiting task with the same name and payload is replaced, so a burst of writes runs it once. */
  enqueueUnique<Name extends TaskName>(manager: EntityManager, name: Name, payload: TaskPayloads[Name]): Promise<void> {
    return this.enqueue(manager, name, payload, { key: `${name}:${JSON.stringify(payload)}` });
  }
}
