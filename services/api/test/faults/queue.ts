import { expect } from 'vitest';
import { TASK_LOCK_TIMEOUT_MINUTES } from '../../src/tasks/abandoned-tasks.service.js';
import type { TaskName } from '../../src/tasks/task-payloads.js';
import { TaskQueue } from '../../src/tasks/task-queue.js';
import type { TestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

export async function waitForTaskFailure(server: TestServer, name: TaskName) {
  const sql = 'SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1 AND last_error IS NOT NULL';
  await waitUntil(async () => expect(await server.manager.query(sql, [name])).not.toEqual([]));
}

/** Has the effect of waiting for the lock timeout and the next cron minute, which follow the database's clock. */
export async function expireTaskLocks(server: TestServer) {
  await server.manager.query(
    'UPDATE graphile_worker._private_jobs SET locked_at = locked_at - make_interval(mins => $1)',
    [TASK_LOCK_TIMEOUT_MINUTES],
  );
  await server.app.get(TaskQueue).enqueue(server.manager, 'unlock-abandoned-tasks', {});
}
