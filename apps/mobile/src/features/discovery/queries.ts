import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  CompanyDto,
  JobDetailDto,
  ListMatchesParams,
  MatchPageDto,
  SavedJobPageDto,
  SkillGapListDto,
} from '@/api/generated/api.schemas';
import { getCompany } from '@/api/generated/companies';
import { getJob, listCompanyJobs, listMatches, listSkillGaps } from '@/api/generated/matching';
import { hideCompany, unhideCompany } from '@/api/generated/moderation';
import { listSavedJobs, saveJob, unsaveJob } from '@/api/generated/saved-jobs';
import { queryClient } from '@/api/query-client';
import { CURSOR_PAGING } from '@/lib/page';
import { showToast } from '@/lib/toast';
import { openTab } from '@/navigation/navigation-ref';

function getJobKey(jobId: string): readonly unknown[] {
  return ['job', jobId];
}

export function useMatchesQuery(params: ListMatchesParams): UseInfiniteQueryResult<InfiniteData<MatchPageDto>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['matches', params],
    queryFn: ({ pageParam, signal }) => listMatches({ ...params, cursor: pageParam }, { signal }),
    // Each pause in typing is a query of its own, and would push useful lists out of the offline cache.
    meta: { isMemoryOnly: Boolean(params.query) },
  });
}

export function useJobQuery(jobId: string): UseQueryResult<JobDetailDto> {
  return useQuery({ queryKey: getJobKey(jobId), queryFn: () => getJob(jobId) });
}

export function useSavedJobsQuery(): UseInfiniteQueryResult<InfiniteData<SavedJobPageDto>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['saved-jobs'],
    queryFn: ({ pageParam }) => listSavedJobs({ cursor: pageParam }),
  });
}

export function useCompanyQuery(companyId: string): UseQueryResult<CompanyDto> {
  return useQuery({ queryKey: ['company', companyId], queryFn: () => getCompany(companyId) });
}

export function useCompanyJobsQuery(companyId: string): UseInfiniteQueryResult<InfiniteData<MatchPageDto>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['company-jobs', companyId],
    queryFn: ({ pageParam }) => listCompanyJobs(companyId, { cursor: pageParam }),
  });
}

export function useSkillGapsQuery(): UseQueryResult<SkillGapListDto> {
  return useQuery({ queryKey: ['skill-gaps'], queryFn: () => listSkillGaps(), meta: { isSilent: true } });
}

export function useSetJobSaved(jobId: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    mutationFn: (saved: boolean) => (saved ? saveJob(jobId) : unsaveJob(jobId)),
    onSuccess(_data, saved) {
      queryClient.setQueryData<JobDetailDto>(getJobKey(jobId), (job) => job && { ...job, saved });
      showToast(saved ? 'Saved for later' : 'Removed from saved jobs');
    },
  });
}

/** Hides a company's jobs from the feed, returns to the feed and offers to undo it. */
export function useHideCompany({ id, name }: Pick<CompanyDto, 'id' | 'name'>): UseMutationResult<void, Error, void> {
  const unhideMutation = useMutation({ mutationFn: () => unhideCompany(id) });
  return useMutation({
    mutationFn: () => hideCompany(id),
    onSuccess() {
      openTab('Home');
      showToast(`Jobs from ${name} are hidden`, { action: { label: 'Undo', onPress: () => unhideMutation.mutate() } });
    },
  });
}
