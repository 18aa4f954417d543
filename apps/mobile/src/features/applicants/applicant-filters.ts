import type { ApplicantSort, ApplicationStatus, ExportApplicantsParams } from '@/api/generated/api.schemas';
import { STATUS_LABELS } from '@/lib/labels';

/** Everything that decides which applicants are listed, and in which order. */
export type ApplicantListParams = ExportApplicantsParams & { sort: ApplicantSort };

type ProfileFilters = Omit<ExportApplicantsParams, 'sort' | 'status'>;

export const APPLICANT_STATUS_LABELS: Record<ApplicationStatus, string> = { ...STATUS_LABELS, applied: 'New' };

export const SORT_LABELS: Record<ApplicantSort, string> = {
  match: 'Match',
  rank: 'Rank',
  testScore: 'Best test',
  date: 'Newest',
};

/** Returns the name and a short label of each filter that is set. */
export function describeFilters({
  skill,
  city,
  gradYear,
  minTestScore,
}: ProfileFilters): { name: keyof ProfileFilters; label: string }[] {
  const labels: Record<keyof ProfileFilters, string | undefined> = {
    skill,
    city,
    gradYear: gradYear ? `Class of ${gradYear}` : undefined,
    minTestScore: minTestScore ? `Test ${minTestScore}+` : undefined,
  };
  return Object.entries(labels).flatMap(([name, label]) =>
    label ? [{ name: name as keyof ProfileFilters, label }] : [],
  );
}

export function getApplicantName(candidate: { name: string } | null): string {
  return candidate?.name ?? 'Deleted account';
}
