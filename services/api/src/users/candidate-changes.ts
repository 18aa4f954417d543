// Transaction ids, unlike a revision counter, order the changes without a lock that every test submission would share.
import type { EntityManager } from 'typeorm';
import { NIL_UUID } from '../database/nil-uuid.js';
import { queryPrepared } from '../database/query-prepared.js';

export interface CandidateChanges {
  candidateIds: string[];
  /** True if an account was purged, of which no id remains. */
  hasPurge: boolean;
  /** The PostgreSQL snapshot in which the changes were read. */
  snapshot: string;
}

/** Stands for every purged account. */
const PURGE_ID = NIL_UUID;

/** Call this in each transaction that changes a candidate's profile, points or visibility, under the user's row lock. */
export async function recordCandidateChange(manager: EntityManager, candidateId: string): Promise<void> {
  await queryPrepared(
    manager,
    `INSERT INTO candidate_changes (candidate_id, transaction_id) VALUES ($1, pg_current_xact_id()::text::bigint)
     ON CONFLICT (candidate_id) DO UPDATE SET transaction_id = excluded.transaction_id`,
    [candidateId],
  );
}

/** Erases the user's id. A replica that has not read their deletion yet learns of it from the anonymous change. */
export async function recordPurge(manager: EntityManager, userId: string): Promise<void> {
  await manager.query('DELETE FROM candidate_changes WHERE candidate_id = $1', [userId]);
  await recordCandidateChange(manager, PURGE_ID);
}

// Selects the changes whose transaction had not committed in the snapshot $1. The upper bound excludes the ids of a
// backup that was restored from a cluster with higher transaction ids.
const CHANGES_SQL = `
  SELECT pg_current_snapshot()::text AS snapshot, to_json(ARRAY(
    SELECT candidate_id FROM candidate_changes
    WHERE transaction_id >= pg_snapshot_xmin($1::pg_snapshot)::text::bigint
      AND transaction_id < pg_snapshot_xmax(pg_current_snapshot())::text::bigint
      AND NOT pg_visible_in_snapshot(transaction_id::text::xid8, $1::pg_snapshot)
  )) AS ids`;

/** Returns the changes that committed after `previousSnapshot`, and none if it is null. */
export async function findCandidateChanges(
  manager: EntityManager,
  previousSnapshot: string | null,
): Promise<CandidateChanges> {
  const [{ ids, snapshot }] = await queryPrepared<{ ids: string[]; snapshot: string }>(manager, CHANGES_SQL, [
    previousSnapshot,
  ]);
  return { candidateIds: ids.filter((id) => id !== PURGE_ID), hasPurge: ids.includes(PURGE_ID), snapshot };
}
