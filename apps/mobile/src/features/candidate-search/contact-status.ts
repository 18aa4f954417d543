import type { CandidateResultDto } from '@/api/generated/api.schemas';

/** Returns the label for a job to which the candidate cannot be invited again. */
export function getContactStatus(
  { appliedJobIds, invitedJobIds }: CandidateResultDto,
  jobId: string,
): string | undefined {
  if (appliedJobIds.includes(jobId)) return 'Already applied';
  return invitedJobIds.includes(jobId) ? 'Already invited' : undefined;
}
