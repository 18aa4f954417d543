import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CandidateResultPageDto, QuotaDto, SearchCandidatesParams } from '@/api/generated/api.schemas';
import { getInvitationQuota, inviteCandidate, searchCandidates } from '@/api/generated/candidate-search';
import { CURSOR_PAGING } from '@/lib/page';

export function useCandidatesQuery(
  params: SearchCandidatesParams,
): UseInfiniteQueryResult<InfiniteData<CandidateResultPageDto>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['candidates', params],
    queryFn: ({ pageParam }) => searchCandidates({ ...params, cursor: pageParam }),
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

export function useInviteCandidate(
  candidateId: string,
  onSuccess: () => void,
  onError: (error: Error) => void,
): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (jobId: string) => inviteCandidate(jobId, { candidateId }), onSuccess, onError });
}
