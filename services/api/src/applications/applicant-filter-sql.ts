import { getCityKeys } from '../skills/city-vocabulary.js';
import { getSkillKey } from '../skills/skill-vocabulary.js';
import type { ApplicantSort, BulkFilterDto } from './dto/applicant-filter.dto.js';
import type { SqlParameters } from '../common/sql-parameters.js';

/** Two numbers and an id, compared in ascending order. It is also the page cursor. */
export type ApplicantSortKey = [number, number, string];

const APPLIED_AT_SQL = `date_part('epoch', applications.created_at)`;
const BEST_SCORE_SQL = '(SELECT max(best_score) FROM track_scores WHERE candidate_id = applications.candidate_id)';

/** For each sort: the join that it needs and its two ascending keys. A missing value sorts last. */
const SORT_CLAUSES: Record<ApplicantSort, { join: string; firstKey: string; secondKey: string }> = {
  match: {
    join: 'LEFT JOIN matches ON matches.job_id = applications.job_id AND matches.application_id = applications.id',
    firstKey: 'COALESCE(-matches.score, 1)',
    secondKey: APPLIED_AT_SQL,
  },
  rank: {
    join: `LEFT JOIN rank_standings ON rank_standings.candidate_id = applications.candidate_id AND rank_standings.track = 'overall'`,
    firstKey: 'COALESCE(-rank_standings.points, 1)',
    secondKey: `date_part('epoch', COALESCE(rank_standings.reached_at, applications.created_at))`,
  },
  testScore: {
    join: '',
    firstKey: `COALESCE(-${BEST_SCORE_SQL}, 1)`,
    secondKey: APPLIED_AT_SQL,
  },
  date: { join: '', firstKey: '0', secondKey: `-${APPLIED_AT_SQL}` },
};

// Filters are scalar subqueries, not EXISTS, which the planner may answer by scanning every candidate.
function buildProfileConditionSql(condition: string): string {
  return `(SELECT ${condition} FROM candidate_profiles WHERE user_id = applications.candidate_id)`;
}

/** Returns the condition on `applications` that selects a job's applicants. */
export function buildFilterSql(jobId: string, filter: BulkFilterDto, parameters: SqlParameters): string {
  const { status, skill, city, gradYear, minTestScore, excludedStatuses, excludedIds, appliedUntil } = filter;
  return [
    `applications.job_id = ${parameters.add(jobId)}`,
    status && `applications.status = ${parameters.add(status)}`,
    skill && buildProfileConditionSql(`${parameters.add(getSkillKey(skill))} = ANY (skill_keys)`),
    city && buildProfileConditionSql(`city_keys && ${parameters.add(getCityKeys(city))}`),
    gradYear && buildProfileConditionSql(`grad_year = ${parameters.add(gradYear)}`),
    minTestScore && `${BEST_SCORE_SQL} >= ${parameters.add(minTestScore)}`,
    excludedStatuses && `applications.status <> ALL (${parameters.add(excludedStatuses)})`,
    excludedIds && `applications.id <> ALL (${parameters.add(excludedIds)})`,
    appliedUntil && `applications.created_at <= ${parameters.add(new Date(appliedUntil))}`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

export const APPLICANT_ORDER_SQL = 'first_key, second_key, tie_id';

/** Returns a query for the applications that satisfy `condition`, with the columns of `APPLICANT_ORDER_SQL`. */
export function buildSortableApplicantsSql(sort: ApplicantSort, condition: string): string {
  const { join, firstKey, secondKey } = SORT_CLAUSES[sort];
  // The candidate's id breaks a tie, as it does on the leaderboard.
  return `
    SELECT applications.*, ${firstKey}::float8 AS first_key, ${secondKey} AS second_key,
      COALESCE(applications.candidate_id, applications.id) AS tie_id
    FROM applications ${join} WHERE ${condition}`;
}
