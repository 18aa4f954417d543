import { useEffect, type ReactElement } from 'react';
import { Column } from '@/components/layout';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { TRACK_LABELS } from '@/lib/labels';
import type { ScreenProps } from '@/navigation/route-params';
import { radii } from '@/theme';
import { addLocalAttempt, isAwaitingSubmission, useLocalAttempt } from './local-attempts';
import { useTestAttemptQuery } from './queries';
import { SubmissionProgress } from './submission-progress';
import { TestRunner } from './test-runner';

function QuestionSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <Skeleton width="80%" height={24} />
      {[140, 64, 64, 64, 64].map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </Column>
  );
}

export function TestAttemptScreen({ route, navigation }: ScreenProps<'TestAttempt'>): ReactElement {
  const { attemptId } = route.params;
  const query = useTestAttemptQuery(attemptId);
  const attempt = getVisibleData(query);
  const localAttempt = useLocalAttempt(attemptId);
  const isFinished = attempt?.submitted === true && !localAttempt;

  useEffect(() => {
    if (attempt && !attempt.submitted) addLocalAttempt(attempt);
  }, [attempt]);

  useEffect(() => {
    if (isFinished) navigation.replace('TestReview', { attemptId });
  }, [isFinished, navigation, attemptId]);

  const isSubmitting = localAttempt && isAwaitingSubmission(localAttempt);
  if (attempt && localAttempt && !isSubmitting) return <TestRunner attempt={attempt} answers={localAttempt.answers} />;
  return (
    <Screen title={attempt ? `${TRACK_LABELS[attempt.track]} test` : 'Mock test'} leading="close" hidesBell>
      {isSubmitting ? (
        <SubmissionProgress attempt={localAttempt} />
      ) : (
        <QueryView query={query} skeleton={<QuestionSkeleton />}>
          {() => <QuestionSkeleton />}
        </QueryView>
      )}
    </Screen>
  );
}
