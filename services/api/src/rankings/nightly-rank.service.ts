import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { formatCalendarDate } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import { type Config, InjectConfig } from '../config/config.js';
import { RankEntry, User } from '../database/entities/index.js';
import { TaskWorker } from '../tasks/task-worker.js';
import { EXPECTED_STANDINGS_SQL } from './rank-points.js';
import { buildPointCountDeltasSql, buildPointCountUpdateSql, STANDING_ORDER_SQL } from './rank-sql.js';
import { RankingsService } from './rankings.service.js';

export const RANK_HISTORY_DAYS = 30;

@Injectable()
export class NightlyRankService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly rankingsService: RankingsService,
    private readonly taskWorker: TaskWorker,
    @InjectConfig() private readonly config: Config,
  ) {}

  onModuleInit(): void {
    // Cron is in UTC, so the task is tried hourly. It does its work on the first try of each day in TIME_ZONE.
    this.taskWorker.registerCronHandler('recompute-ranks', '35 * * * *', () => this.recomputeRanks());
  }

  /** Recomputes the standings from their sources and stores today's snapshot, unless that is done already. */
  async recomputeRanks(): Promise<void> {
    const date = formatCalendarDate(this.clock.now(), this.config.TIME_ZONE);
    if (await this.dataSource.manager.existsBy(RankEntry, { date })) return;

    await this.repairStandings();
    await this.runExclusively((manager) => this.repairPointCounts(manager));
    await this.runExclusively((manager) => this.storeSnapshot(manager, date));
  }

  private runExclusively(work: (manager: EntityManager) => Promise<void>): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await manager.query(`SELECT pg_advisory_xact_lock(hashtext('recompute-ranks'))`);
      await work(manager);
    });
  }

  /** Repairs one candidate at a time, so that submissions never wait on a table lock. */
  private async repairStandings(): Promise<void> {
    const candidates = await this.dataSource.query<{ id: string }[]>(
      `SELECT DISTINCT candidate_id AS id
       FROM (${EXPECTED_STANDINGS_SQL}) AS expected FULL JOIN rank_standings stored USING (candidate_id, track)
       WHERE expected.points IS DISTINCT FROM stored.points`,
    );
    for (const { id } of candidates) {
      await this.dataSource.transaction(async (manager) => {
        const user = await manager.findOne(User, { where: { id }, lock: { mode: 'for_no_key_update' } });
        if (user) await this.rankingsService.refreshPoints(manager, id);
      });
    }
  }

  /** Adds the difference, not the total, so that a submission that commits meanwhile is not overwritten. */
  private async repairPointCounts(manager: EntityManager): Promise<void> {
    await manager.query(
      buildPointCountUpdateSql(`
        ${buildPointCountDeltasSql('SELECT track, points, reached_at, 1 FROM rank_standings')}
        UNION ALL SELECT track, points, week, -candidate_count FROM rank_point_counts`),
    );
  }

  private async storeSnapshot(manager: EntityManager, date: string): Promise<void> {
    if (await manager.existsBy(RankEntry, { date })) return;
    await manager.query(
      `INSERT INTO rank_entries (candidate_id, track, date, points, rank)
       SELECT candidate_id, track, $1, points, row_number() OVER (PARTITION BY track ORDER BY ${STANDING_ORDER_SQL})
       FROM rank_standings ORDER BY candidate_id`,
      [date],
    );
    await manager.query('DELETE FROM rank_entries WHERE date < $1::date - $2::int', [date, RANK_HISTORY_DAYS]);
  }
}
