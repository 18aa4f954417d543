import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { TestAttemptDto } from '@/api/generated/api.schemas';
import { dismissConfirmation } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { formatTime } from '@/lib/format-date';
import { TRACK_LABELS } from '@/lib/labels';
import { useIsOffline } from '@/lib/use-is-offline';
import type { ScreenProps } from '@/navigation/route-params';
import { radii, useTheme } from '@/theme';
import { addLocalAttempt, isAwaitingSubmission, useLocalAttempt } from './local-attempts';
import { useTestAttempt } from './queries';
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

function SubmissionProgress({ answersDueAt }: Pick<TestAttemptDto, 'answersDueAt'>): ReactElement {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  // Time can run out while the test is asking whether to submit or to leave.
  useEffect(() => dismissConfirmation(), []);

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        badgeIcon="wifi"
        title={`Reconnect by ${formatTime(answersDueAt)}`}
        message="Your test has ended and your answers are saved on this phone. Answers that we haven’t received by then won’t count."
      />
    );
  }
  return (
    <Column flex gap="lg" align="center" justify="center">
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text variant="heading" aria-live="polite">
        Submitting your test…
      </Text>
    </Column>
  );
}

export function TestAttemptScreen({ route, navigation }: ScreenProps<'TestAttempt'>): ReactElement {
  const { attemptId } = route.params;
  const query = useTestAttempt(attemptId);
  const attempt = getVisibleData(query);
  const localAttempt = useLocalAttempt(attemptId);
  const isFinished = attempt?.submitted === true && !localAttempt;
  const isSubmitting = isAwaitingSubmission(localAttempt);

  useEffect(() => {
    if (attempt && !attempt.submitted) addLocalAttempt(attempt);
  }, [attempt]);

  useEffect(() => {
    if (isFinished) navigation.replace('TestReview', { attemptId });
  }, [isFinished, navigation, attemptId]);

  if (attempt && localAttempt && !isSubmitting) return <TestRunner attempt={attempt} answers={localAttempt.answers} />;
  return (
    <Screen title={attempt ? `${TRACK_LABELS[attempt.track]} test` : 'Mock test'} leading="close" hidesBell>
      <QueryView query={query} skeleton={<QuestionSkeleton />}>
        {({ answersDueAt }) =>
          isSubmitting ? <SubmissionProgress answersDueAt={answersDueAt} /> : <QuestionSkeleton />
        }
      </QueryView>
    </Screen>
  );
}
