import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { queryPrepared } from '../database/query-prepared.js';
import { recordCandidateChange } from '../users/candidate-changes.js';
import { EXPECTED_STANDINGS_SQL } from './rank-points.js';
import { buildPointCountDeltasSql, buildPointCountUpdateSql, buildRankSql } from './rank-sql.js';

export interface RankChange {
  pointsGained: number;
  previousRank: number | null;
  rank: number | null;
}

const OVERALL_POINTS_SQL = `COALESCE((SELECT points FROM rank_standings WHERE candidate_id = $1 AND track = 'overall'), 0)`;
const CHANGED_STANDINGS_SQL = `
  SELECT track, points, reached_at, 1 FROM stored
  UNION ALL SELECT track, points, reached_at, -1 FROM rank_standings
  WHERE candidate_id = $1 AND track IN (SELECT track FROM stored UNION ALL SELECT track FROM removed)`;

@Injectable()
export class RankingsService {
  constructor(private readonly clock: Clock) {}

  /**
   * Brings the candidate's standings in line with their tests, assessment and labs. The caller holds the user's row
   * lock and calls this last: it locks counter rows that every candidate shares.
   */
  async refreshPoints(manager: EntityManager, candidateId: string): Promise<RankChange> {
    await recordCandidateChange(manager, candidateId);
    // All parts of one statement read the same snapshot, so the final SELECT sees the standings before the change.
    const [previous] = await queryPrepared<{ points: number; rank: number | null }>(
      manager,
      `WITH expected AS (SELECT track, points FROM (${EXPECTED_STANDINGS_SQL}) AS standings WHERE candidate_id = $1),
       removed AS (DELETE FROM rank_standings WHERE candidate_id = $1 AND track NOT IN (SELECT track FROM expected) RETURNING track),
       stored AS (
         INSERT INTO rank_standings (candidate_id, track, points, reached_at) SELECT $1, track, points, $2 FROM expected
         ON CONFLICT (candidate_id, track) DO UPDATE SET points = excluded.points, reached_at = excluded.reached_at
         WHERE rank_standings.points <> excluded.points
         RETURNING track, points, reached_at
       ),
       counted AS (${buildPointCountUpdateSql(buildPointCountDeltasSql(CHANGED_STANDINGS_SQL))})
       SELECT ${OVERALL_POINTS_SQL} AS points, ${buildRankSql('$1')} AS rank`,
      [candidateId, this.clock.now()],
    );
    const [current] = await queryPrepared<{ points: number; rank: number | null }>(
      manager,
      `SELECT ${OVERALL_POINTS_SQL} AS points, ${buildRankSql('$1')} AS rank`,
      [candidateId],
    );
    return { pointsGained: current.points - previous.points, previousRank: previous.rank, rank: current.rank };
  }

  /** Takes the candidate off every leaderboard. The same locking rules apply as for `refreshPoints`. */
  async removeCandidate(manager: EntityManager, candidateId: string): Promise<void> {
    await recordCandidateChange(manager, candidateId);
    await queryPrepared(
      manager,
      `WITH removed AS (DELETE FROM rank_standings WHERE candidate_id = $1 RETURNING track, points, reached_at)
       ${buildPointCountUpdateSql(buildPointCountDeltasSql('SELECT *, -1 FROM removed'))}`,
      [candidateId],
    );
  }
}
