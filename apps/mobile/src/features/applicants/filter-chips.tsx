import type { ReactElement } from 'react';
import { ApplicationStatus, type StatusCountDto } from '@/api/generated/api.schemas';
import { ChipRow } from '@/components/chip';
import { Tag } from '@/components/tag';
import { StatusChips } from '@/features/applications/status-chips';
import { DEFAULT_SORT, describeFilters, type ApplicantListParams } from './applicant-filters';
import { APPLICANT_STATUS_LABELS } from './applicant-labels';

interface FilterChipsProps {
  params: ApplicantListParams;
  statusCounts: StatusCountDto[];
  onChange: (params: ApplicantListParams) => void;
}

interface FilterTag {
  name: string;
  label: string;
  /** The parameters after removing the tag. */
  nextParams: ApplicantListParams;
}

function listTags(params: ApplicantListParams): FilterTag[] {
  const tags = describeFilters(params).map((tag) => ({ ...tag, nextParams: { ...params, [tag.name]: undefined } }));
  if (params.sort !== 'date') return tags;
  return [{ name: 'sort', label: 'Newest first', nextParams: { ...params, sort: DEFAULT_SORT } }, ...tags];
}

/** The status chips, and below them a removable tag for each choice that the table does not show. */
export function FilterChips({ params, statusCounts, onChange }: FilterChipsProps): ReactElement {
  const tags = listTags(params);
  return (
    <>
      <StatusChips
        statuses={Object.values(ApplicationStatus)}
        labels={APPLICANT_STATUS_LABELS}
        statusCounts={statusCounts}
        value={params.status}
        onChange={(status) => onChange({ ...params, status })}
      />
      {tags.length > 0 && (
        <ChipRow>
          {tags.map(({ name, label, nextParams }) => (
            <Tag
              key={name}
              label={label}
              size="large"
              trailingIcon="close"
              accessibilityLabel={`Remove filter ${label}`}
              onPress={() => onChange(nextParams)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
