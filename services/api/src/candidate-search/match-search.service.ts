import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { SqlParameters } from '../common/sql-parameters.js';
import type { Job } from '../database/entities/index.js';
import { buildMatchCandidateSql } from '../matching/match-candidate-sql.js';
import { MatchingService } from '../matching/matching.service.js';
import type { MatchCandidate } from '../matching/scoring/match-inputs.js';
import { createJobTable, getMaxScore, type MatchScorer } from '../matching/scoring/match-scorer.js';
import { getSkillKey } from '../skills/skill-vocabulary.js';
import { buildCandidateColumnsSql, buildFilterSql, type CandidateRow } from './candidate-sql.js';
import type { CandidateResultPageDto, CandidateSearchQueryDto } from './dto/candidate-search.dto.js';

const CURSOR_SCHEMA = z.object({ score: z.int().min(0).max(100), id: z.guid() });

type SortKey = z.infer<typeof CURSOR_SCHEMA>;
type ScoredCandidate = SortKey & { scorer: MatchScorer };

/** Each batch is one query, so other requests run between batches. */
const BATCH_SIZE = 250;

function compareSortKeys(first: SortKey, second: SortKey): number {
  return second.score - first.score || Number(first.id > second.id) - Number(first.id < second.id);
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
 * Sorts candidates exactly by their match to a job without scoring all of them. The number of shared skills caps a
 * score, so it scores those who share the most first, and stops when the rest cannot reach the page.
 */
@Injectable()
export class MatchSearchService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly matchingService: MatchingService,
  ) {}

  async searchCandidates(job: Job, query: CandidateSearchQueryDto): Promise<CandidateResultPageDto> {
    const bestCandidates = await this.findBestCandidates(job, query, decodeCursor(query.cursor, CURSOR_SCHEMA));
    const { items, nextCursor } = createPage(bestCandidates, query.limit, ({ score, id }) => ({ score, id }));
    const rows = await this.dataSource.query<CandidateRow[]>(
      `SELECT ${buildCandidateColumnsSql('$1', '$2')} FROM candidate_profiles profile WHERE profile.user_id = ANY ($3)`,
      [job.companyId, this.clock.now(), items.map(({ id }) => id)],
    );
    const results = items.flatMap(({ id, score, scorer }) => {
      const row = rows.find((candidate) => candidate.id === id);
      return row ? { ...row, match: { score, reason: scorer.getResult(0).recruiterReason } } : [];
    });
    return { items: results, nextCursor };
  }

  /** Returns the first `query.limit + 1` candidates after `cursor`. */
  private async findBestCandidates(
    job: Job,
    query: CandidateSearchQueryDto,
    cursor?: SortKey,
  ): Promise<ScoredCandidate[]> {
    const jobTable = createJobTable([job]);
    const skillKeys = job.skills.map(getSkillKey);
    let best: ScoredCandidate[] = [];
    const canReachPage = (key: SortKey): boolean =>
      best.length <= query.limit || compareSortKeys(key, best[query.limit]) < 0;

    for (let sharedCount = skillKeys.length; sharedCount >= 0; sharedCount--) {
      const maxScore = getMaxScore(sharedCount, skillKeys.length);
      if (!canReachPage({ score: maxScore, id: '' })) break;

      const ids = await this.findCandidateIds(job.companyId, query, skillKeys, sharedCount);
      for (
        let start = 0;
        start < ids.length && canReachPage({ score: maxScore, id: ids[start] });
        start += BATCH_SIZE
      ) {
        for (const { id, candidate } of await this.loadMatchCandidates(ids.slice(start, start + BATCH_SIZE))) {
          const scorer = this.matchingService.createScorer(candidate, jobTable);
          const scored = { id, score: scorer.getScore(0), scorer };
          if (!cursor || compareSortKeys(cursor, scored) < 0) best.push(scored);
        }
        best = best.sort(compareSortKeys).slice(0, query.limit + 1);
      }
    }
    return best;
  }

  /** Returns ids in ascending order, which is also the order of tied scores. */
  private async findCandidateIds(
    companyId: string,
    query: CandidateSearchQueryDto,
    skillKeys: string[],
    sharedCount: number,
  ): Promise<string[]> {
    const parameters = new SqlParameters();
    const [{ ids }] = await this.dataSource.query<{ ids: string[] }[]>(
      `SELECT COALESCE(json_agg(profile.user_id ORDER BY profile.user_id), '[]') AS ids FROM candidate_profiles profile
       WHERE ${buildFilterSql(parameters.add(companyId), query, parameters)}
         AND ${buildSharedCountSql(skillKeys, sharedCount, parameters)}`,
      parameters.values,
    );
    return ids;
  }

  private loadMatchCandidates(ids: string[]): Promise<{ id: string; candidate: MatchCandidate }[]> {
    return this.dataSource.query(
      `SELECT batch.id, ${buildMatchCandidateSql('batch.id')} AS candidate FROM unnest($1::uuid[]) AS batch (id)`,
      [ids],
    );
  }
}
