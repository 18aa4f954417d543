import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import type { ApplicationStatus } from '../common/enums.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import type { ApplicationEvent } from '../database/entities/application.entity.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildOwnedJobSql } from '../jobs/job-ownership-sql.js';
import { type NewNotification, NotificationsService } from '../notifications/notifications.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { lockApplications } from './application-locks.js';
import type { ApplicationStatusDto, ChangeStatusDto } from './dto/status-change.dto.js';
import { createStatusEvent } from './status-event.js';
import { getPreviousStatuses, STATUS_TRANSITIONS } from './status-transitions.js';

export interface StatusChange {
  applicationId: string;
  candidateId: string;
  jobId: string;
  recruiterId: string | null;
  status: ApplicationStatus;
  at: string;
}

/** The rows to change: those whose `column` holds one of `ids` and whose status is one of `statuses`. */
interface ApplicationScope {
  column: 'id' | 'job_id' | 'candidate_id';
  ids: string[];
  statuses: ApplicationStatus[];
}

type RejectionCause = 'job-closed' | 'job-deleted' | 'job-taken-down';

const NON_REPLY_STATUSES: ApplicationStatus[] = ['viewed', 'withdrawn'];

function toStatusNotification({ candidateId, applicationId, status }: StatusChange): NewNotification {
  return { type: 'application_status', userId: candidateId, applicationId, status };
}

/** Writes every status change. A method that takes a `manager` leaves `emitStatusChanges` to its caller. */
@Injectable()
export class StatusChangesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notificationsService: NotificationsService,
    private readonly realtimeService: RealtimeService,
  ) {}

  /** Changes one application for its candidate or for the recruiter who owns its job. */
  async changeStatus(
    user: SessionUser,
    applicationId: string,
    request: ChangeStatusDto,
  ): Promise<ApplicationStatusDto> {
    const event = createStatusEvent(request, this.clock.now());
    const role = user.role ?? 'candidate';
    const changes = await this.dataSource.transaction(async (manager) => {
      const currentStatus = await this.lockApplication(manager, user.id, applicationId);
      const isReschedule = currentStatus === event.status;
      if (!STATUS_TRANSITIONS[currentStatus][role].includes(event.status) || (isReschedule && !event.interview)) {
        throw new ApiError(
          'invalid_status_transition',
          `Cannot change status from "${currentStatus}" to "${event.status}" as ${role}`,
        );
      }

      const [change] = await this.appendEvent(
        manager,
        { column: 'id', ids: [applicationId], statuses: [currentStatus] },
        event,
      );
      if (role === 'recruiter') {
        await this.notificationsService.createNotifications(manager, [
          isReschedule
            ? { type: 'interview_rescheduled', userId: change.candidateId, applicationId }
            : toStatusNotification(change),
        ]);
      }
      return [change];
    });
    this.emitStatusChanges(changes);
    return { id: applicationId, status: event.status, nextStatuses: STATUS_TRANSITIONS[event.status][role] };
  }

  /** Records the recruiter's `event` on those of `applicationIds` that can move to its status, and skips the rest. */
  async advanceApplications(applicationIds: string[], event: ApplicationEvent): Promise<StatusChange[]> {
    const changes = await this.dataSource.transaction(async (manager) => {
      const statuses = getPreviousStatuses('recruiter', event.status);
      const appliedChanges = await this.appendEvent(manager, { column: 'id', ids: applicationIds, statuses }, event);
      await this.notificationsService.createNotifications(manager, appliedChanges.map(toStatusNotification));
      return appliedChanges;
    });
    this.emitStatusChanges(changes);
    return changes;
  }

  /** Rejects the jobs' active applications. The caller holds the jobs' row locks, which hold back new applications. */
  async rejectJobApplications(
    manager: EntityManager,
    jobIds: string[],
    { cause, message }: { cause: RejectionCause; message?: string },
  ): Promise<StatusChange[]> {
    await lockApplications(manager, 'job_id', jobIds);
    const event = createStatusEvent({ status: 'rejected', message }, this.clock.now());
    const statuses = getPreviousStatuses('recruiter', 'rejected');
    // A takedown is the operator's act, so it must not improve the company's reply statistics.
    const isReply = cause !== 'job-taken-down';
    const changes = await this.appendEvent(manager, { column: 'job_id', ids: jobIds, statuses }, event, isReply);
    const notifications =
      cause === 'job-closed'
        ? changes.map(toStatusNotification)
        : await this.buildDeletionNotifications(manager, jobIds, changes);
    await this.notificationsService.createNotifications(manager, notifications);
    return changes;
  }

  withdrawCandidateApplications(manager: EntityManager, candidateId: string): Promise<StatusChange[]> {
    const event = createStatusEvent({ status: 'withdrawn' }, this.clock.now());
    const statuses = getPreviousStatuses('candidate', 'withdrawn');
    return this.appendEvent(manager, { column: 'candidate_id', ids: [candidateId], statuses }, event);
  }

  /** Call it after the transaction that made `changes` has committed. */
  emitStatusChanges(changes: StatusChange[]): void {
    for (const { applicationId, candidateId, jobId, recruiterId, status, at } of changes) {
      this.realtimeService.emitToUser(candidateId, 'application:status', { applicationId, status, at });
      if (recruiterId && (status === 'applied' || status === 'withdrawn')) {
        this.realtimeService.emitToUser(recruiterId, 'applicants:changed', { jobId });
      }
    }
  }

  private async lockApplication(
    manager: EntityManager,
    userId: string,
    applicationId: string,
  ): Promise<ApplicationStatus> {
    const [application] = await queryPrepared<{ status: ApplicationStatus }>(
      manager,
      `SELECT applications.status FROM applications
       JOIN jobs ON jobs.id = applications.job_id
       WHERE applications.id = $1 AND (applications.candidate_id = $2 OR ${buildOwnedJobSql('$2')})
       FOR NO KEY UPDATE OF applications`,
      [applicationId, userId],
    );
    if (!application) throw new NotFoundError('Application', applicationId);
    return application.status;
  }

  private async appendEvent(
    manager: EntityManager,
    scope: ApplicationScope,
    event: ApplicationEvent,
    isReply: boolean = !NON_REPLY_STATUSES.includes(event.status),
  ): Promise<StatusChange[]> {
    // Rows are locked in id order, so that overlapping bulk changes wait for each other instead of deadlocking.
    const rows = await queryPrepared<Omit<StatusChange, 'status' | 'at'>>(
      manager,
      `WITH changed AS (
         UPDATE applications
         SET status = $3, history = history || $4::jsonb, updated_at = $5, first_reply_at = COALESCE(first_reply_at, $6)
         WHERE id = ANY (ARRAY(
           SELECT id FROM applications WHERE ${scope.column} = ANY ($1) AND status = ANY ($2) ORDER BY id FOR NO KEY UPDATE
         ))
         RETURNING id, candidate_id, job_id
       )
       SELECT changed.id AS "applicationId", changed.candidate_id AS "candidateId", changed.job_id AS "jobId", companies.owner_id AS "recruiterId"
       FROM changed JOIN jobs ON jobs.id = changed.job_id JOIN companies ON companies.id = jobs.company_id`,
      [scope.ids, scope.statuses, event.status, JSON.stringify(event), event.at, isReply ? event.at : null],
    );
    return rows.map((row) => ({ ...row, status: event.status, at: event.at }));
  }

  /** An offer keeps its status when the job is deleted, but its candidate is notified too. */
  private async buildDeletionNotifications(
    manager: EntityManager,
    jobIds: string[],
    rejections: StatusChange[],
  ): Promise<NewNotification[]> {
    const offers = await queryPrepared<Pick<StatusChange, 'applicationId' | 'candidateId'>>(
      manager,
      `SELECT id AS "applicationId", candidate_id AS "candidateId" FROM applications
       WHERE job_id = ANY ($1) AND status = 'offered' AND candidate_id IS NOT NULL`,
      [jobIds],
    );
    return [...rejections, ...offers].map(({ applicationId, candidateId }) => ({
      type: 'job_deleted',
      userId: candidateId,
      applicationId,
    }));
  }
}
