import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './button';
import { AdaptiveRow } from './layout';
import { Sheet } from './sheet';

interface FilterSheetProps<Filters> {
  filters: Filters;
  /** What "Clear all" applies. */
  clearedFilters: Filters;
  submitLabel: string;
  onApply: (filters: Filters) => void;
  onClose: () => void;
  children: (draft: Filters, updateDraft: (changes: Partial<Filters>) => void) => ReactNode;
}

/** Trims each text filter, and turns a blank one off. */
function trimFilters<Filters extends object>(filters: Filters): Filters {
  return Object.fromEntries(
    Object.entries(filters).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.trim() || undefined : value,
    ]),
  ) as Filters;
}

/** Edits a draft of `filters`, which closing discards. It is open for as long as it is mounted. */
export function FilterSheet<Filters extends object>({
  filters,
  clearedFilters,
  submitLabel,
  onApply,
  onClose,
  children,
}: FilterSheetProps<Filters>): ReactElement {
  const [draft, setDraft] = useState(filters);

  function applyFilters(nextFilters: Filters): void {
    onClose();
    onApply(trimFilters(nextFilters));
  }

  return (
    <Sheet
      visible
      title="Sort and filter"
      onClose={onClose}
      footer={
        <AdaptiveRow>
          <Button flex variant="secondary" label="Clear all" onPress={() => applyFilters(clearedFilters)} />
          <Button flex label={submitLabel} onPress={() => applyFilters(draft)} />
        </AdaptiveRow>
      }
    >
      {children(draft, (changes) => setDraft({ ...draft, ...changes }))}
    </Sheet>
  );
}
