import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { ChipField } from '@/components/chip-field';
import { Row } from '@/components/layout';
import { SwitchRow } from '@/components/selection';
import { Sheet } from '@/components/sheet';
import { CityField } from '@/features/skills/city-field';
import { SALARY_OPTIONS, SORT_OPTIONS, TYPE_OPTIONS, type FeedFilters, type FeedFiltersProps } from './feed-filters';

export function FilterSheet({ filters, onChange, onClose }: FeedFiltersProps & { onClose: () => void }): ReactElement {
  const [draft, setDraft] = useState(filters);
  const updateDraft = (changes: FeedFilters): void => setDraft({ ...draft, ...changes });

  function applyFilters(value: FeedFilters): void {
    onClose();
    onChange({ ...value, city: value.city?.trim() || undefined });
  }

  return (
    <Sheet
      visible
      title="Sort and filter"
      onClose={onClose}
      footer={
        <Row>
          <Button flex variant="secondary" label="Clear all" onPress={() => applyFilters({})} />
          <Button flex label="Show jobs" onPress={() => applyFilters(draft)} />
        </Row>
      }
    >
      <CityField
        label="City"
        placeholder="Any city"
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
    </Sheet>
  );
}
