import { saveAssessmentAnswers } from '@/api/generated/assessment';
import { queryClient } from '@/api/query-client';
import { useBackgroundSync } from '@/api/use-background-sync';
import { isRejectedRequest } from '@/lib/errors';
import { dequeueAnswers, useAnswerQueueStore, useHasQueuedAnswers } from './answer-queue';
import { cacheSavedAnswers } from './queries';

async function sendQueuedAnswers(): Promise<void> {
  const { answers } = useAnswerQueueStore.getState();
  const entries = Object.entries(answers).map(([itemId, value]) => ({ itemId, value }));
  if (entries.length === 0) return;
  try {
    await saveAssessmentAnswers({ answers: entries });
    await cacheSavedAnswers(answers);
  } catch (error) {
    if (!isRejectedRequest(error)) throw error;
    // The assessment was finished on another device, so these answers can never be saved.
    void queryClient.invalidateQueries();
  }
  dequeueAnswers(answers);
}

/** Sends queued assessment answers, whichever screen is open. */
export function AssessmentSync(): null {
  useBackgroundSync(useHasQueuedAnswers(), sendQueuedAnswers);
  return null;
}
