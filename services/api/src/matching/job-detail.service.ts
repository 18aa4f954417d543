import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { buildCompanyRowSql, type CompanyRow, toCompanyDto } from '../companies/company-rows.js';
import { queryPrepared } from '../database/query-prepared.js';
import { JOB_COLUMNS_SQL, type JobRow, toJobDto } from '../jobs/job-rows.js';
import { buildApplicationCountSql, createApplicationQuota, QuotasService } from '../plans/quotas.service.js';
import { partitionJobSkills } from '../skills/skill-vocabulary.js';
import { IS_APPLIED_SQL, IS_PUBLISHED_SQL, IS_SAVED_SQL } from './candidate-job-sql.js';
import type { JobDetailDto, JobMatchDto, OwnApplicationDto } from './dto/job-detail.dto.js';
import { buildMatchCandidateSql } from './match-candidate-sql.js';
import { MatchingService } from './matching.service.js';
import type { MatchCandidate } from './scoring/match-inputs.js';
import { buildTrainingWeeksSql, findTrainingWeek, type SkillTrainingWeekRow } from './training-weeks-sql.js';

interface JobDetailRow extends JobRow {
  company: CompanyRow;
}

interface CandidateJobRow extends JobDetailRow {
  candidate: MatchCandidate;
  saved: boolean;
  applicationCount: number;
  application: OwnApplicationDto | null;
  trainingWeeks: SkillTrainingWeekRow[];
}

// $1 is the candidate's id, $2 the job's id, $3 the current time and $4 the start of the quota period.
const CANDIDATE_JOB_SQL = `
  SELECT ${JOB_COLUMNS_SQL}, ${buildMatchCandidateSql('$1')} AS candidate, ${IS_SAVED_SQL} AS saved,
    ${buildCompanyRowSql('$3')} AS company, ${buildApplicationCountSql('$1', '$4')} AS "applicationCount",
    (SELECT json_build_object('id', id, 'status', status) FROM applications
     WHERE candidate_id = $1 AND job_id = jobs.id) AS application,
    (SELECT COALESCE(json_agg(weeks), '[]') FROM (${buildTrainingWeeksSql('jobs.skills')}) weeks) AS "trainingWeeks"
  FROM jobs JOIN companies ON companies.id = jobs.company_id
  WHERE jobs.id = $2 AND (${IS_PUBLISHED_SQL} OR ${IS_APPLIED_SQL})`;

@Injectable()
export class JobDetailService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly matchingService: MatchingService,
    private readonly quotasService: QuotasService,
  ) {}

  getJob(user: SessionUser, jobId: string): Promise<JobDetailDto> {
    return user.role === 'candidate' ? this.getJobForCandidate(user, jobId) : this.getOwnJob(user.id, jobId);
  }

  private async getOwnJob(recruiterId: string, jobId: string): Promise<JobDetailDto> {
    const [row] = await queryPrepared<JobDetailRow>(
      this.dataSource.manager,
      `SELECT ${JOB_COLUMNS_SQL}, ${buildCompanyRowSql('$3')} AS company
       FROM jobs JOIN companies ON companies.id = jobs.company_id
       WHERE companies.owner_id = $1 AND jobs.id = $2 AND jobs.deleted_at IS NULL`,
      [recruiterId, jobId, this.clock.now()],
    );
    if (!row) throw new NotFoundError('Job', jobId);
    return {
      ...toJobDto(row),
      company: toCompanyDto(row.company),
      match: null,
      saved: false,
      application: null,
      applicationQuota: null,
    };
  }

  private async getJobForCandidate(user: SessionUser, jobId: string): Promise<JobDetailDto> {
    const quotaPeriod = this.quotasService.getApplicationPeriod();
    const [row] = await queryPrepared<CandidateJobRow>(this.dataSource.manager, CANDIDATE_JOB_SQL, [
      user.id,
      jobId,
      this.clock.now(),
      quotaPeriod.start,
    ]);
    if (!row) throw new NotFoundError('Job', jobId);
    return {
      ...toJobDto(row),
      company: toCompanyDto(row.company),
      match: this.getMatch(row),
      saved: row.saved,
      application: row.application,
      applicationQuota: createApplicationQuota(user.plan, row.applicationCount, quotaPeriod),
    };
  }

  private getMatch(row: CandidateJobRow): JobMatchDto {
    const [{ score, reason }] = this.matchingService.scoreJobs(row.candidate, [row]);
    const { sharedSkills, missingSkills } = partitionJobSkills(row.skills, row.candidate.skills);
    return {
      score,
      reason,
      sharedSkills,
      missingSkills: missingSkills.map((name) => ({ name, trainingWeek: findTrainingWeek(row.trainingWeeks, name) })),
    };
  }
}
