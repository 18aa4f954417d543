import type { JobState } from '../common/enums.js';
import type { Job } from '../database/entities/index.js';

/** A published job never returns to `draft`, because it may have applicants. */
const STATE_TRANSITIONS: Record<JobState, JobState[]> = {
  draft: ['open'],
  open: ['closed'],
  closed: ['open'],
};

export function getNextStates(job: Pick<Job, 'state' | 'takedownReason'>): JobState[] {
  return job.takedownReason === null ? STATE_TRANSITIONS[job.state] : [];
}
