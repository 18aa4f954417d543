import type { ApplicationStatus, StatusCountDto } from '@/api/generated/api.schemas';

/** The steps of an application that goes well, in order. */
export const PROGRESS_STATUSES: ApplicationStatus[] = ['applied', 'viewed', 'shortlisted', 'interview', 'offered'];

/** Returns how many are in `status`, or in any status when it is undefined. */
export function countApplications(statusCounts: StatusCountDto[], status?: ApplicationStatus): number {
  return statusCounts
    .filter((entry) => status === undefined || entry.status === status)
    .reduce((sum, { count }) => sum + count, 0);
}
