import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { NotFoundError, ValidationError } from '../common/errors/api-error.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { type Config, InjectConfig } from '../config/config.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildCandidateProfileSql, buildCandidateSummarySql } from './applicant-candidate-sql.js';
import { type ApplicantCsvRow, formatApplicantsCsv } from './applicant-csv.js';
import {
  APPLICANT_ORDER_SQL,
  type ApplicantSortKey,
  buildFilterSql,
  buildSortableApplicantsSql,
} from './applicant-filter-sql.js';
import type {
  ApplicantsQueryDto,
  BulkStatusChangeDto,
  BulkStatusResultDto,
  SortedApplicantFilterDto,
} from './dto/applicant-filter.dto.js';
import type { ApplicantDto, ApplicantPageDto } from './dto/applicant.dto.js';
import type { StatusCountDto } from './dto/status-change.dto.js';
import { buildOwnedJobSql } from '../jobs/job-ownership-sql.js';
import { SqlParameters } from '../common/sql-parameters.js';
import { StatusChangesService } from './status-changes.service.js';
import { createStatusEvent } from './status-event.js';
import { STATUS_TRANSITIONS } from './status-transitions.js';

interface ApplicantListRow {
  jobTitle: string;
  jobSkills: string[];
  statusCounts: StatusCountDto[];
  applicants: (Omit<ApplicantDto, 'createdAt'> & { createdAt: string; sortKey: ApplicantSortKey })[];
}

const SORT_KEY_SCHEMA = z.tuple([z.number(), z.number(), z.guid()]);
const MATCH_SCORE_SQL = '(SELECT score FROM matches WHERE application_id = applications.id)';

/** Reads and changes many applicants of one job. */
@Injectable()
export class ApplicantListService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    @InjectConfig() private readonly config: Config,
    private readonly statusChangesService: StatusChangesService,
  ) {}

  async listApplicants(recruiterId: string, jobId: string, query: ApplicantsQueryDto): Promise<ApplicantPageDto> {
    const listedAt = this.clock.now();
    const parameters = new SqlParameters();
    const cursorKey = decodeCursor(query.cursor, SORT_KEY_SCHEMA);
    const cursorCondition = cursorKey
      ? `(${APPLICANT_ORDER_SQL}) > (${cursorKey.map((key) => parameters.add(key)).join(', ')})`
      : 'true';

    // The candidate's details, rank above all, are computed after the LIMIT: for one page, not for every applicant.
    const [row] = await queryPrepared<ApplicantListRow>(
      this.dataSource.manager,
      `SELECT jobs.title AS "jobTitle", to_json(jobs.skills) AS "jobSkills",
         to_json(ARRAY(
           SELECT json_build_object('status', status, 'count', count(*)) FROM applications
           WHERE ${buildFilterSql(jobId, { ...query, status: undefined }, parameters)} GROUP BY status
         )) AS "statusCounts",
         to_json(ARRAY(
           SELECT json_build_object(
             'id', id, 'status', status, 'createdAt', created_at, 'matchScore', ${MATCH_SCORE_SQL},
             'candidate', ${buildCandidateSummarySql(parameters.add(listedAt))},
             'sortKey', json_build_array(${APPLICANT_ORDER_SQL})
           )
           FROM (
             SELECT id, candidate_id, status, created_at, ${APPLICANT_ORDER_SQL}
             FROM (${buildSortableApplicantsSql(query.sort, buildFilterSql(jobId, query, parameters))}) sortable
             WHERE ${cursorCondition} ORDER BY ${APPLICANT_ORDER_SQL} LIMIT ${parameters.add(query.limit + 1)}
           ) applications
           ORDER BY ${APPLICANT_ORDER_SQL}
         )) AS applicants
       FROM jobs WHERE jobs.id = ${parameters.add(jobId)} AND ${buildOwnedJobSql(parameters.add(recruiterId))}`,
      parameters.values,
    );
    if (!row) throw new NotFoundError('Job', jobId);

    const { items, nextCursor } = createPage(row.applicants, query.limit, ({ sortKey }) => sortKey);
    return {
      items: items.map(({ id, status, matchScore, candidate, createdAt }) => ({
        id,
        status,
        matchScore,
        candidate,
        createdAt: new Date(createdAt),
      })),
      nextCursor,
      jobTitle: row.jobTitle,
      jobSkills: row.jobSkills,
      statusCounts: row.statusCounts.map(({ status, count }) => ({
        status,
        count,
        nextStatuses: STATUS_TRANSITIONS[status].recruiter.filter((nextStatus) => nextStatus !== status),
      })),
      listedAt,
    };
  }

  async exportApplicants(recruiterId: string, jobId: string, query: SortedApplicantFilterDto): Promise<string> {
    await this.assertJobOwner(recruiterId, jobId);
    const parameters = new SqlParameters();
    const rows = await this.dataSource.query<ApplicantCsvRow[]>(
      `SELECT status, created_at AS "createdAt", cover_note AS "coverNote", recruiter_note AS note,
         ${MATCH_SCORE_SQL} AS "matchScore", ${buildCandidateProfileSql(parameters.add(this.clock.now()))} AS candidate
       FROM (${buildSortableApplicantsSql(query.sort, buildFilterSql(jobId, query, parameters))}) applications
       ORDER BY ${APPLICANT_ORDER_SQL}`,
      parameters.values,
    );
    return formatApplicantsCsv(rows, this.config.TIME_ZONE);
  }

  async changeStatuses(recruiterId: string, jobId: string, request: BulkStatusChangeDto): Promise<BulkStatusResultDto> {
    const { applicationIds, filter } = request;
    if ((applicationIds === undefined) === (filter === undefined)) {
      throw new ValidationError({ applicationIds: 'Send either a list of applicants or a filter.' });
    }
    const event = createStatusEvent(request, this.clock.now());
    await this.assertJobOwner(recruiterId, jobId);

    const parameters = new SqlParameters();
    const idCondition = applicationIds ? `id = ANY (${parameters.add(applicationIds)})` : 'true';
    const selectedRows = await this.dataSource.query<{ id: string }[]>(
      `SELECT id FROM applications WHERE ${idCondition} AND ${buildFilterSql(jobId, filter ?? {}, parameters)}`,
      parameters.values,
    );
    const changes = await this.statusChangesService.advanceApplications(
      selectedRows.map(({ id }) => id),
      event,
    );
    const selectedCount = applicationIds ? new Set(applicationIds).size : selectedRows.length;
    return { changedCount: changes.length, skippedCount: selectedCount - changes.length };
  }

  private async assertJobOwner(recruiterId: string, jobId: string): Promise<void> {
    const rows = await this.dataSource.query<unknown[]>(
      `SELECT FROM jobs WHERE id = $1 AND ${buildOwnedJobSql('$2')}`,
      [jobId, recruiterId],
    );
    if (rows.length === 0) throw new NotFoundError('Job', jobId);
  }
}
