import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { formatCalendarDate } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import { formatPublicName } from '../common/display-name.js';
import type { Plan, RankTrack } from '../common/enums.js';
import { type Config, InjectConfig } from '../config/config.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildPlanSql, HIGHLIGHTED_PLAN } from '../users/user-plan.js';
import type { LeaderboardDto, RankHistoryEntryDto, RankSummaryDto, StandingDto } from './dto/rankings.dto.js';
import { RANK_HISTORY_DAYS } from './nightly-rank.service.js';
import { EARNED_POINTS_SQL, type EarnedPoints, findNextStep, POINT_SOURCES, sumPoints } from './rank-points.js';
import { buildRankSql, STANDING_ORDER_SQL } from './rank-sql.js';

const LEADERBOARD_SIZE = 100;

interface LeaderRow {
  name: string | null;
  points: number;
  plan: Plan;
  isOwn: boolean;
}

@Injectable()
export class LeaderboardService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    @InjectConfig() private readonly config: Config,
  ) {}

  async getLeaderboard(userId: string, track: RankTrack): Promise<LeaderboardDto> {
    const leaders = await queryPrepared<LeaderRow>(
      this.dataSource.manager,
      `SELECT (SELECT name FROM candidate_profiles WHERE user_id = candidate_id) AS name, points,
         ${buildPlanSql('candidate_id', '$3')} AS plan, candidate_id = $1 AS "isOwn"
       FROM rank_standings WHERE track = $2 ORDER BY ${STANDING_ORDER_SQL} LIMIT ${LEADERBOARD_SIZE}`,
      [userId, track, this.clock.now()],
    );
    const items = leaders.map(({ name, points, plan, isOwn }, index) => ({
      rank: index + 1,
      points,
      name: formatPublicName(name ?? ''),
      highlighted: plan === HIGHLIGHTED_PLAN,
      isOwn,
    }));
    return { items, ownEntry: await this.findStanding(userId, track) };
  }

  async getRankSummary(candidateId: string, rankTrack: RankTrack): Promise<RankSummaryDto> {
    const today = formatCalendarDate(this.clock.now(), this.config.TIME_ZONE);
    const [standing, snapshots, earnedPoints] = await Promise.all([
      this.findStanding(candidateId, rankTrack),
      queryPrepared<RankHistoryEntryDto>(
        this.dataSource.manager,
        `SELECT to_char(date, 'YYYY-MM-DD') AS date, rank, points FROM rank_entries
         WHERE candidate_id = $1 AND track = $2 AND date < $3 AND date > $3::date - $4::int ORDER BY rank_entries.date`,
        [candidateId, rankTrack, today, RANK_HISTORY_DAYS],
      ),
      queryPrepared<EarnedPoints>(
        this.dataSource.manager,
        `SELECT track, source, points FROM (${EARNED_POINTS_SQL}) AS earned WHERE candidate_id = $1`,
        [candidateId],
      ),
    ]);
    const track = rankTrack === 'overall' ? undefined : rankTrack;
    const sources = POINT_SOURCES.filter((source) => !track || source !== 'assessment');
    return {
      standing,
      history: standing ? [...snapshots, { date: today, ...standing }] : [],
      breakdown: sources.map((source) => ({ source, points: sumPoints(earnedPoints, source, track) })),
      nextStep: findNextStep(earnedPoints, track),
    };
  }

  private async findStanding(candidateId: string, track: RankTrack): Promise<StandingDto | null> {
    const [standing] = await queryPrepared<StandingDto>(
      this.dataSource.manager,
      `SELECT ${buildRankSql('$1', '$2')} AS rank, points FROM rank_standings WHERE candidate_id = $1 AND track = $2`,
      [candidateId, track],
    );
    return standing ?? null;
  }
}
