// Transaction ids, unlike a revision counter, order the changes without a lock that every test submission would share.
import type { EntityManager } from 'typeorm';
import { queryPrepared } from '../database/query-prepared.js';

export interface CandidateChanges {
  candidateIds: string[];
  /** The `previousSnapshot` of the next read. */
  snapshot: string;
}

/** Call this in each transaction that changes a candidate's profile, points or visibility, under the user's row lock. */
export async function recordCandidateChange(manager: EntityManager, candidateId: string): Promise<void> {
  await queryPrepared(
    manager,
    `INSERT INTO candidate_changes (candidate_id, transaction_id) VALUES ($1, pg_current_xact_id()::text::bigint)
     ON CONFLICT (candidate_id) DO UPDATE SET transaction_id = excluded.transaction_id`,
    [candidateId],
  );
}

// The upper bound excludes the ids of a backup that was restored from a cluster with higher transaction ids.
const CHANGED_IDS_SQL = `
  SELECT candidate_id FROM candidate_changes
  WHERE transaction_id >= pg_snapshot_xmin($1::pg_snapshot)::text::bigint
    AND transaction_id < pg_snapshot_xmax(pg_current_snapshot())::text::bigint
    AND NOT pg_visible_in_snapshot(transaction_id::text::xid8, $1::pg_snapshot)`;

/** Returns the candidates whose change committed after `previousSnapshot`; without one, all who chose to be found. */
export async function findCandidateChanges(
  manager: EntityManager,
  previousSnapshot?: string,
): Promise<CandidateChanges> {
  const idsSql = previousSnapshot ? CHANGED_IDS_SQL : 'SELECT user_id FROM candidate_profiles WHERE searchable';
  const [changes] = await queryPrepared<CandidateChanges>(
    manager,
    `SELECT to_json(ARRAY(${idsSql})) AS "candidateIds", pg_current_snapshot()::text AS snapshot`,
    previousSnapshot ? [previousSnapshot] : [],
  );
  return changes;
}
