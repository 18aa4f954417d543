import type { ApplicationStatus, NotificationType } from '../common/enums.js';

/** A notification with the names that its wording needs. Fields that its type does not use are null or empty. */
export interface NotificationRow {
  id: string;
  userId: string;
  type: NotificationType;
  applicationId: string | null;
  jobId: string | null;
  status: ApplicationStatus | null;
  points: number | null;
  eventCount: number;
  read: boolean;
  createdAt: Date;
  jobTitle: string;
  companyName: string;
}

/** Selects `NotificationRow`s. Append a WHERE clause. */
export const NOTIFICATION_ROWS_SQL = `
  SELECT notifications.id, notifications.user_id AS "userId", notifications.type,
    notifications.application_id AS "applicationId", jobs.id AS "jobId", notifications.status, notifications.points,
    notifications.event_count AS "eventCount", notifications.read_at IS NOT NULL AS read,
    notifications.created_at AS "createdAt",
    COALESCE(jobs.title, '') AS "jobTitle", COALESCE(companies.name, '') AS "companyName"
  FROM notifications
  LEFT JOIN applications ON applications.id = notifications.application_id
  LEFT JOIN jobs ON jobs.id = COALESCE(notifications.job_id, applications.job_id)
  LEFT JOIN companies ON companies.id = jobs.company_id`;
