import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { formatCalendarDate } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import { type Config, InjectConfig } from '../config/config.js';

export interface DailyCounts {
  date: string;
  signUpCount: number;
  jobCount: number;
  applicationCount: number;
}

// $1 is today's date, $2 the number of days and $3 the time zone.
const FIRST_DATE_SQL = '($1::date - $2::int + 1)';

function buildCountByDateSql(table: string, timeColumn: string): string {
  return `(
    SELECT (${timeColumn} AT TIME ZONE $3)::date AS date, count(*)::int FROM ${table}
    WHERE ${timeColumn} >= ${FIRST_DATE_SQL}::timestamp AT TIME ZONE $3 GROUP BY 1
  )`;
}

@Injectable()
export class DailyCountsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    @InjectConfig() private readonly config: Config,
  ) {}

  /** Lists the last `dayCount` calendar days, today first. A job counts on the day of its first publication. */
  listDailyCounts(dayCount: number): Promise<DailyCounts[]> {
    return this.dataSource.query(
      `SELECT to_char(date, 'YYYY-MM-DD') AS date, COALESCE(users.count, 0) AS "signUpCount",
         COALESCE(jobs.count, 0) AS "jobCount", COALESCE(applications.count, 0) AS "applicationCount"
       FROM (SELECT $1::date - generate_series(0, $2::int - 1) AS date) AS dates
       LEFT JOIN ${buildCountByDateSql('users', 'created_at')} AS users USING (date)
       LEFT JOIN ${buildCountByDateSql('jobs', 'published_at')} AS jobs USING (date)
       LEFT JOIN ${buildCountByDateSql('applications', 'created_at')} AS applications USING (date)
       ORDER BY dates.date DESC`,
      [formatCalendarDate(this.clock.now(), this.config.TIME_ZONE), dayCount, this.config.TIME_ZONE],
    );
  }
}
