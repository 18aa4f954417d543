import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { createPage, decodeCursor, timeAndIdCursorSchema } from '../common/pagination.js';
import { SqlParameters } from '../common/sql-parameters.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildCompanyIdSql } from '../jobs/job-ownership-sql.js';
import { STANDING_ORDER_SQL } from '../rankings/rank-sql.js';
import { buildCandidateColumnsSql, buildFilterSql, type CandidateRow } from './candidate-sql.js';
import type { CandidateResultPageDto, CandidateSearchQueryDto } from './dto/candidate-search.dto.js';

const RANKED_CURSOR_SCHEMA = z.object({ points: z.int32(), tieBreakers: timeAndIdCursorSchema });
/** The cursor of an unranked candidate is their id. */
const CURSOR_SCHEMA = z.union([RANKED_CURSOR_SCHEMA, z.guid()]);

type RankedCursor = z.infer<typeof RANKED_CURSOR_SCHEMA>;
type RankedRow = CandidateRow & { points?: number; reachedAt?: Date };

/** Lists candidates in leaderboard order, followed by the unranked ones. */
@Injectable()
export class RankSearchService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async searchCandidates(recruiterId: string, query: CandidateSearchQueryDto): Promise<CandidateResultPageDto> {
    const cursor = decodeCursor(query.cursor, CURSOR_SCHEMA);
    const isPastRanked = typeof cursor === 'string';
    const rankedRows = isPastRanked ? [] : await this.findRanked(recruiterId, query, cursor);
    // The rows are in rank order, so the cut-off needs no condition in the query.
    const rows = rankedRows.filter(({ rank }) => !query.maxRank || (rank !== null && rank <= query.maxRank));
    if (rows.length <= query.limit && !query.maxRank) {
      rows.push(...(await this.findUnranked(recruiterId, query, isPastRanked ? cursor : undefined)));
    }

    const { items, nextCursor } = createPage(rows, query.limit, ({ id, points, reachedAt }) =>
      reachedAt ? { points, tieBreakers: [reachedAt, id] } : id,
    );
    return {
      items: items.map(({ points: _points, reachedAt: _reachedAt, ...row }) => ({ ...row, match: null })),
      nextCursor,
      exhaustive: true,
    };
  }

  private findRanked(recruiterId: string, query: CandidateSearchQueryDto, cursor?: RankedCursor): Promise<RankedRow[]> {
    const parameters = new SqlParameters();
    const companyId = buildCompanyIdSql(parameters.add(recruiterId));
    let afterCursor = 'true';
    if (cursor) {
      const points = parameters.add(cursor.points);
      const tieBreakers = cursor.tieBreakers.map((value) => parameters.add(value)).join(', ');
      afterCursor = `points <= ${points} AND (points < ${points} OR (reached_at, candidate_id) > (${tieBreakers}))`;
    }
    return queryPrepared(
      this.dataSource.manager,
      `SELECT ${buildCandidateColumnsSql(companyId, parameters.add(this.clock.now()))}, points, reached_at AS "reachedAt"
       FROM rank_standings JOIN candidate_profiles profile ON profile.user_id = candidate_id
       WHERE track = 'overall' AND ${afterCursor} AND ${buildFilterSql(companyId, query, parameters)}
       ORDER BY ${STANDING_ORDER_SQL} LIMIT ${parameters.add(query.limit + 1)}`,
      parameters.values,
    );
  }

  private findUnranked(recruiterId: string, query: CandidateSearchQueryDto, afterId?: string): Promise<CandidateRow[]> {
    const parameters = new SqlParameters();
    const companyId = buildCompanyIdSql(parameters.add(recruiterId));
    const afterCursor = afterId ? `profile.user_id > ${parameters.add(afterId)}` : 'true';
    return queryPrepared(
      this.dataSource.manager,
      `SELECT ${buildCandidateColumnsSql(companyId, parameters.add(this.clock.now()))}
       FROM candidate_profiles profile
       WHERE ${afterCursor} AND ${buildFilterSql(companyId, query, parameters)}
         AND NOT EXISTS (SELECT FROM rank_standings WHERE candidate_id = profile.user_id AND track = 'overall')
       ORDER BY profile.user_id LIMIT ${parameters.add(query.limit + 1)}`,
      parameters.values,
    );
  }
}
