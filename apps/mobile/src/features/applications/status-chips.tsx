import type { ReactElement } from 'react';
import type { ApplicationStatus, StatusCountDto } from '@/api/generated/api.schemas';
import { Chip, ChipRow } from '@/components/chip';
import { countApplications } from './statuses';

interface StatusChipsProps {
  /** The statuses in display order. */
  statuses: ApplicationStatus[];
  labels: Record<ApplicationStatus, string>;
  statusCounts: StatusCountDto[];
  value: ApplicationStatus | undefined;
  onChange: (status: ApplicationStatus | undefined) => void;
}

/** "All", then a chip for each status that is selected or has an application. */
export function StatusChips({ statuses, labels, statusCounts, value, onChange }: StatusChipsProps): ReactElement {
  const visibleStatuses = statuses.filter((status) => status === value || countApplications(statusCounts, status) > 0);
  return (
    <ChipRow>
      {[undefined, ...visibleStatuses].map((status) => (
        <Chip
          key={status ?? 'all'}
          label={status ? labels[status] : 'All'}
          count={countApplications(statusCounts, status)}
          selected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
