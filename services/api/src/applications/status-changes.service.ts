import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import type { ApplicationStatus } from '../common/enums.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import type { ApplicationEvent } from '../database/entities/application.entity.js';
import { queryPrepared } from '../database/query-prepared.js';
import { type NewNotification, NotificationsService } from '../notifications/notifications.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import type { ApplicationStatusDto, ChangeStatusDto } from './dto/status-change.dto.js';
import { buildOwnedJobSql } from '../jobs/job-ownership-sql.js';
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

const NON_REPLY_STATUSES: ApplicationStatus[] = ['viewed', 'withdrawn'];

function toStatusNotification({ candidateId, applicationId, status }: StatusChange): NewNotification {
  return { type: 'application_status', userId: candidateId, applicationId, status };
}

const HISTORY_WITHOUT_TEXT_SQL = `(
  SELECT jsonb_agg(event - 'message' - 'interview' ORDER BY index)
  FROM jsonb_array_elements(history) WITH ORDINALITY AS events (event, index)
)`;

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

  /** Rejects a job's active applications. Write the job row first: its lock holds back concurrent applies. */
  async rejectJobApplications(
    manager: EntityManager,
    jobId: string,
    { cause, message }: { cause: 'job-deleted' | 'job-closed'; message?: string },
  ): Promise<StatusChange[]> {
    const event = createStatusEvent({ status: 'rejected', message }, this.clock.now());
    const statuses = getPreviousStatuses('recruiter', 'rejected');
    const changes = await this.appendEvent(manager, { column: 'job_id', ids: [jobId], statuses }, event);
    const notifications =
      cause === 'job-deleted'
        ? await this.buildDeletionNotifications(manager, jobId, changes)
        : changes.map(toStatusNotification);
    await this.notificationsService.createNotifications(manager, notifications);
    return changes;
  }

  /** Withdraws the candidate's active applications and erases everything that could identify the candidate. */
  async anonymizeCandidateApplications(manager: EntityManager, candidateId: string): Promise<StatusChange[]> {
    const event = createStatusEvent({ status: 'withdrawn' }, this.clock.now());
    const statuses = getPreviousStatuses('candidate', 'withdrawn');
    const changes = await this.appendEvent(manager, { column: 'candidate_id', ids: [candidateId], statuses }, event);
    await queryPrepared(
      manager,
      `WITH anonymized AS (
         UPDATE applications SET candidate_id = NULL, cover_note = NULL, recruiter_note = NULL, history = ${HISTORY_WITHOUT_TEXT_SQL}
         WHERE candidate_id = $1 RETURNING id
       )
       DELETE FROM matches WHERE application_id IN (SELECT id FROM anonymized)`,
      [candidateId],
    );
    return changes;
  }

  /** Erases the recruiter's notes, messages and interview details from the applications to `jobIds`. */
  async eraseRecruiterText(manager: EntityManager, jobIds: string[]): Promise<void> {
    await queryPrepared(
      manager,
      `UPDATE applications SET recruiter_note = NULL, history = ${HISTORY_WITHOUT_TEXT_SQL} WHERE job_id = ANY($1)`,
      [jobIds],
    );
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
      [
        scope.ids,
        scope.statuses,
        event.status,
        JSON.stringify(event),
        event.at,
        NON_REPLY_STATUSES.includes(event.status) ? null : event.at,
      ],
    );
    return rows.map((row) => ({ ...row, status: event.status, at: event.at }));
  }

  /** An offer keeps its status when the job is deleted, but its candidate is notified too. */
  private async buildDeletionNotifications(
    manager: EntityManager,
    jobId: string,
    rejections: StatusChange[],
  ): Promise<NewNotification[]> {
    const offers = await queryPrepared<Pick<StatusChange, 'applicationId' | 'candidateId'>>(
      manager,
      `SELECT id AS "applicationId", candidate_id AS "candidateId" FROM applications
       WHERE job_id = $1 AND status = 'offered' AND candidate_id IS NOT NULL`,
      [jobId],
    );
    return [...rejections, ...offers].map(({ applicationId, candidateId }) => ({
      type: 'job_deleted',
      userId: candidateId,
      applicationId,
    }));
  }
}
