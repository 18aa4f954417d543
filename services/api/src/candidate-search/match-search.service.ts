import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { SqlParameters } from '../common/sql-parameters.js';
import type { Job } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildMatchCandidateSql } from '../matching/match-candidate-sql.js';
import { MatchingService } from '../matching/matching.service.js';
import type { JobTable } from '../matching/scoring/job-table.js';
import type { MatchCandidate } from '../matching/scoring/match-inputs.js';
import { createJobTable, getMaxScore, type MatchScorer } from '../matching/scoring/match-scorer.js';
import { getSkillKey } from '../skills/skill-vocabulary.js';
import { buildFilterSql, buildStandingsSql, loadCandidateRows } from './candidate-sql.js';
import type { CandidateResultPageDto, CandidateSearchQueryDto } from './dto/candidate-search.dto.js';

const CURSOR_SCHEMA = z.object({ score: z.int(), points: z.int(), id: z.guid() });

/** Rank points, then the id, break a tie of scores. */
type SortKey = z.infer<typeof CURSOR_SCHEMA>;
type CandidateKey = Omit<SortKey, 'score'>;
type ScoredCandidate = SortKey & { scorer: MatchScorer };

/** Bounds the processor time of one request. */
export const MAX_SCORED_COUNT = 5000;
/** Each batch is one query, so other requests run between batches. */
const BATCH_SIZE = 50;

function compareSortKeys(first: SortKey, second: SortKey): number {
  return (
    second.score - first.score ||
    second.points - first.points ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/**
 * Returns a condition that holds for exactly `sharedCount` of `skillKeys`. A candidate who lacks n of the skills has
 * all of at least one of n + 1 disjoint groups, which is the part of the condition that the GIN index answers.
 */
function buildSharedCountSql(skillKeys: string[], sharedCount: number, parameters: SqlParameters): string {
  const groupCount = skillKeys.length - sharedCount + 1;
  const groupTests = Array.from({ length: groupCount }, (_, groupIndex) => {
    const group = skillKeys.filter((_key, keyIndex) => keyIndex % groupCount === groupIndex);
    return group.length > 0 ? `profile.skill_keys @> ${parameters.add(group)}` : 'true';
  });
  const countTerms = skillKeys.map((key) => `(${parameters.add(key)} = ANY (profile.skill_keys))::int`);
  return `(${groupTests.join(' OR ')}) AND ${countTerms.join(' + ')} = ${parameters.add(sharedCount)}`;
}

/**
 * Sorts candidates by their match to a job without scoring all of them. The number of shared skills caps a score, so
 * it scores those who share the most first, and stops when the rest cannot reach the page.
 */
@Injectable()
export class MatchSearchService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly matchingService: MatchingService,
  ) {}

  async searchCandidates(
    recruiterId: string,
    job: Job,
    query: CandidateSearchQueryDto,
  ): Promise<CandidateResultPageDto> {
    const { best, exhaustive } = await this.findBestCandidates(recruiterId, job, query);
    const { items, nextCursor } = createPage(best, query.limit, ({ score, points, id }) => ({ score, points, id }));
    const rows = await loadCandidateRows(
      this.dataSource.manager,
      recruiterId,
      items.map(({ id }) => id),
      this.clock.now(),
    );
    const results = items.flatMap(({ id, score, scorer }) => {
      const row = rows.find((candidate) => candidate.id === id);
      return row ? { ...row, match: { score, reason: scorer.getResult(0).recruiterReason } } : [];
    });
    return { items: results, nextCursor, exhaustive };
  }

  /** Returns the first `query.limit + 1` candidates after the cursor. Every page draws on the same sequence of candidates. */
  private async findBestCandidates(
    recruiterId: string,
    job: Job,
    query: CandidateSearchQueryDto,
  ): Promise<{ best: ScoredCandidate[]; exhaustive: boolean }> {
    const cursor = decodeCursor(query.cursor, CURSOR_SCHEMA);
    const jobTable = createJobTable([job]);
    let best: ScoredCandidate[] = [];
    let scoredCount = 0;
    const canReachPage = (key: SortKey): boolean =>
      best.length <= query.limit || compareSortKeys(key, best[query.limit]) < 0;

    for (let sharedCount = job.skills.length; sharedCount >= 0; sharedCount--) {
      const maxScore = getMaxScore(sharedCount, job.skills.length);
      if (!canReachPage({ score: maxScore, points: Infinity, id: '' })) break;

      const keys = await this.findCandidateKeys(recruiterId, job, query, sharedCount);
      while (keys.length > 0 && canReachPage({ ...keys[0], score: maxScore })) {
        if (scoredCount === MAX_SCORED_COUNT) return { best, exhaustive: false };
        const batch = keys.splice(0, Math.min(BATCH_SIZE, MAX_SCORED_COUNT - scoredCount));
        scoredCount += batch.length;
        const scored = await this.scoreCandidates(batch, jobTable);
        best = [...best, ...scored.filter((key) => !cursor || compareSortKeys(cursor, key) < 0)]
          .sort(compareSortKeys)
          .slice(0, query.limit + 1);
      }
    }
    return { best, exhaustive: true };
  }

  /** Returns the candidates who have exactly `sharedCount` of the job's skills, in the order of tied scores. */
  private findCandidateKeys(
    recruiterId: string,
    job: Job,
    query: CandidateSearchQueryDto,
    sharedCount: number,
  ): Promise<CandidateKey[]> {
    const parameters = new SqlParameters();
    return this.dataSource.query(
      `SELECT profile.user_id AS id, COALESCE(standing.points, 0) AS points FROM candidate_profiles profile
       ${query.maxRank ? 'JOIN' : 'LEFT JOIN'} ${buildStandingsSql(query.maxRank, parameters)} ON standing.candidate_id = profile.user_id
       WHERE ${buildFilterSql(recruiterId, query, parameters)}
         AND ${buildSharedCountSql(job.skills.map(getSkillKey), sharedCount, parameters)}
       ORDER BY points DESC, id LIMIT ${MAX_SCORED_COUNT + 1}`,
      parameters.values,
    );
  }

  private async scoreCandidates(keys: CandidateKey[], jobTable: JobTable): Promise<ScoredCandidate[]> {
    const rows = await queryPrepared<CandidateKey & { candidate: MatchCandidate }>(
      this.dataSource.manager,
      `SELECT batch.*, ${buildMatchCandidateSql('batch.id')} AS candidate
       FROM unnest($1::uuid[], $2::int[]) AS batch (id, points)`,
      [keys.map(({ id }) => id), keys.map(({ points }) => points)],
    );
    return rows.map(({ candidate, ...key }) => {
      const scorer = this.matchingService.createScorer(candidate, jobTable);
      return { ...key, score: scorer.getScore(0), scorer };
    });
  }
}
