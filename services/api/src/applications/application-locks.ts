import type { EntityManager } from 'typeorm';

/**
 * Locks every application of the jobs or candidates `ids`, in id order. A transaction that changes them in several
 * statements calls this first, or it could deadlock with one that shares some of the rows.
 */
export async function lockApplications(
  manager: EntityManager,
  column: 'job_id' | 'candidate_id',
  ids: string[],
): Promise<void> {
  await manager.query(`SELECT FROM applications WHERE ${column} = ANY ($1) ORDER BY id FOR NO KEY UPDATE`, [ids]);
}
