import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildMatchInputsSql, MatchingService, type MatchInputs } from '../matching/matching.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertWithinPlanLimit } from '../plans/plan-limits.js';
import { buildApplicationCountSql, QuotasService } from '../plans/quotas.service.js';
import { UsersService } from '../users/users.service.js';
import {
  APPLICATION_JOB_COLUMNS_SQL,
  type ApplicationJobRow,
  type ApplicationRow,
  SELECT_APPLICATIONS_SQL,
  toApplicationDto,
} from './application-rows.js';
import type { ApplicationDto, ApplicationPageDto, ApplicationsQueryDto, ApplyDto } from './dto/application.dto.js';
import type { StatusCountDto } from './dto/status-change.dto.js';
import { StatusChangesService } from './status-changes.service.js';
import { createStatusEvent } from './status-event.js';

interface ApplyTargetRow extends ApplicationJobRow, MatchInputs {
  recruiterId: string;
  applicationCount: number;
  profileComplete: boolean;
  alreadyApplied: boolean;
}

const SORT_KEY_SCHEMA = z.tuple([z.iso.datetime({ offset: true }), z.guid()]);

/** A candidate's own applications. */
@Injectable()
export class ApplicationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly matchingService: MatchingService,
    private readonly notificationsService: NotificationsService,
    private readonly quotasService: QuotasService,
    private readonly statusChangesService: StatusChangesService,
    private readonly usersService: UsersService,
  ) {}

  async applyToJob(candidate: SessionUser, jobId: string, request: ApplyDto): Promise<ApplicationDto> {
    const id = randomUUID();
    const now = this.clock.now();
    const event = createStatusEvent({ status: 'applied' }, now);
    const coverNote = request.coverNote || null;

    const job = await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockActiveUser(manager, candidate.id);
      const target = await this.lockApplyTarget(manager, candidate.id, jobId);
      assertWithinPlanLimit('applications', candidate.plan, target.applicationCount);

      await queryPrepared(
        manager,
        `INSERT INTO applications (id, job_id, candidate_id, cover_note, status, history, created_at, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $7)`,
        [id, jobId, candidate.id, coverNote, event.status, JSON.stringify([event]), now],
      );
      await this.matchingService.storeMatchesFromInputs(manager, [{ ...target, id }]);
      await this.notificationsService.createNotifications(manager, [
        { type: 'new_applicants', userId: target.recruiterId, jobId },
      ]);
      return target;
    });

    this.statusChangesService.emitStatusChanges([
      {
        applicationId: id,
        candidateId: candidate.id,
        jobId,
        recruiterId: job.recruiterId,
        status: event.status,
        at: event.at,
      },
    ]);
    return toApplicationDto(
      { ...job, id, status: event.status, coverNote, history: [event], createdAt: now, updatedAt: now },
      now,
    );
  }

  /** Lists the most recently changed first. */
  async listApplications(
    candidateId: string,
    { status, cursor, limit }: ApplicationsQueryDto,
  ): Promise<ApplicationPageDto> {
    const [cursorUpdatedAt, cursorId] = decodeCursor(cursor, SORT_KEY_SCHEMA) ?? [null, null];
    const [{ statusCounts, rows }] = await queryPrepared<{
      statusCounts: StatusCountDto[];
      rows: ApplicationRow[] | null;
    }>(
      this.dataSource.manager,
      `SELECT
         to_json(ARRAY(
           SELECT json_build_object('status', status, 'count', count(*)) FROM applications WHERE candidate_id = $1 GROUP BY status
         )) AS "statusCounts",
         (SELECT json_agg(page) FROM (
           ${SELECT_APPLICATIONS_SQL}
           WHERE applications.candidate_id = $1 AND ($2::text IS NULL OR applications.status = $2)
             AND ($3::timestamptz IS NULL OR (applications.updated_at, applications.id) < ($3, $4))
           ORDER BY applications.updated_at DESC, applications.id DESC LIMIT $5
         ) page) AS rows`,
      [candidateId, status ?? null, cursorUpdatedAt && new Date(cursorUpdatedAt), cursorId, limit + 1],
    );
    const { items, nextCursor } = createPage(rows ?? [], limit, ({ updatedAt, id }) => [updatedAt, id]);
    const now = this.clock.now();
    return { items: items.map((row) => toApplicationDto(row, now)), nextCursor, statusCounts };
  }

  async getApplication(candidateId: string, applicationId: string): Promise<ApplicationDto> {
    const [row] = await queryPrepared<ApplicationRow>(
      this.dataSource.manager,
      `${SELECT_APPLICATIONS_SQL} WHERE applications.id = $1 AND applications.candidate_id = $2`,
      [applicationId, candidateId],
    );
    if (!row) throw new NotFoundError('Application', applicationId);
    return toApplicationDto(row, this.clock.now());
  }

  /** Throws unless the candidate can apply. The shared lock keeps the job open and unedited until the commit. */
  private async lockApplyTarget(manager: EntityManager, candidateId: string, jobId: string): Promise<ApplyTargetRow> {
    const [target] = await queryPrepared<ApplyTargetRow>(
      manager,
      `SELECT ${APPLICATION_JOB_COLUMNS_SQL}, companies.owner_id AS "recruiterId", ${buildMatchInputsSql('$2')},
         ${buildApplicationCountSql('$2', '$3')} AS "applicationCount",
         EXISTS (SELECT FROM candidate_profiles WHERE user_id = $2 AND complete) AS "profileComplete",
         EXISTS (SELECT FROM applications WHERE candidate_id = $2 AND job_id = $1) AS "alreadyApplied"
       FROM jobs JOIN companies ON companies.id = jobs.company_id
       WHERE jobs.id = $1 AND jobs.state <> 'draft' AND jobs.deleted_at IS NULL
       FOR SHARE OF jobs`,
      [jobId, candidateId, this.quotasService.getApplicationPeriod().start],
    );
    if (!target) throw new NotFoundError('Job', jobId);
    if (target.alreadyApplied)
      throw new ApiError('already_applied', `Candidate "${candidateId}" has already applied to job "${jobId}"`);
    if (target.availability !== 'open') throw new ApiError('job_not_open', `Job "${jobId}" is ${target.availability}`);
    if (!target.profileComplete)
      throw new ApiError('profile_incomplete', `The profile of candidate "${candidateId}" is incomplete`);
    return target;
  }
}
