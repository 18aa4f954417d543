import type { ApplicantSort, ApplicationStatus } from '@/api/generated/api.schemas';
import { STATUS_LABELS } from '@/lib/labels';

export const APPLICANT_STATUS_LABELS: Record<ApplicationStatus, string> = { ...STATUS_LABELS, applied: 'New' };

export const SORT_LABELS: Record<ApplicantSort, string> = {
  match: 'Match',
  rank: 'Rank',
  testScore: 'Best test',
  date: 'Newest',
};

export function getApplicantName(candidate: { name: string } | null): string {
  return candidate?.name ?? 'Deleted account';
}
