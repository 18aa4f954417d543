import type { ReactElement } from 'react';
import { ApplicationStatus, type ApplicantSort } from '@/api/generated/api.schemas';
import { ActionSheet, type SheetAction } from '@/components/option-sheet';
import { countApplications } from '@/features/applications/statuses';
import { formatNumber } from '@/lib/format-number';
import { SORT_LABELS } from './applicant-labels';
import { countSelection, type ApplicantList, type Selection } from './selection';

/** At most one page, so that these rows are always loaded. */
const TOP_COUNTS = [10, 20, 50];

const EVERYONE: Selection = { kind: 'everyone', excludedStatuses: [], excludedIds: [] };
const NEW_AND_VIEWED: Selection = {
  ...EVERYONE,
  excludedStatuses: Object.values(ApplicationStatus).filter((status) => status !== 'applied' && status !== 'viewed'),
};

function describeTopRows(topCount: number, sort: ApplicantSort): string {
  return sort === 'date' ? `Newest ${topCount}` : `Top ${topCount} by ${SORT_LABELS[sort].toLowerCase()}`;
}

interface SelectSheetProps {
  list: ApplicantList;
  onSelect: (selection: Selection) => void;
  onClose: () => void;
}

export function SelectSheet({ list, onSelect, onClose }: SelectSheetProps): ReactElement {
  const totalCount = countApplications(countSelection(EVERYONE, list));
  const waitingCount = countApplications(countSelection(NEW_AND_VIEWED, list));

  const actions: SheetAction[] = TOP_COUNTS.filter((topCount) => topCount < totalCount).map((topCount) => ({
    icon: 'podium-outline',
    label: describeTopRows(topCount, list.params.sort),
    onPress: () => onSelect({ kind: 'picked', ids: list.applicants.slice(0, topCount).map(({ id }) => id) }),
  }));
  if (waitingCount > 0 && waitingCount < totalCount) {
    actions.push({
      icon: 'hourglass-outline',
      label: `All ${formatNumber(waitingCount)} waiting for a reply`,
      description: 'New and viewed. Leaves your shortlist alone.',
      onPress: () => onSelect(NEW_AND_VIEWED),
    });
  }
  actions.push({
    icon: 'checkmark-done-outline',
    label: `All ${formatNumber(totalCount)} in this list`,
    description: 'Everyone who matches your filters',
    onPress: () => onSelect(EVERYONE),
  });

  return <ActionSheet visible title="Select applicants" actions={actions} onClose={onClose} />;
}
