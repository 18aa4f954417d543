import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { TestOverviewDto, TrackTestDto } from '@/api/generated/api.schemas';
import { refetchActiveQueries } from '@/api/query-client';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconText } from '@/components/icon-text';
import { Row } from '@/components/layout';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { PointsBadge } from '@/components/tag';
import { Text } from '@/components/text';
import { formatResetTime } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';
import { TRACK_LABELS } from '@/lib/labels';
import { openPlans } from '@/navigation/navigation-ref';
import type { ScreenProps } from '@/navigation/route-params';
import { PastAttempts } from './past-attempts';
import { useStartTest, useTestOverviewQuery } from './queries';
import { ScoreCard, ScoreCardSkeleton } from './score-card';

interface TestProps {
  test: TrackTestDto;
  overview: TestOverviewDto;
}

function isLimitReached({ quota, openAttemptId }: TrackTestDto): boolean {
  return quota.remaining === 0 && !openAttemptId;
}

function getFooterNote({ quota: { remaining, resetsAt }, openAttemptId }: TrackTestDto): string {
  if (openAttemptId) return 'Your test has started and the timer is running';
  if (remaining === null) return 'Unlimited attempts';
  const reset = resetsAt ? ` · Resets ${formatResetTime(resetsAt)}` : '';
  return `${remaining > 0 ? formatCount(remaining, 'attempt') : 'No attempts'} left today${reset}`;
}

function TestRules({ overview }: { overview: TestOverviewDto }): ReactElement {
  const rowProps = { variant: 'body', color: 'text', iconColor: 'primary' } as const;
  return (
    <Card>
      <Text variant="subheading" role="heading">
        How it works
      </Text>
      <IconText icon="list-outline" {...rowProps}>
        {overview.questionCount} questions, {overview.pointsPerQuestion} points each. Wrong answers cost nothing.
      </IconText>
      <IconText icon="time-outline" {...rowProps}>
        {overview.durationMinutes} minutes. The timer keeps running if you lock your phone or switch apps.
      </IconText>
      <IconText icon="power-outline" {...rowProps}>
        If you close the app, your saved answers are submitted when you next open it.
      </IconText>
      <IconText icon="eye-outline" {...rowProps}>
        Recruiters see your first score, your best score and your number of attempts.
      </IconText>
    </Card>
  );
}

function TestSummary({ test, overview }: TestProps): ReactElement {
  const { track, bestScore, attemptCount } = test;
  const availablePoints = overview.questionCount * overview.pointsPerQuestion - (bestScore ?? 0);
  return (
    <>
      <ScoreCard
        score={bestScore}
        title={bestScore === null ? 'Prove your skill' : 'Your best'}
        message={bestScore === null ? 'Your best score counts toward your rank.' : 'It counts toward your rank.'}
      >
        {availablePoints > 0 && (
          <Row>
            <PointsBadge label={`Up to +${availablePoints} points`} />
          </Row>
        )}
      </ScoreCard>
      {isLimitReached(test) && (
        <Callout
          icon="lock-closed-outline"
          title={`No more ${TRACK_LABELS[track]} attempts today`}
          message={
            overview.upgradeLimit
              ? `Upgrade to Premium for ${overview.upgradeLimit} attempts a day.`
              : 'Review your mistakes, or try another test.'
          }
        />
      )}
      <TestRules overview={overview} />
      {attemptCount > 0 && <PastAttempts track={track} attemptCount={attemptCount} />}
    </>
  );
}

function StartButton({ test, overview }: TestProps): ReactElement {
  const navigation = useNavigation();
  const openAttempt = (attemptId: string): void => navigation.navigate('TestAttempt', { attemptId });
  const startMutation = useStartTest(openAttempt);
  const { track, openAttemptId } = test;

  if (openAttemptId) return <Button label="Continue test" onPress={() => openAttempt(openAttemptId)} />;
  if (isLimitReached(test) && overview.upgradeLimit)
    return <Button label="Upgrade for more attempts" onPress={() => openPlans('testAttempts')} />;
  return (
    <Button
      label="Start test"
      requiresNetwork
      disabled={isLimitReached(test)}
      loading={startMutation.isPending}
      onPress={() => startMutation.mutate(track)}
    />
  );
}

export function TestIntroScreen({ route }: ScreenProps<'TestIntro'>): ReactElement {
  const query = useTestOverviewQuery();
  const overview = getVisibleData(query);
  const test = overview?.items.find(({ track }) => track === route.params.track);
  return (
    <Screen
      title={`${TRACK_LABELS[route.params.track] ?? 'Mock'} test`}
      query={query}
      onRefresh={refetchActiveQueries}
      footerNote={test && getFooterNote(test)}
      footer={overview && test && <StartButton test={test} overview={overview} />}
    >
      <QueryView query={query} skeleton={<ScoreCardSkeleton />}>
        {(data) =>
          test ? (
            <TestSummary test={test} overview={data} />
          ) : (
            <EmptyState
              muted
              icon="help-outline"
              title="No such test"
              message="Go back and choose a test from Learn."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
