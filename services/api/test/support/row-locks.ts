import { expect } from 'vitest';
import type { TestServer } from './test-server.js';
import { waitUntil } from './wait-until.js';

async function countLockWaiters(server: TestServer) {
  const [{ count }] = await server.manager.query(
    `SELECT count(*)::int FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return count;
}

/**
 * Locks the rows of `selectSql`, starts each operation once the previous one waits for a lock, and then releases the
 * rows. Operations that take their locks in different orders then deadlock on every run.
 */
export async function interleaveOperations(
  server: TestServer,
  selectSql: string,
  operations: (() => PromiseLike<unknown>)[],
) {
  const results: Promise<unknown>[] = [];
  await server.manager.transaction(async (manager) => {
    await manager.query(`${selectSql} FOR UPDATE`);
    for (const startOperation of operations) {
      results.push(Promise.resolve(startOperation()));
      await waitUntil(async () => expect(await countLockWaiters(server)).toBe(results.length));
    }
  });
  await Promise.all(results);
}
