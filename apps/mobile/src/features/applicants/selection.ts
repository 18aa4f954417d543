import type {
  ApplicantDto,
  ApplicantPageDto,
  ApplicantStatusCountDto,
  ApplicationStatus,
  BulkStatusChangeDto,
} from '@/api/generated/api.schemas';
import type { ApplicantListParams } from './applicant-filters';

/** Either the applicants who were ticked, or everyone in the list except some, including pages not yet loaded. */
export type Selection =
  | { kind: 'picked'; ids: string[] }
  | { kind: 'everyone'; excludedStatuses: ApplicationStatus[]; excludedIds: string[] };

export const EMPTY_SELECTION: Selection = { kind: 'picked', ids: [] };

/** The list on screen. */
export interface ApplicantList {
  params: ApplicantListParams;
  firstPage: ApplicantPageDto;
  applicants: ApplicantDto[];
}

export function isSelectable(selection: Selection, applicant: ApplicantDto): boolean {
  return selection.kind === 'picked' || !selection.excludedStatuses.includes(applicant.status);
}

export function isSelected(selection: Selection, applicant: ApplicantDto): boolean {
  if (selection.kind === 'picked') return selection.ids.includes(applicant.id);
  return isSelectable(selection, applicant) && !selection.excludedIds.includes(applicant.id);
}

function toggleId(ids: string[], toggledId: string): string[] {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}

export function toggleApplicant(selection: Selection, { id }: ApplicantDto): Selection {
  if (selection.kind === 'picked') return { ...selection, ids: toggleId(selection.ids, id) };
  return { ...selection, excludedIds: toggleId(selection.excludedIds, id) };
}

/** Returns how many applicants of each status are selected, leaving out the statuses with none. */
export function countSelection(
  selection: Selection,
  { params, firstPage, applicants }: ApplicantList,
): ApplicantStatusCountDto[] {
  function countSelected({ status, count }: ApplicantStatusCountDto): number {
    const loadedApplicants = applicants.filter((applicant) => applicant.status === status);
    const loadedSelectedCount = loadedApplicants.filter((applicant) => isSelected(selection, applicant)).length;
    const includesUnloaded =
      selection.kind === 'everyone' &&
      !selection.excludedStatuses.includes(status) &&
      (params.status ?? status) === status;
    return loadedSelectedCount + (includesUnloaded ? count - loadedApplicants.length : 0);
  }

  return firstPage.statusCounts
    .map((entry) => ({ ...entry, count: countSelected(entry) }))
    .filter(({ count }) => count > 0);
}

export type BulkTarget = Pick<BulkStatusChangeDto, 'applicationIds' | 'filter'>;

export function createBulkTarget(selection: Selection, { params, firstPage, applicants }: ApplicantList): BulkTarget {
  // A ticked applicant who has since left the list is neither counted nor changed.
  if (selection.kind === 'picked')
    return { applicationIds: applicants.filter((applicant) => isSelected(selection, applicant)).map(({ id }) => id) };
  const { status, skill, city, gradYear, minTestScore } = params;
  const { excludedStatuses, excludedIds } = selection;
  return {
    filter: {
      status,
      skill,
      city,
      gradYear,
      minTestScore,
      excludedStatuses,
      excludedIds,
      appliedUntil: firstPage.listedAt,
    },
  };
}
