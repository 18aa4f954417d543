// SQL for the row `profile` of candidate_profiles. `companyId` and `now` are SQL expressions.
import type { EntityManager } from 'typeorm';
import type { SqlParameters } from '../common/sql-parameters.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildCompanyIdSql } from '../jobs/job-ownership-sql.js';
import { buildRankSql, STANDING_ORDER_SQL } from '../rankings/rank-sql.js';
import { getCityKeys } from '../skills/city-vocabulary.js';
import { canonicalizeSkills, getSkillKey } from '../skills/skill-vocabulary.js';
import { buildPlanSql, HIGHLIGHTED_PLAN } from '../users/user-plan.js';
import type { CandidateResultDto, CandidateSearchQueryDto } from './dto/candidate-search.dto.js';

export type CandidateRow = Omit<CandidateResultDto, 'match'>;

/** Returns the condition under which a company may find and invite the candidate. */
export function buildVisibilitySql(companyId: string): string {
  return `profile.searchable AND profile.name <> ''
    AND NOT EXISTS (SELECT FROM users WHERE id = profile.user_id AND (deleted_at IS NOT NULL OR suspended_at IS NOT NULL))
    AND NOT EXISTS (SELECT FROM hidden_companies hidden WHERE hidden.candidate_id = profile.user_id AND company_id = ${companyId})`;
}

/** Returns the condition for visibility, skills and city. `buildStandingsSql` applies `maxRank`. */
export function buildFilterSql(
  recruiterId: string,
  { skill, city }: CandidateSearchQueryDto,
  parameters: SqlParameters,
): string {
  return [
    buildVisibilitySql(buildCompanyIdSql(parameters.add(recruiterId))),
    skill && `profile.skill_keys @> ${parameters.add(canonicalizeSkills([skill]).map(getSkillKey))}`,
    city && `profile.city_keys && ${parameters.add(getCityKeys(city))}`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

/** Returns the table `standing`: the overall standings, down to `maxRank` if it is set. */
export function buildStandingsSql(maxRank: number | undefined, parameters: SqlParameters): string {
  const rankLimit = maxRank ? `ORDER BY ${STANDING_ORDER_SQL} LIMIT ${parameters.add(maxRank)}` : '';
  return `(SELECT * FROM rank_standings WHERE track = 'overall' ${rankLimit}) AS standing`;
}

function buildCompanyJobIdsSql(table: 'invitations' | 'applications', companyId: string): string {
  return `to_json(ARRAY(
    SELECT job_id FROM ${table}
    WHERE candidate_id = profile.user_id AND (SELECT company_id FROM jobs WHERE id = job_id) = ${companyId}
  ))`;
}

/**
 * Returns the rows of `candidateIds` in that order, as the recruiter sees them. They have no email, résumé or bio: a
 * bio is free text that often holds contact details.
 */
export function loadCandidateRows(
  manager: EntityManager,
  recruiterId: string,
  candidateIds: string[],
  now: Date,
): Promise<CandidateRow[]> {
  const companyId = buildCompanyIdSql('$1');
  return queryPrepared(
    manager,
    `SELECT profile.user_id AS id, profile.name, profile.degree, profile.college, profile.grad_year AS "gradYear",
       profile.city, to_json(profile.skills) AS skills, ${buildRankSql('profile.user_id')} AS rank,
       ${buildPlanSql('profile.user_id', '$3')} = '${HIGHLIGHTED_PLAN}' AS highlighted,
       to_json(ARRAY(
         SELECT json_build_object('track', track, 'bestScore', best_score) FROM track_scores
         WHERE candidate_id = profile.user_id ORDER BY best_score DESC, track
       )) AS "testScores",
       ${buildCompanyJobIdsSql('invitations', companyId)} AS "invitedJobIds",
       ${buildCompanyJobIdsSql('applications', companyId)} AS "appliedJobIds"
     FROM candidate_profiles profile WHERE profile.user_id = ANY ($2) ORDER BY array_position($2, profile.user_id)`,
    [recruiterId, candidateIds, now],
  );
}
