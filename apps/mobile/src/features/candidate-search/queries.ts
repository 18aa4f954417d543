import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  CandidateResultDto,
  CandidateResultPageDto,
  QuotaDto,
  SearchCandidatesParams,
} from '@/api/generated/api.schemas';
import { getInvitationQuota, inviteCandidate, searchCandidates } from '@/api/generated/candidate-search';
import { queryClient } from '@/api/query-client';
import { isRejectedRequest } from '@/lib/errors';
import { CURSOR_PAGING } from '@/lib/page';

type CandidatePages = InfiniteData<CandidateResultPageDto>;

export function useCandidatesQuery(params: SearchCandidatesParams): UseInfiniteQueryResult<CandidatePages> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['candidates', params],
    queryFn: ({ pageParam }) => searchCandidates({ ...params, cursor: pageParam }),
    // The tab stays mounted, and a search is too costly to repeat after every write on another screen.
    subscribed: useIsFocused(),
    // Only the unfiltered list is kept for offline use, so that the cache stays small.
    meta: { isMemoryOnly: Object.values(params).some(Boolean) },
  });
}

export function useInvitationQuotaQuery(): UseQueryResult<QuotaDto> {
  return useQuery({
    queryKey: ['invitation-quota'],
    queryFn: () => getInvitationQuota(),
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

function markInvited(data: CandidatePages, candidateId: string, jobId: string): CandidatePages {
  const markCandidate = (candidate: CandidateResultDto): CandidateResultDto =>
    candidate.id === candidateId ? { ...candidate, invitedJobIds: [...candidate.invitedJobIds, jobId] } : candidate;
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(markCandidate) })) };
}

/** Updates the loaded results in place, instead of searching again after each invitation. */
export function useInviteCandidate(candidateId: string, onSent: () => void): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (jobId: string) => inviteCandidate(jobId, { candidateId }),
    meta: { skipsInvalidation: true },
    onSuccess: (_data, jobId) => {
      queryClient.setQueriesData<CandidatePages>(
        { queryKey: ['candidates'] },
        (data) => data && markInvited(data, candidateId, jobId),
      );
      onSent();
    },
    onError: (error) => {
      if (isRejectedRequest(error)) void queryClient.invalidateQueries();
    },
  });
}
