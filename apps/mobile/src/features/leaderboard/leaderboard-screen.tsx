import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RankSummaryDto, RankTrack } from '@/api/generated/api.schemas';
import { Chip, ChipRow } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonPage } from '@/components/skeleton';
import { useRefreshControl } from '@/components/use-refresh-control';
import { TRACK_LABELS } from '@/lib/labels';
import { radii, spacing, useIsTextLarge } from '@/theme';
import { LeaderCardEnd, LeaderCardStart, LeaderRow } from './leader-row';
import { OwnRankCard, UnrankedCard } from './own-rank-card';
import { Podium, PODIUM_SIZE } from './podium';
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
  const refreshControl = useRefreshControl(refetchRanks);
  const entries = getVisibleData(leaderboardQuery)?.items ?? [];
  const podiumSize = useIsTextLarge() ? 0 : PODIUM_SIZE;
  // The tab stays mounted, and other candidates' results move the ranks without any event.
  useFocusEffect(useCallback(() => void refetchRanks(), [refetchRanks]));

  const cardTop = podiumSize > 0 ? <Podium entries={entries.slice(0, podiumSize)} /> : <LeaderCardStart />;
  const header = (
    <QueryView query={leaderboardQuery} skeleton={<SkeletonPage cardHeight={SUMMARY_HEIGHT} rowCount={6} />}>
      {() => (
        <Column gap="md">
          <QueryView query={summaryQuery} compact skeleton={<Skeleton height={SUMMARY_HEIGHT} radius={radii.card} />}>
            {(summary) => <RankSummary summary={summary} track={track} />}
          </QueryView>
          {entries.length > 0 ? (
            cardTop
          ) : (
            <EmptyState
              icon="podium-outline"
              badgeIcon="trophy"
              title="First place is open"
              message="Nobody has points here yet."
            />
          )}
        </Column>
      )}
    </QueryView>
  );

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
      <FlashList
        key={track}
        data={entries.slice(podiumSize)}
        keyExtractor={({ rank }) => String(rank)}
        renderItem={({ item, index }) => <LeaderRow entry={item} hasDivider={index > 0} />}
        ListHeaderComponent={header}
        ListFooterComponent={entries.length > 0 ? <LeaderCardEnd /> : null}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
