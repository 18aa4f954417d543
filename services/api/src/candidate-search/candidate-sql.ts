// SQL for the row `profile` of candidate_profiles. `companyId` is an SQL expression.
import { buildCompanyIdSql } from '../jobs/job-ownership-sql.js';
import { buildMatchCandidateSql } from '../matching/match-candidate-sql.js';
import type { MatchCandidate } from '../matching/scoring/match-inputs.js';
import { buildRankSql } from '../rankings/rank-sql.js';
import { buildPlanSql, HIGHLIGHTED_PLAN } from '../users/user-plan.js';
import type { CandidateResultDto } from './dto/candidate-search.dto.js';

export interface CandidateRow {
  /** Its `match` is null. */
  result: CandidateResultDto;
  candidate: MatchCandidate | null;
}

export const IS_SEARCHABLE_SQL = `profile.searchable AND profile.name <> ''
  AND NOT EXISTS (SELECT FROM users WHERE id = profile.user_id AND (deleted_at IS NOT NULL OR suspended_at IS NOT NULL))`;

/** Returns the condition under which a company may find and invite the candidate. */
export function buildVisibilitySql(companyId: string): string {
  return `${IS_SEARCHABLE_SQL}
    AND NOT EXISTS (SELECT FROM hidden_companies hidden WHERE hidden.candidate_id = profile.user_id AND company_id = ${companyId})`;
}

function buildCompanyJobIdsSql(table: 'invitations' | 'applications'): string {
  return `ARRAY(
    SELECT job_id FROM ${table}
    WHERE candidate_id = profile.user_id AND (SELECT company_id FROM jobs WHERE id = job_id) = ${buildCompanyIdSql('$1')}
  )`;
}

/**
 * Selects the `CandidateRow`s of the ids $2 in that order, as the recruiter $1 sees them at the time $3; `candidate` only if $4. A
 * result has no email, résumé or bio: a bio is free text that often holds contact details.
 */
export const CANDIDATE_ROWS_SQL = `
  SELECT json_build_object(
      'id', profile.user_id, 'name', profile.name, 'degree', profile.degree, 'college', profile.college,
      'gradYear', profile.grad_year, 'city', profile.city, 'skills', profile.skills,
      'rank', ${buildRankSql('profile.user_id')},
      'highlighted', ${buildPlanSql('profile.user_id', '$3')} = '${HIGHLIGHTED_PLAN}',
      'testScores', ARRAY(
        SELECT json_build_object('track', track, 'bestScore', best_score) FROM track_scores
        WHERE candidate_id = profile.user_id ORDER BY best_score DESC, track
      ),
      'invitedJobIds', ${buildCompanyJobIdsSql('invitations')},
      'appliedJobIds', ${buildCompanyJobIdsSql('applications')},
      'match', NULL
    ) AS result,
    CASE WHEN $4 THEN ${buildMatchCandidateSql('profile.user_id')} END AS candidate
  FROM candidate_profiles profile WHERE profile.user_id = ANY ($2) AND ${buildVisibilitySql(buildCompanyIdSql('$1'))}
  ORDER BY array_position($2, profile.user_id)`;
