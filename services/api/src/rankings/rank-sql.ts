/** The order of a leaderboard, matching the index `rank_standings_order`. */
export const STANDING_ORDER_SQL = 'points DESC, reached_at, candidate_id';

/**
 * Returns an SQL expression for a candidate's rank, or NULL if unranked: the candidates with more points, plus those
 * who reached the same points earlier, plus one. Both arguments are SQL expressions.
 */
export function buildRankSql(candidateId: string, track: string = `'overall'`): string {
  return `(
    SELECT (1
      + (SELECT COALESCE(sum(candidate_count), 0) FROM rank_point_counts higher
         WHERE higher.track = ranked.track AND higher.points > ranked.points)
      + (SELECT count(*) FROM rank_standings tied
         WHERE tied.track = ranked.track AND tied.points = ranked.points
           AND (tied.reached_at, tied.candidate_id) < (ranked.reached_at, ranked.candidate_id)))::int
    FROM rank_standings ranked WHERE ranked.candidate_id = ${candidateId} AND ranked.track = ${track}
  )`;
}

/**
 * Returns a statement that adds the rows (track, points, delta) of the query `deltas` to the point counts.
 * Every transaction locks these rows in the same order, so concurrent updates cannot deadlock.
 */
export function buildPointCountUpdateSql(deltas: string): string {
  return `
    INSERT INTO rank_point_counts (track, points, candidate_count)
    SELECT track, points, sum(delta) FROM (${deltas}) AS deltas (track, points, delta)
    GROUP BY track, points HAVING sum(delta) <> 0 ORDER BY track, points
    ON CONFLICT (track, points) DO UPDATE
    SET candidate_count = rank_point_counts.candidate_count + excluded.candidate_count`;
}
