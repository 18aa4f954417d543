import { useEffect, type ReactNode } from 'react';
import type { TestReviewDto } from '@/api/generated/api.schemas';
import { saveTestAnswers, submitTest } from '@/api/generated/mock-tests';
import { queryClient } from '@/api/query-client';
import { useBackgroundSync } from '@/api/use-background-sync';
import { isRejectedRequest } from '@/lib/errors';
import { TRACK_LABELS } from '@/lib/labels';
import { showToast } from '@/lib/toast';
import { navigationRef } from '@/navigation/navigation-ref';
import {
  getLocalAttempt,
  isAwaitingSubmission,
  markAnswersSent,
  removeLocalAttempt,
  requestSubmission,
  useLocalAttemptStore,
  type LocalAttempt,
} from './local-attempts';
import { cacheSubmission, useTestAttemptQuery } from './queries';
import { monitorSleep, setServerTime, useCountdown } from './server-clock';

function announceSubmission({ id, track, score }: TestReviewDto): void {
  // The test screen opens the review by itself.
  if (navigationRef.getCurrentRoute()?.name === 'TestAttempt') return;
  showToast(`Your ${TRACK_LABELS[track]} test was submitted. You scored ${score}.`, {
    type: 'info',
    action: { label: 'Review', onPress: () => navigationRef.navigate('TestReview', { attemptId: id }) },
  });
}

async function sendLocalAttempt(id: string): Promise<void> {
  const attempt = getLocalAttempt(id);
  if (!attempt) return;
  const { answers } = attempt;
  try {
    if (isAwaitingSubmission(attempt)) {
      const review = await submitTest(id, { answers });
      announceSubmission(review);
      cacheSubmission(review);
      removeLocalAttempt(id);
    } else {
      setServerTime((await saveTestAnswers(id, { answers })).serverTime);
      markAnswersSent(id, answers);
    }
  } catch (error) {
    if (!isRejectedRequest(error)) throw error;
    // Submitting a closed attempt records the answers as late, so that the review can name them.
    if (error.code === 'test_closed') return requestSubmission(id);
    removeLocalAttempt(id);
    void queryClient.invalidateQueries();
  }
}

function DeadlineMonitor({ id, deadline }: Pick<LocalAttempt, 'id' | 'deadline'>): null {
  // Observing the query refetches it on every return to the foreground, which corrects the clock.
  const isSubmitted = useTestAttemptQuery(id).data?.submitted;
  const { isExpired } = useCountdown(deadline);
  useEffect(() => {
    if (isExpired || isSubmitted) requestSubmission(id);
  }, [id, isExpired, isSubmitted]);
  return null;
}

function AttemptSync({ attempt }: { attempt: LocalAttempt }): ReactNode {
  const isSubmitting = isAwaitingSubmission(attempt);
  useBackgroundSync(isSubmitting || attempt.hasUnsentAnswers, () => sendLocalAttempt(attempt.id));
  return isSubmitting ? null : <DeadlineMonitor id={attempt.id} deadline={attempt.deadline} />;
}

/** Sends the answers of this device's attempts and submits them when due, whichever screen is open. */
export function TestSync(): ReactNode {
  const attempts = useLocalAttemptStore((state) => state.attempts);
  useEffect(() => monitorSleep(), []);
  return attempts.map((attempt) => <AttemptSync key={attempt.id} attempt={attempt} />);
}
