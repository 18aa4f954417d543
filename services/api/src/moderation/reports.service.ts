import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { JobState, ReportReason } from '../common/enums.js';
import { NotFoundError, ValidationError } from '../common/errors/api-error.js';
import { Job, JobReport } from '../database/entities/index.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import type { ReportJobDto } from './dto/moderation.dto.js';

export interface ReportedJob {
  jobId: string;
  title: string;
  state: JobState | 'deleted';
  company: string;
  recruiterEmail: string | null;
  description: string;
  reports: { reason: ReportReason; details: string; createdAt: string }[];
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  /** A candidate has one report for each job: a second one replaces the first and reopens it. */
  async reportJob(reporterId: string, jobId: string, { reason, details = '' }: ReportJobDto): Promise<void> {
    if (reason === 'other' && details === '') throw new ValidationError({ details: 'Tell us what is wrong.' });
    await this.rateLimitsService.countRequest('reportsPerCandidate', reporterId);

    const { manager } = this.dataSource;
    // A deleted job can still be reported, so that deleting it does not hide a scam.
    if (!(await manager.existsBy(Job, { id: jobId, publishedAt: Not(IsNull()) })))
      throw new NotFoundError('Job', jobId);
    const report = { reporterId, jobId, reason, details, createdAt: this.clock.now(), resolvedAt: null };
    await manager.upsert(JobReport, report, ['reporterId', 'jobId']);
  }

  /** Lists the jobs with unresolved reports, most reported first. */
  listReportedJobs(limit: number): Promise<ReportedJob[]> {
    return this.dataSource.query(
      `SELECT jobs.id AS "jobId", jobs.title, CASE WHEN jobs.deleted_at IS NULL THEN jobs.state ELSE 'deleted' END AS state,
         companies.name AS company, users.email AS "recruiterEmail", jobs.description, reported.reports
       FROM (
         SELECT job_id, count(*) AS report_count, min(created_at) AS first_reported_at,
           json_agg(json_build_object('reason', reason, 'details', details, 'createdAt', created_at) ORDER BY created_at) AS reports
         FROM job_reports WHERE resolved_at IS NULL GROUP BY job_id
       ) AS reported
       JOIN jobs ON jobs.id = reported.job_id
       JOIN companies ON companies.id = jobs.company_id
       LEFT JOIN users ON users.id = companies.owner_id
       ORDER BY reported.report_count DESC, reported.first_reported_at LIMIT $1`,
      [limit],
    );
  }

  /** Returns the number of reports that were unresolved. */
  async resolveReports(jobId: string, manager: EntityManager = this.dataSource.manager): Promise<number> {
    const { affected = 0 } = await manager.update(
      JobReport,
      { jobId, resolvedAt: IsNull() },
      { resolvedAt: this.clock.now() },
    );
    return affected;
  }
}
