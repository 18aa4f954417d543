import type { ApplicationStatus, NotificationType } from '../common/enums.js';

/** Every event that the server sends to a user's sockets, by name. */
export interface RealtimeEvents {
  'application:status': { applicationId: string; status: ApplicationStatus; at: string };
  /** A candidate applied to the recruiter's job or withdrew. */
  'applicants:changed': { jobId: string };
  'notification:created': { id: string; type: NotificationType };
}
