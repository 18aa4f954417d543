import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TestOverviewDto, TrackTestDto } from '@/api/generated/api.schemas';
import { Icon } from '@/components/icon';
import { TrackTile } from '@/components/icon-tile';
import { ListCard, ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress';
import { SectionHeader } from '@/components/section-header';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { joinDetails, TRACK_LABELS } from '@/lib/labels';
import { spacing } from '@/theme';

const TRACK_ORDER = Object.keys(TRACK_LABELS);

function TestRow({ test, overview }: { test: TrackTestDto; overview: TestOverviewDto }): ReactElement {
  const navigation = useNavigation();
  const { track, bestScore, openAttemptId } = test;
  const title = TRACK_LABELS[track];
  const rowProps = {
    title,
    leading: <TrackTile track={track} />,
    onPress: () => navigation.navigate('TestIntro', { track }),
  };

  if (openAttemptId) {
    return (
      <ListRow
        {...rowProps}
        aria-label={`${title} test, in progress`}
        subtitle="In progress"
        action={<Tag size="large" tone="solidPrimary" label="Continue" />}
        onPress={() => navigation.navigate('TestAttempt', { attemptId: openAttemptId })}
      />
    );
  }
  if (bestScore === null) {
    return (
      <ListRow
        {...rowProps}
        aria-label={`${title} test, not taken yet`}
        subtitle={joinDetails(`${overview.questionCount} questions`, `${overview.durationMinutes} min`)}
        action={<Tag size="large" label="Start" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      aria-label={`${title} test, best score ${bestScore}`}
      subtitle={
        <View aria-hidden style={styles.bar}>
          <ProgressBar value={bestScore} label="Best score" />
        </View>
      }
      trailing={
        <>
          <Text variant="heading" align="right" style={styles.score}>
            {bestScore}
          </Text>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </>
      }
    />
  );
}

export function TestsSection({ overview }: { overview: TestOverviewDto }): ReactElement {
  const tests = [...overview.items].sort(
    (left, right) => TRACK_ORDER.indexOf(left.track) - TRACK_ORDER.indexOf(right.track),
  );
  const hasScores = tests.some(({ bestScore }) => bestScore !== null);
  return (
    <>
      <SectionHeader title="Mock tests" trailing={hasScores && 'Best score out of 100'} />
      <ListCard>
        {tests.map((test) => (
          <TestRow key={test.track} test={test} overview={overview} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs }, score: { minWidth: 34, flexShrink: 0 } });
