import type { ApplicationStatus, ChangeStatusDto } from '@/api/generated/api.schemas';

/** The statuses that a recruiter chooses. `viewed` is set by opening an applicant. */
export type Decision = Extract<ApplicationStatus, 'shortlisted' | 'interview' | 'offered' | 'rejected'>;

const FORWARD_DECISIONS: Decision[] = ['shortlisted', 'interview', 'offered'];

export const DECISION_VERBS: Record<Decision, string> = {
  shortlisted: 'Shortlist',
  interview: 'Interview',
  offered: 'Offer',
  rejected: 'Reject',
};

/** Returns the decisions among `nextStatuses` that move an applicant forward, nearest first. */
export function getForwardDecisions(nextStatuses: ApplicationStatus[]): Decision[] {
  return FORWARD_DECISIONS.filter((decision) => nextStatuses.includes(decision));
}

export type DecisionChange = ChangeStatusDto & { status: Decision };
