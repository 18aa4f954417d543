import type { STATUS_LABELS } from '@/lib/labels';
import type { NotificationType } from './generated/api.schemas';

/** The payload of each Socket.IO event that the server emits. */
export interface ServerEvents {
  'application:status': { applicationId: string; status: keyof typeof STATUS_LABELS; at: string };
  'applicants:changed': { jobId: string };
  'notification:created': { id: string; type: NotificationType };
}
