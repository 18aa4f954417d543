import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { RankSummaryDto, RankTrack } from '@/api/generated/api.schemas';
import { Chip, ChipRow } from '@/components/chip';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonPage } from '@/components/skeleton';
import { TRACK_LABELS } from '@/lib/labels';
import { radii, spacing } from '@/theme';
import { LeaderList } from './leader-list';
import { OwnRankCard, UnrankedCard } from './own-rank-card';
import { PointsCard } from './points-card';
import { useLeaderboardQuery, useRankSummaryQuery } from './queries';

const BOARD_LABELS: Record<RankTrack, string> = { overall: 'Overall', ...TRACK_LABELS };
const SUMMARY_HEIGHT = 176;
const BOARDS = Object.keys(BOARD_LABELS) as RankTrack[];

function RankSummary({ summary, track }: { summary: RankSummaryDto; track: RankTrack }): ReactElement {
  if (!summary.standing) return <UnrankedCard track={track} />;
  return (
    <>
      <OwnRankCard standing={summary.standing} history={summary.history} />
      <PointsCard breakdown={summary.breakdown} nextStep={summary.nextStep} />
    </>
  );
}

export function LeaderboardScreen(): ReactElement {
  const [track, setTrack] = useState<RankTrack>('overall');
  const leaderboardQuery = useLeaderboardQuery(track);
  const summaryQuery = useRankSummaryQuery(track);
  const { refetch: refetchLeaderboard } = leaderboardQuery;
  const { refetch: refetchSummary } = summaryQuery;
  const refetchRanks = useCallback(
    () => Promise.all([refetchLeaderboard({ cancelRefetch: false }), refetchSummary({ cancelRefetch: false })]),
    [refetchLeaderboard, refetchSummary],
  );
  const entries = getVisibleData(leaderboardQuery)?.items;
  // The tab stays mounted, and other candidates' results move the ranks without any event.
  useFocusEffect(useCallback(() => void refetchRanks(), [refetchRanks]));

  return (
    <Screen
      title="Leaderboard"
      leading="none"
      query={leaderboardQuery}
      scroll={false}
      toolbar={
        <ChipRow>
          {BOARDS.map((board) => (
            <Chip key={board} label={BOARD_LABELS[board]} selected={board === track} onPress={() => setTrack(board)} />
          ))}
        </ChipRow>
      }
    >
      {entries ? (
        <LeaderList
          key={track}
          entries={entries}
          onRefresh={refetchRanks}
          header={
            <QueryView query={summaryQuery} compact skeleton={<Skeleton height={SUMMARY_HEIGHT} radius={radii.card} />}>
              {(summary) => <RankSummary summary={summary} track={track} />}
            </QueryView>
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <QueryView query={leaderboardQuery} skeleton={<SkeletonPage cardHeight={SUMMARY_HEIGHT} rowCount={6} />} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
