import type { JobType, ListMatchesParams, MatchSort } from '@/api/generated/api.schemas';
import type { Option } from '@/components/option-sheet';
import { RUPEES_PER_LAKH } from '@/lib/format-salary';
import { JOB_TYPE_LABELS } from '@/lib/labels';

/** A filter that is off is `undefined`. */
export type FeedFilters = Pick<ListMatchesParams, 'city' | 'type' | 'remote' | 'minSalary' | 'sort'>;

export interface FeedFiltersProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
}

export const SORT_OPTIONS: Option<MatchSort | undefined>[] = [
  { value: undefined, label: 'Best match' },
  { value: 'date', label: 'Newest' },
];

export const TYPE_OPTIONS: Option<JobType | undefined>[] = [
  { value: undefined, label: 'Any type' },
  ...Object.entries(JOB_TYPE_LABELS).map(([value, label]) => ({ value: value as JobType, label })),
];

export const SALARY_OPTIONS: Option<number | undefined>[] = [
  { value: undefined, label: 'Any pay' },
  ...[2, 3, 4, 6, 10].map((lakhs) => ({ value: lakhs * RUPEES_PER_LAKH, label: `₹${lakhs} LPA+` })),
];

export function hasActiveFilter(filters: FeedFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}
