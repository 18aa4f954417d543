import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';
import { CitySheet } from '@/features/skills/city-sheet';
import { JOB_TYPE_LABELS } from '@/lib/labels';
import { hasActiveFilter, SALARY_OPTIONS, TYPE_OPTIONS, type FeedFiltersProps } from './feed-filters';

export function FilterChips({ filters, onChange }: FeedFiltersProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'city' | 'type' | 'salary'>();
  const { city, type, remote, minSalary } = filters;
  const closeSheet = (): void => setOpenSheet(undefined);
  const salaryLabel = minSalary && SALARY_OPTIONS.find((option) => option.value === minSalary)?.label;

  return (
    <>
      <ChipRow>
        <Chip label="For you" selected={!hasActiveFilter(filters)} onPress={() => onChange({})} />
        <Chip
          label="Remote"
          selected={Boolean(remote)}
          onPress={() => onChange({ ...filters, remote: remote ? undefined : true })}
        />
        <Chip
          label={city ?? 'City'}
          selected={Boolean(city)}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('city')}
        />
        <Chip
          label={type ? JOB_TYPE_LABELS[type] : 'Job type'}
          selected={Boolean(type)}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('type')}
        />
        <Chip
          label={salaryLabel || 'Pay'}
          selected={Boolean(minSalary)}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('salary')}
        />
      </ChipRow>
      {openSheet === 'city' && (
        <CitySheet
          title="Where do you want to work?"
          submitLabel="Show jobs"
          city={city}
          onChange={(value) => onChange({ ...filters, city: value })}
          onClose={closeSheet}
        />
      )}
      <OptionSheet
        visible={openSheet === 'type'}
        title="Job type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(value) => onChange({ ...filters, type: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'salary'}
        title="Minimum pay"
        subtitle="Leaves out jobs that don’t state their pay"
        options={SALARY_OPTIONS}
        value={minSalary}
        onChange={(value) => onChange({ ...filters, minSalary: value })}
        onClose={closeSheet}
      />
    </>
  );
}
