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
  TestAttemptDto,
  TestOverviewDto,
  TestResultPageDto,
  TestReviewDto,
  Track,
} from '@/api/generated/api.schemas';
import { getTestAttempt, getTestOverview, getTestReview, listTestResults, startTest } from '@/api/generated/mock-tests';
import { queryClient } from '@/api/query-client';
import { CURSOR_PAGING } from '@/lib/page';
import { addLocalAttempt } from './local-attempts';
import { setServerTime } from './server-clock';

const getAttemptKey = (id: string): string[] => ['test-attempt', id];
const getReviewKey = (id: string): string[] => ['test-review', id];

export function useTestOverviewQuery(): UseQueryResult<TestOverviewDto> {
  return useQuery({ queryKey: ['test-overview'], queryFn: () => getTestOverview() });
}

export function useTestResultsQuery(track: Track): UseInfiniteQueryResult<InfiniteData<TestResultPageDto>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['test-results', track],
    queryFn: ({ pageParam }) => listTestResults({ track, cursor: pageParam }),
  });
}

export function useTestAttemptQuery(id: string): UseQueryResult<TestAttemptDto> {
  return useQuery({
    queryKey: getAttemptKey(id),
    async queryFn() {
      const attempt = await getTestAttempt(id);
      setServerTime(attempt.serverTime);
      return attempt;
    },
    // The timer needs a response from this launch.
    meta: { isMemoryOnly: true },
  });
}

export function useTestReviewQuery(id: string): UseQueryResult<TestReviewDto> {
  return useQuery({ queryKey: getReviewKey(id), queryFn: () => getTestReview(id) });
}

export function useStartTest(onStarted: (attemptId: string) => void): UseMutationResult<TestAttemptDto, Error, Track> {
  return useMutation({
    mutationFn: (track) => startTest({ track }),
    onSuccess(attempt) {
      setServerTime(attempt.serverTime);
      queryClient.setQueryData(getAttemptKey(attempt.id), attempt);
      addLocalAttempt(attempt);
      onStarted(attempt.id);
    },
  });
}

export function cacheSubmission(review: TestReviewDto): void {
  queryClient.setQueryData(getReviewKey(review.id), review);
  queryClient.setQueryData<TestAttemptDto>(
    getAttemptKey(review.id),
    (attempt) => attempt && { ...attempt, submitted: true },
  );
  void queryClient.invalidateQueries();
}
