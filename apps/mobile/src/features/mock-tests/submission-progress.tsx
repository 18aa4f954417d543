import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { dismissConfirmation } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { formatTime } from '@/lib/format-date';
import { useIsOffline } from '@/lib/use-is-offline';
import { useTheme } from '@/theme';
import type { LocalAttempt } from './local-attempts';

export function SubmissionProgress({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  // Time can run out while the test is asking whether to submit or to leave.
  useEffect(() => dismissConfirmation(), []);

  if (!isOffline) {
    return (
      <Column flex gap="md" align="center" justify="center">
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        <Text variant="heading" aria-live="polite">
          Submitting your test…
        </Text>
        <Text color="textSecondary" align="center">
          If this takes a while, you can leave. We’ll keep trying.
        </Text>
      </Column>
    );
  }
  if (attempt.hasUnsentAnswers) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        badgeIcon="wifi"
        title={`Reconnect by ${formatTime(attempt.answersDueAt)}`}
        message="Your test has ended and your answers are saved on this phone. Answers that we haven’t received by then won’t count."
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-done-outline"
      badgeIcon="wifi"
      title="Your answers are in"
      message="Your test has ended. Reconnect to see your score."
    />
  );
}
