// Both builders return an SQL expression for the candidate of the current row of `applications`, or NULL once the
// account is deleted. `now` is an SQL expression.
import { buildRankSql } from '../rankings/rank-sql.js';
import { buildPlanSql, HIGHLIGHTED_PLAN } from '../users/user-plan.js';

/** The recruiter reads the email and the résumé until the candidate withdraws or an operator takes the job down. */
export const CONTACT_SHARED_SQL = `applications.status <> 'withdrawn'
  AND (SELECT takedown_reason IS NULL FROM jobs WHERE jobs.id = applications.job_id)`;

const TEST_ORDER_SQL = 'best_score DESC, track';

function buildSummaryFieldsSql(now: string): string {
  return `
    'name', profile.name, 'degree', profile.degree, 'gradYear', profile.grad_year, 'city', profile.city,
    'rank', ${buildRankSql('profile.user_id')},
    'highlighted', ${buildPlanSql('profile.user_id', now)} = '${HIGHLIGHTED_PLAN}',
    'bestTest', (
      SELECT json_build_object('track', track, 'bestScore', best_score) FROM track_scores
      WHERE candidate_id = profile.user_id ORDER BY ${TEST_ORDER_SQL} LIMIT 1
    )`;
}

/** The expression's value is an `ApplicantCandidateDto`. */
export function buildCandidateSummarySql(now: string): string {
  return `(
    SELECT json_build_object(${buildSummaryFieldsSql(now)})
    FROM candidate_profiles profile WHERE profile.user_id = applications.candidate_id
  )`;
}

/** The expression's value is an `ApplicantProfileDto`. */
export function buildCandidateProfileSql(now: string): string {
  return `(
    SELECT json_build_object(
      ${buildSummaryFieldsSql(now)},
      'college', profile.college, 'bio', profile.bio, 'skills', profile.skills,
      'tests', ARRAY(
        SELECT json_build_object('track', track, 'bestScore', best_score, 'firstScore', first_score, 'attemptCount', attempt_count)
        FROM track_scores WHERE candidate_id = profile.user_id ORDER BY ${TEST_ORDER_SQL}
      ),
      'traits', (
        SELECT traits FROM assessment_attempts
        WHERE candidate_id = profile.user_id AND finished_at IS NOT NULL ORDER BY finished_at DESC LIMIT 1
      ),
      'email', (SELECT email FROM users WHERE users.id = profile.user_id AND ${CONTACT_SHARED_SQL}),
      'resume', CASE WHEN ${CONTACT_SHARED_SQL} AND profile.resume_key IS NOT NULL
        THEN json_build_object('fileName', profile.resume_file_name, 'sizeBytes', profile.resume_size_bytes) END
    )
    FROM candidate_profiles profile WHERE profile.user_id = applications.candidate_id
  )`;
}
