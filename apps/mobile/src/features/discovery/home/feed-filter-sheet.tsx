import type { ReactElement } from 'react';
import { ChipField } from '@/components/chip-field';
import { FilterSheet } from '@/components/filter-sheet';
import { SwitchRow } from '@/components/selection';
import { CityField } from '@/features/skills/city-field';
import { MAX_CITY_FILTER_LENGTH } from '@/features/skills/city-sheet';
import { SALARY_OPTIONS, SORT_OPTIONS, TYPE_OPTIONS, type FeedFiltersProps } from './feed-filters';

export function FeedFilterSheet({
  filters,
  onChange,
  onClose,
}: FeedFiltersProps & { onClose: () => void }): ReactElement {
  return (
    <FilterSheet filters={filters} clearedFilters={{}} submitLabel="Show jobs" onApply={onChange} onClose={onClose}>
      {(draft, updateDraft) => (
        <>
          <CityField
            label="City"
            placeholder="Any city"
            maxLength={MAX_CITY_FILTER_LENGTH}
            value={draft.city ?? ''}
            onChange={(city) => updateDraft({ city })}
          />
          <ChipField
            background="background"
            label="Sort by"
            options={SORT_OPTIONS}
            value={draft.sort}
            onChange={(sort) => updateDraft({ sort })}
          />
          <ChipField
            background="background"
            label="Job type"
            options={TYPE_OPTIONS}
            value={draft.type}
            onChange={(type) => updateDraft({ type })}
          />
          <ChipField
            background="background"
            label="Minimum pay"
            options={SALARY_OPTIONS}
            value={draft.minSalary}
            onChange={(minSalary) => updateDraft({ minSalary })}
          />
          <SwitchRow
            title="Remote jobs only"
            checked={Boolean(draft.remote)}
            onChange={(remote) => updateDraft({ remote: remote || undefined })}
          />
        </>
      )}
    </FilterSheet>
  );
}
