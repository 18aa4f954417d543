import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import type {
  JobClosureDto,
  JobState,
  JobType,
  OwnJobDto,
  OwnJobPageDto,
  SalaryRangeDto,
} from '@/api/generated/api.schemas';
import {
  changeJobState,
  closeJobAndRejectApplicants,
  deleteJob,
  getOwnJob,
  listOwnJobs,
  previewSalary,
} from '@/api/generated/jobs';
import { extractSkills } from '@/api/generated/skills';
import { usePollingInterval } from '@/api/socket';
import { useRequestPushPermissionOnce } from '@/features/notifications/push-permission';
import { SUGGESTION_OPTIONS } from '@/features/skills/queries';
import { playHaptic } from '@/lib/haptics';
import { CURSOR_PAGING } from '@/lib/page';
import { showToast } from '@/lib/toast';

type OwnJobsQuery = UseInfiniteQueryResult<InfiniteData<OwnJobPageDto>>;

const TYPING_DELAY_MS = 500;

export function useOwnJobsQuery(state: JobState): OwnJobsQuery {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['own-jobs', state],
    queryFn: ({ pageParam }) => listOwnJobs({ state, cursor: pageParam }),
    refetchInterval: usePollingInterval(),
  });
}

/** Never cached: a form that started from an old copy would overwrite newer edits. */
export function useEditableJobQuery(jobId: string): UseQueryResult<OwnJobDto> {
  return useQuery({
    queryKey: ['own-job', jobId],
    queryFn: () => getOwnJob(jobId),
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

export function useSalaryPreviewQuery(type: JobType, minText: string, maxText: string): UseQueryResult<SalaryRangeDto> {
  const [salaryMin] = useDebounce(minText, TYPING_DELAY_MS);
  const [salaryMax] = useDebounce(maxText, TYPING_DELAY_MS);
  return useQuery({
    ...SUGGESTION_OPTIONS,
    queryKey: ['salary-preview', type, salaryMin, salaryMax],
    queryFn: () =>
      salaryMin || salaryMax ? previewSalary({ type, salaryMin, salaryMax }) : { salaryMin: null, salaryMax: null },
  });
}

/** Returns the known skills that `jobText` mentions. */
export function useMentionedSkills(jobText: string): string[] {
  const [text] = useDebounce(jobText.trim(), TYPING_DELAY_MS);
  const { data } = useQuery({
    ...SUGGESTION_OPTIONS,
    queryKey: ['suggestions', 'mentioned', text],
    queryFn: () => (text ? extractSkills({ text }) : { items: [] }),
    gcTime: 0,
  });
  return data?.items ?? [];
}

/** Publishes a draft or reopens a closed job. At the plan's limit, the Plans screen opens. */
export function useOpenJob(onOpened?: () => void): UseMutationResult<OwnJobDto, Error, string> {
  const requestPushPermission = useRequestPushPermissionOnce();
  return useMutation({
    mutationFn: (jobId: string) => changeJobState(jobId, { state: 'open' }),
    onSuccess: () => {
      playHaptic('success');
      showToast('Your job is live');
      onOpened?.();
      requestPushPermission();
    },
  });
}

interface JobClosure {
  jobId: string;
  /** Present when the remaining applicants are to be rejected. */
  rejection?: { message?: string };
}

async function closeJob({ jobId, rejection }: JobClosure): Promise<JobClosureDto> {
  if (rejection) return closeJobAndRejectApplicants(jobId, rejection);
  await changeJobState(jobId, { state: 'closed' });
  return { rejectedCount: 0 };
}

export function useCloseJob(
  onClosed: (closure: JobClosureDto) => void,
): UseMutationResult<JobClosureDto, Error, JobClosure> {
  return useMutation({ mutationFn: closeJob, onSuccess: onClosed });
}

export function useDeleteJob(onDeleted?: () => void): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (jobId: string) => deleteJob(jobId),
    onSuccess: () => {
      showToast('Job deleted');
      onDeleted?.();
    },
  });
}
