/** The order of a leaderboard, matching the index `rank_standings_order`. */
export const STANDING_ORDER_SQL = 'points DESC, reached_at, candidate_id';

/** The `week` of the rows of `rank_point_counts` that count all weeks. */
const ALL_WEEKS_SQL = `'infinity'`;

function buildWeekSql(time: string): string {
  return `date_trunc('week', ${time}, 'UTC')`;
}

/**
 * Returns an SQL expression for a candidate's rank, or NULL if unranked: the candidates with more points, plus those
 * who reached the same points in an earlier week or earlier in the same week, plus one. Both arguments are SQL
 * expressions.
 */
export function buildRankSql(candidateId: string, track: string = `'overall'`): string {
  const week = buildWeekSql('ranked.reached_at');
  return `(
    SELECT (1
      + (SELECT COALESCE(sum(candidate_count), 0) FROM rank_point_counts higher
         WHERE higher.track = ranked.track AND higher.points > ranked.points AND higher.week = ${ALL_WEEKS_SQL})
      + (SELECT COALESCE(sum(candidate_count), 0) FROM rank_point_counts earlier
         WHERE earlier.track = ranked.track AND earlier.points = ranked.points AND earlier.week < ${week})
      + (SELECT count(*) FROM rank_standings tied
         WHERE tied.track = ranked.track AND tied.points = ranked.points AND tied.reached_at >= ${week}
           AND (tied.reached_at, tied.candidate_id) < (ranked.reached_at, ranked.candidate_id)))::int
    FROM rank_standings ranked WHERE ranked.candidate_id = ${candidateId} AND ranked.track = ${track}
  )`;
}

/** Returns a query for the changes to the point counts, from a query for rows (track, points, reached_at, delta). */
export function buildPointCountDeltasSql(standings: string): string {
  return `
    SELECT track, points, week, delta FROM (${standings}) AS standings (track, points, reached_at, delta),
      LATERAL (VALUES (${buildWeekSql('reached_at')}), (${ALL_WEEKS_SQL})) AS weeks (week)`;
}

/**
 * Returns a statement that adds the rows (track, points, week, delta) of the query `deltas` to the point counts.
 * Every transaction locks these rows in the same order, so concurrent updates cannot deadlock.
 */
export function buildPointCountUpdateSql(deltas: string): string {
  return `
    INSERT INTO rank_point_counts (track, points, week, candidate_count)
    SELECT track, points, week, sum(delta) FROM (${deltas}) AS deltas (track, points, week, delta)
    GROUP BY track, points, week HAVING sum(delta) <> 0 ORDER BY track, points, week
    ON CONFLICT (track, points, week) DO UPDATE
      SET candidate_count = rank_point_counts.candidate_count + excluded.candidate_count`;
}
