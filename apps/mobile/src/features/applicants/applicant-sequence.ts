import { useMutation } from '@tanstack/react-query';
import { create } from 'zustand';
import { listApplicants } from '@/api/generated/applicants';
import type { ApplicantListParams } from './applicant-filters';
import { APPLICANT_PAGE_SIZE } from './queries';

/** A snapshot of the list's order. The live list would not do: viewing an applicant takes them off "New". */
interface ApplicantSequence {
  params?: ApplicantListParams;
  ids: string[];
  nextCursor: string | null;
  totalCount: number;
}

const EMPTY_SEQUENCE: ApplicantSequence = { ids: [], nextCursor: null, totalCount: 0 };

const useSequenceStore = create<ApplicantSequence>(() => EMPTY_SEQUENCE);

export function startSequence(sequence: ApplicantSequence): void {
  useSequenceStore.setState(sequence);
}

export function endSequence(): void {
  useSequenceStore.setState(EMPTY_SEQUENCE, true);
}

interface SequencePosition {
  index: number;
  totalCount: number;
  openPrevious?: () => void;
  openNext?: () => void;
}

/** Returns the applicant's position and neighbours, or undefined when the screen was not opened from a list. */
export function useSequencePosition(
  jobId: string,
  applicationId: string,
  onOpen: (applicationId: string) => void,
): SequencePosition | undefined {
  const { params, ids, nextCursor, totalCount } = useSequenceStore();
  const nextPage = useMutation({
    mutationFn: (cursor: string) => listApplicants(jobId, { ...params, cursor, limit: APPLICANT_PAGE_SIZE }),
    onSuccess(page) {
      const pageIds = page.items.map(({ id }) => id);
      useSequenceStore.setState({ ids: [...new Set([...ids, ...pageIds])], nextCursor: page.nextCursor });
      if (pageIds.length > 0) onOpen(pageIds[0]);
    },
    meta: { skipsInvalidation: true },
  });

  const index = ids.indexOf(applicationId);
  if (index === -1 || totalCount < 2) return undefined;

  const loadNextPage = nextCursor && !nextPage.isPending ? () => nextPage.mutate(nextCursor) : undefined;
  return {
    index,
    totalCount: Math.max(totalCount, ids.length),
    openPrevious: index > 0 ? () => onOpen(ids[index - 1]) : undefined,
    openNext: index < ids.length - 1 ? () => onOpen(ids[index + 1]) : loadNextPage,
  };
}
