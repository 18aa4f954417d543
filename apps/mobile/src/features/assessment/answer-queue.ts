import type { AssessmentDto } from '@/api/generated/api.schemas';
import { createUserStore } from '@/api/user-storage';

export type AnswersByItemId = Record<string, number>;

/** The answers that the server has not acknowledged yet. */
export const useAnswerQueueStore = createUserStore<{ answers: AnswersByItemId }>('assessment-answers', { answers: {} });

export function queueAnswer(itemId: string, value: number): void {
  useAnswerQueueStore.setState(({ answers }) => ({ answers: { ...answers, [itemId]: value } }));
}

/** An answer that changed while `sentAnswers` were in transit stays queued. */
export function dequeueAnswers(sentAnswers: AnswersByItemId): void {
  useAnswerQueueStore.setState(({ answers }) => ({
    answers: Object.fromEntries(Object.entries(answers).filter(([itemId, value]) => sentAnswers[itemId] !== value)),
  }));
}

export function useHasQueuedAnswers(): boolean {
  return useAnswerQueueStore(({ answers }) => Object.keys(answers).length > 0);
}

export function applyAnswers(assessment: AssessmentDto, answers: AnswersByItemId): AssessmentDto {
  return {
    ...assessment,
    items: assessment.items.map((item) => ({ ...item, answer: answers[item.id] ?? item.answer })),
  };
}

export function countAnswers({ items }: AssessmentDto): number {
  return items.filter(({ answer }) => answer !== null).length;
}
