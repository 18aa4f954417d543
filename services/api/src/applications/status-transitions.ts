import { APPLICATION_STATUSES, type ApplicationStatus, type Role } from '../common/enums.js';

/** The statuses that each role can set, by current status. `interview` to `interview` is a reschedule. */
export const STATUS_TRANSITIONS: Record<ApplicationStatus, Record<Role, ApplicationStatus[]>> = {
  applied: { recruiter: ['viewed', 'shortlisted', 'interview', 'offered', 'rejected'], candidate: ['withdrawn'] },
  viewed: { recruiter: ['shortlisted', 'interview', 'offered', 'rejected'], candidate: ['withdrawn'] },
  shortlisted: { recruiter: ['interview', 'offered', 'rejected'], candidate: ['withdrawn'] },
  interview: { recruiter: ['interview', 'offered', 'rejected'], candidate: ['withdrawn'] },
  offered: { recruiter: [], candidate: [] },
  rejected: { recruiter: [], candidate: [] },
  withdrawn: { recruiter: [], candidate: [] },
};

/** Returns the other statuses from which `role` can set `nextStatus`. */
export function getPreviousStatuses(role: Role, nextStatus: ApplicationStatus): ApplicationStatus[] {
  return APPLICATION_STATUSES.filter(
    (status) => status !== nextStatus && STATUS_TRANSITIONS[status][role].includes(nextStatus),
  );
}
