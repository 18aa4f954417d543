import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import type { JobState } from '../common/enums.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { createPage, decodeCursor, timeAndIdCursorSchema } from '../common/pagination.js';
import { getReplyCutoff, UNANSWERED_STATUSES } from '../common/reply-period.js';
import { queryPrepared } from '../database/query-prepared.js';
import { PLAN_LIMITS } from '../plans/plan-limits.js';
import { createQuota } from '../plans/quotas.service.js';
import type { OwnJobsQueryDto } from './dto/job-input.dto.js';
import type { JobStateCountsDto, OwnJobDto, OwnJobPageDto, OwnJobSummaryDto } from './dto/own-job.dto.js';
import { buildOwnedJobSql } from './job-ownership-sql.js';
import { getNextStates } from './job-states.js';

type JobRow<Dto> = Omit<Dto, 'nextStates'>;

interface StateTotals {
  state: JobState;
  jobCount: number;
  waitingCount: number;
}

// In every statement, $1 is the recruiter's id and $2 is the reply cutoff.
const IS_WAITING_SQL = `applications.status = ANY ('{${UNANSWERED_STATUSES.join()}}') AND applications.created_at <= $2`;

const SUMMARY_COLUMNS_SQL = `
  jobs.id, jobs.title, jobs.location, jobs.remote, jobs.type, jobs.skills, jobs.state,
  jobs.salary_min AS "salaryMin", jobs.salary_max AS "salaryMax", jobs.created_at AS "createdAt",
  jobs.published_at AS "publishedAt", jobs.takedown_reason AS "takedownReason", counts.*`;

const COUNTS_JOIN_SQL = `
  CROSS JOIN LATERAL (
    SELECT count(*)::int AS "applicantCount",
      count(*) FILTER (WHERE status IN ('applied', 'viewed', 'shortlisted', 'interview'))::int AS "activeCount",
      count(*) FILTER (WHERE ${IS_WAITING_SQL})::int AS "waitingCount",
      json_build_object(
        'applied', count(*) FILTER (WHERE status = 'applied'),
        'viewed', count(*) FILTER (WHERE status = 'viewed'),
        'shortlisted', count(*) FILTER (WHERE status = 'shortlisted'),
        'interview', count(*) FILTER (WHERE status = 'interview'),
        'offered', count(*) FILTER (WHERE status = 'offered')
      ) AS funnel
    FROM applications WHERE applications.job_id = jobs.id
  ) AS counts`;

function getCountsByState(totals: StateTotals[], field: 'jobCount' | 'waitingCount'): JobStateCountsDto {
  const counts = { draft: 0, open: 0, closed: 0 };
  for (const row of totals) counts[row.state] = row[field];
  return counts;
}

/** Reads a recruiter's own jobs with their applicant counts. */
@Injectable()
export class OwnJobsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async getJob(recruiterId: string, jobId: string): Promise<OwnJobDto> {
    const [row] = await queryPrepared<JobRow<OwnJobDto>>(
      this.dataSource.manager,
      `SELECT ${SUMMARY_COLUMNS_SQL}, jobs.description FROM jobs ${COUNTS_JOIN_SQL}
       WHERE ${buildOwnedJobSql('$1')} AND jobs.id = $3`,
      [recruiterId, getReplyCutoff(this.clock.now()), jobId],
    );
    if (!row) throw new NotFoundError('Job', jobId);
    return { ...row, nextStates: getNextStates(row) };
  }

  /** Lists the newest job first: by publication, or for a draft by creation. */
  async listJobs(recruiter: SessionUser, { state, cursor, limit }: OwnJobsQueryDto): Promise<OwnJobPageDto> {
    const [cursorTime, cursorId] = decodeCursor(cursor, timeAndIdCursorSchema) ?? [];
    const replyCutoff = getReplyCutoff(this.clock.now());
    const rows = await queryPrepared<JobRow<OwnJobSummaryDto>>(
      this.dataSource.manager,
      `SELECT ${SUMMARY_COLUMNS_SQL} FROM (
         SELECT *, COALESCE(published_at, created_at) AS listed_at FROM jobs
         WHERE ${buildOwnedJobSql('$1')} AND ($3::text IS NULL OR state = $3)
           AND ($4::timestamptz IS NULL OR (COALESCE(published_at, created_at), id) < ($4, $5))
         ORDER BY listed_at DESC, id DESC LIMIT $6
       ) AS jobs ${COUNTS_JOIN_SQL}
       ORDER BY jobs.listed_at DESC, jobs.id DESC`,
      [recruiter.id, replyCutoff, state, cursorTime, cursorId, limit + 1],
    );
    const totals = await queryPrepared<StateTotals>(
      this.dataSource.manager,
      `SELECT state, count(*)::int AS "jobCount",
         sum((SELECT count(*) FROM applications WHERE job_id = jobs.id AND ${IS_WAITING_SQL}))::int AS "waitingCount"
       FROM jobs WHERE ${buildOwnedJobSql('$1')} GROUP BY state`,
      [recruiter.id, replyCutoff],
    );

    const stateCounts = getCountsByState(totals, 'jobCount');
    const jobs = rows.map((row) => ({ ...row, nextStates: getNextStates(row) }));
    return {
      ...createPage(jobs, limit, (job) => [job.publishedAt ?? job.createdAt, job.id]),
      stateCounts,
      waitingCounts: getCountsByState(totals, 'waitingCount'),
      openJobQuota: createQuota(PLAN_LIMITS.openJobs[recruiter.plan], stateCounts.open, null),
      plan: recruiter.plan,
    };
  }
}
