import { subHours } from 'date-fns';
import type { ApplicationStatus } from './enums.js';

export const REPLY_PERIOD_DAYS = 14;

/** Being viewed is not a reply. */
export const UNANSWERED_STATUSES: ApplicationStatus[] = ['applied', 'viewed'];

/** A reply is overdue for an unanswered application created at or before the returned time. */
export function getReplyCutoff(now: Date): Date {
  return subHours(now, REPLY_PERIOD_DAYS * 24);
}
