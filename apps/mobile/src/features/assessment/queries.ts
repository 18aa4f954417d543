import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { AssessmentDto, AssessmentSubmissionDto } from '@/api/generated/api.schemas';
import { getAssessment, submitAssessment } from '@/api/generated/assessment';
import { queryClient } from '@/api/query-client';
import { applyAnswers, useAnswerQueueStore, type AnswersByItemId } from './answer-queue';

const ASSESSMENT_KEY = ['assessment'];

/** Returns the assessment with the queued answers in place. */
export function useAssessmentQuery(): UseQueryResult<AssessmentDto> {
  const queuedAnswers = useAnswerQueueStore((state) => state.answers);
  return useQuery({
    queryKey: ASSESSMENT_KEY,
    queryFn: () => getAssessment(),
    select: (assessment) => applyAnswers(assessment, queuedAnswers),
  });
}

export async function cacheSavedAnswers(answers: AnswersByItemId): Promise<void> {
  if (!queryClient.getQueryData(ASSESSMENT_KEY)) return queryClient.invalidateQueries({ queryKey: ASSESSMENT_KEY });
  // A response that is still in transit may have been read before the answers were saved.
  await queryClient.cancelQueries({ queryKey: ASSESSMENT_KEY });
  queryClient.setQueryData<AssessmentDto>(
    ASSESSMENT_KEY,
    (assessment) => assessment && applyAnswers(assessment, answers),
  );
}

export function useSubmitAssessment(): UseMutationResult<AssessmentSubmissionDto, Error, void> {
  return useMutation({
    mutationFn: () => submitAssessment(),
    onSuccess: (assessment) => void queryClient.setQueryData(ASSESSMENT_KEY, assessment),
  });
}
