import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { createPage, decodeCursor, timeAndIdCursorSchema } from '../common/pagination.js';
import { SqlParameters } from '../common/sql-parameters.js';
import { STANDING_ORDER_SQL } from '../rankings/rank-sql.js';
import { buildFilterSql, buildStandingsSql, loadCandidateRows } from './candidate-sql.js';
import type { CandidateResultPageDto, CandidateSearchQueryDto } from './dto/candidate-search.dto.js';

const RANKED_CURSOR_SCHEMA = z.object({ points: z.int32(), tieBreakers: timeAndIdCursorSchema });
/** The cursor of an unranked candidate is their id. */
const CURSOR_SCHEMA = z.union([RANKED_CURSOR_SCHEMA, z.guid()]);

type RankedCursor = z.infer<typeof RANKED_CURSOR_SCHEMA>;
type CandidateKey = { id: string; points?: number; reachedAt?: Date };

/**
 * Lists candidates in leaderboard order, followed by the unranked ones. The searches are not prepared: the best plan
 * depends on how common the skill and the city are.
 */
@Injectable()
export class RankSearchService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async searchCandidates(recruiterId: string, query: CandidateSearchQueryDto): Promise<CandidateResultPageDto> {
    const cursor = decodeCursor(query.cursor, CURSOR_SCHEMA);
    const isPastRanked = typeof cursor === 'string';
    const keys = isPastRanked ? [] : await this.findRanked(recruiterId, query, cursor);
    if (keys.length <= query.limit && !query.maxRank) {
      keys.push(...(await this.findUnranked(recruiterId, query, isPastRanked ? cursor : undefined)));
    }

    const { items, nextCursor } = createPage(keys, query.limit, ({ id, points, reachedAt }) =>
      reachedAt ? { points, tieBreakers: [reachedAt, id] } : id,
    );
    const rows = await loadCandidateRows(
      this.dataSource.manager,
      recruiterId,
      items.map(({ id }) => id),
      this.clock.now(),
    );
    return { items: rows.map((row) => ({ ...row, match: null })), nextCursor, exhaustive: true };
  }

  private findRanked(
    recruiterId: string,
    query: CandidateSearchQueryDto,
    cursor?: RankedCursor,
  ): Promise<CandidateKey[]> {
    const parameters = new SqlParameters();
    let afterCursor = 'true';
    if (cursor) {
      const points = parameters.add(cursor.points);
      const tieBreakers = cursor.tieBreakers.map((value) => parameters.add(value)).join(', ');
      afterCursor = `points <= ${points} AND (points < ${points} OR (reached_at, candidate_id) > (${tieBreakers}))`;
    }
    return this.dataSource.query(
      `SELECT candidate_id AS id, points, reached_at AS "reachedAt"
       FROM ${buildStandingsSql(query.maxRank, parameters)} JOIN candidate_profiles profile ON profile.user_id = candidate_id
       WHERE ${afterCursor} AND ${buildFilterSql(recruiterId, query, parameters)}
       ORDER BY ${STANDING_ORDER_SQL} LIMIT ${parameters.add(query.limit + 1)}`,
      parameters.values,
    );
  }

  private findUnranked(recruiterId: string, query: CandidateSearchQueryDto, afterId?: string): Promise<CandidateKey[]> {
    const parameters = new SqlParameters();
    const afterCursor = afterId ? `profile.user_id > ${parameters.add(afterId)}` : 'true';
    return this.dataSource.query(
      `SELECT profile.user_id AS id FROM candidate_profiles profile
       WHERE ${afterCursor} AND ${buildFilterSql(recruiterId, query, parameters)}
         AND NOT EXISTS (SELECT FROM rank_standings WHERE candidate_id = profile.user_id AND track = 'overall')
       ORDER BY profile.user_id LIMIT ${parameters.add(query.limit + 1)}`,
      parameters.values,
    );
  }
}
