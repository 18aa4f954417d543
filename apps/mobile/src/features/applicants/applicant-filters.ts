import type { ApplicantSort, ExportApplicantsParams } from '@/api/generated/api.schemas';
import { formatGradYear } from '@/lib/labels';

/** Everything that decides which applicants are listed, and in which order. */
export type ApplicantListParams = ExportApplicantsParams & { sort: ApplicantSort };

type ProfileFilters = Omit<ExportApplicantsParams, 'sort' | 'status'>;

export const DEFAULT_SORT: ApplicantSort = 'match';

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
    gradYear: formatGradYear(gradYear),
    minTestScore: minTestScore ? `Test ${minTestScore}+` : undefined,
  };
  return Object.entries(labels).flatMap(([name, label]) =>
    label ? [{ name: name as keyof ProfileFilters, label }] : [],
  );
}
