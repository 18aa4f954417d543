import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildCompanyIdSql, buildOwnedJobSql } from '../jobs/job-ownership-sql.js';
import { MATCH_JOB_SQL, MatchingService } from '../matching/matching.service.js';
import { CandidateFacts } from '../matching/scoring/candidate-facts.js';
import { analyzeJob } from '../matching/scoring/job-analysis.js';
import type { MatchJob } from '../matching/scoring/match-inputs.js';
import { explainScore } from '../matching/scoring/match-reason.js';
import { getRankCursorKey, RANK_CURSOR_SCHEMA, rankRows } from '../matching/scoring/row-ranking.js';
import { assertWithinPlanLimit } from '../plans/plan-limits.js';
import { STANDING_ORDER_SQL } from '../rankings/rank-sql.js';
import type { IdFilter } from './candidate-index.js';
import { CandidateIndexService } from './candidate-index.service.js';
import { CANDIDATE_ROWS_SQL, type CandidateRow } from './candidate-sql.js';
import type { CandidateResultPageDto, CandidateSearchQueryDto } from './dto/candidate-search.dto.js';

type SearchInputs = IdFilter & { job: MatchJob | null };

// $1 is the recruiter's id, $2 the job's id and $3 `maxRank`. The last two may be null.
const SEARCH_INPUTS_SQL = `
  SELECT (SELECT ${MATCH_JOB_SQL} FROM jobs WHERE jobs.id = $2 AND ${buildOwnedJobSql('$1')}) AS job,
    to_json(ARRAY(SELECT candidate_id FROM hidden_companies WHERE company_id = ${buildCompanyIdSql('$1')})) AS "excludedIds",
    CASE WHEN $3::int IS NOT NULL THEN to_json(ARRAY(
      SELECT candidate_id FROM rank_standings WHERE track = 'overall' ORDER BY ${STANDING_ORDER_SQL} LIMIT $3
    )) END AS "includedIds"`;

@Injectable()
export class CandidateSearchService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly candidateIndexService: CandidateIndexService,
    private readonly clock: Clock,
    private readonly matchingService: MatchingService,
  ) {}

  /** Sorts by match to `query.jobId`, if it is set, then in leaderboard order. */
  async searchCandidates(recruiter: SessionUser, query: CandidateSearchQueryDto): Promise<CandidateResultPageDto> {
    assertWithinPlanLimit('candidateSearch', recruiter.plan, 0);
    const after = decodeCursor(query.cursor, RANK_CURSOR_SCHEMA);
    const inputs = await this.loadInputs(recruiter.id, query);
    const job = inputs.job ? analyzeJob(inputs.job) : undefined;

    const index = await this.candidateIndexService.getIndex();
    const scorer = job && this.matchingService.createCandidatesScorer(job, index.table);
    const { rows, isIncluded } = index.selectRows(query, inputs);
    const rankedRows = rankRows(index.rows, rows, { scorer, isIncluded, count: query.limit + 1, after });
    const page = createPage(rankedRows, query.limit, getRankCursorKey);
    const detailsById = new Map(page.items.map(({ id, row }) => [id, scorer?.getDetails(row)]));

    const resultRows = await this.loadRows(recruiter.id, [...detailsById.keys()], job !== undefined);
    const items = resultRows.map(({ result, candidate }) => {
      const details = detailsById.get(result.id);
      if (!job || !details || !candidate) return result;
      const { score, recruiterReason } = explainScore(details, new CandidateFacts(candidate), job);
      return { ...result, match: { score, reason: recruiterReason } };
    });
    return { items, nextCursor: page.nextCursor };
  }

  private async loadInputs(recruiterId: string, { jobId, maxRank }: CandidateSearchQueryDto): Promise<SearchInputs> {
    const [inputs] = await queryPrepared<SearchInputs>(this.dataSource.manager, SEARCH_INPUTS_SQL, [
      recruiterId,
      jobId ?? null,
      maxRank ?? null,
    ]);
    if (jobId && !inputs.job) throw new NotFoundError('Job', jobId);
    return inputs;
  }

  /** Leaves out a candidate who left the search after the ranking. */
  private loadRows(recruiterId: string, candidateIds: string[], includesMatchInputs: boolean): Promise<CandidateRow[]> {
    return queryPrepared(this.dataSource.manager, CANDIDATE_ROWS_SQL, [
      recruiterId,
      candidateIds,
      this.clock.now(),
      includesMatchInputs,
    ]);
  }
}
