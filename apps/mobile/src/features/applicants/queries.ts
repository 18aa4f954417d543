import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApplicantDetailDto, ApplicantPageDto } from '@/api/generated/api.schemas';
import { listApplicants, openApplicant } from '@/api/generated/applicants';
import { queryClient } from '@/api/query-client';
import { usePollingInterval } from '@/api/socket';
import { CURSOR_PAGING } from '@/lib/page';
import type { ApplicantListParams } from './applicant-filters';

export const APPLICANT_PAGE_SIZE = 50;

export function useApplicantsQuery(
  jobId: string,
  params: ApplicantListParams,
): UseInfiniteQueryResult<InfiniteData<ApplicantPageDto>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['applicants', jobId, params],
    queryFn: ({ pageParam }) => listApplicants(jobId, { ...params, cursor: pageParam, limit: APPLICANT_PAGE_SIZE }),
    refetchInterval: usePollingInterval(),
  });
}

export function useApplicantQuery(applicationId: string): UseQueryResult<ApplicantDetailDto> {
  return useQuery({
    queryKey: ['applicant', applicationId],
    queryFn: () => openApplicant(applicationId),
    refetchInterval: usePollingInterval(),
  });
}

export function updateCachedApplicant(applicationId: string, changes: Partial<ApplicantDetailDto>): void {
  queryClient.setQueryData<ApplicantDetailDto>(
    ['applicant', applicationId],
    (applicant) => applicant && { ...applicant, ...changes },
  );
}
