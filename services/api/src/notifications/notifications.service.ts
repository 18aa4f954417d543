import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { ApplicationStatus } from '../common/enums.js';
import { queryPrepared } from '../database/query-prepared.js';
import { TaskQueue } from '../tasks/task-queue.js';

/** `userId` is the recipient. */
export type NewNotification = { userId: string } & (
  | { type: 'application_status'; applicationId: string; status: ApplicationStatus }
  | { type: 'interview_rescheduled' | 'job_deleted'; applicationId: string }
  | { type: 'invitation' | 'job_taken_down' | 'new_applicants'; jobId: string }
  | { type: 'referral_qualified'; points: number }
);

/** An unread group of new applicants is pushed again at most this often. */
const GROUP_PUSH_INTERVAL_MINUTES = 60;

@Injectable()
export class NotificationsService {
  constructor(
    private readonly clock: Clock,
    private readonly taskQueue: TaskQueue,
  ) {}

  /** Adds inbox items in the transaction of `manager`. A task then updates the badges and sends the pushes. */
  async createNotifications(manager: EntityManager, notifications: NewNotification[]): Promise<void> {
    if (notifications.length === 0) return;
    const now = this.clock.now();
    const rows = await queryPrepared<{ id: string }>(
      manager,
      `INSERT INTO notifications (user_id, type, application_id, job_id, status, points, created_at)
       SELECT input.*, $2 FROM jsonb_to_recordset($1)
         AS input("userId" uuid, type text, "applicationId" uuid, "jobId" uuid, status text, points int)
       ON CONFLICT (user_id, job_id) WHERE type = 'new_applicants' AND read_at IS NULL DO UPDATE SET
         event_count = notifications.event_count + 1,
         created_at = excluded.created_at,
         pushed_at = CASE WHEN notifications.pushed_at > $3 THEN notifications.pushed_at END
       RETURNING id`,
      [JSON.stringify(notifications), now, subMinutes(now, GROUP_PUSH_INTERVAL_MINUTES)],
    );
    await this.taskQueue.enqueue(manager, 'deliver-notifications', { notificationIds: rows.map(({ id }) => id) });
  }
}
