import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { EXPECTED_STANDINGS_SQL } from './rank-points.js';
import { buildPointCountUpdateSql, buildRankSql } from './rank-sql.js';

export interface RankChange {
  pointsGained: number;
  previousRank: number | null;
  rank: number | null;
}

const OVERALL_POINTS_SQL = `COALESCE((SELECT points FROM rank_standings WHERE candidate_id = $1 AND track = 'overall'), 0)`;

@Injectable()
export class RankingsService {
  constructor(private readonly clock: Clock) {}

  /**
   * Brings the candidate's standings in line with their tests, assessment and labs. The caller holds the user's row
   * lock and calls this last: it locks counter rows that every candidate shares.
   */
  async refreshPoints(manager: EntityManager, candidateId: string): Promise<RankChange> {
    // All parts of one statement read the same snapshot, so the final SELECT sees the standings before the change.
    const [previous] = await manager.query<{ points: number; rank: number | null }[]>(
      `WITH expected AS (SELECT track, points FROM (${EXPECTED_STANDINGS_SQL}) AS standings WHERE candidate_id = $1),
       removed AS (DELETE FROM rank_standings WHERE candidate_id = $1 AND track NOT IN (SELECT track FROM expected)),
       stored AS (
         INSERT INTO rank_standings (candidate_id, track, points, reached_at) SELECT $1, track, points, $2 FROM expected
         ON CONFLICT (candidate_id, track) DO UPDATE SET points = excluded.points, reached_at = excluded.reached_at
         WHERE rank_standings.points <> excluded.points
       ),
       counted AS (${buildPointCountUpdateSql(`
         SELECT track, points, 1 FROM expected
         UNION ALL SELECT track, points, -1 FROM rank_standings WHERE candidate_id = $1`)})
       SELECT ${OVERALL_POINTS_SQL} AS points, ${buildRankSql('$1')} AS rank`,
      [candidateId, this.clock.now()],
    );
    const [current] = await manager.query<{ points: number; rank: number | null }[]>(
      `SELECT ${OVERALL_POINTS_SQL} AS points, ${buildRankSql('$1')} AS rank`,
      [candidateId],
    );
    return { pointsGained: current.points - previous.points, previousRank: previous.rank, rank: current.rank };
  }

  /** Takes the candidate off every leaderboard. The same locking rules apply as for `refreshPoints`. */
  async removeCandidate(manager: EntityManager, candidateId: string): Promise<void> {
    await manager.query(
      `WITH removed AS (DELETE FROM rank_standings WHERE candidate_id = $1 RETURNING track, points)
       ${buildPointCountUpdateSql('SELECT track, points, -1 FROM removed')}`,
      [candidateId],
    );
  }
}
