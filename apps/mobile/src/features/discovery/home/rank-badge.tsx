import type { ReactElement } from 'react';
import { Skeleton } from '@/components/skeleton';
import { PointsBadge } from '@/components/tag';
import { useRankSummaryQuery } from '@/features/leaderboard/queries';
import { formatNumber } from '@/lib/format-number';
import { openTab } from '@/navigation/navigation-ref';

export function RankBadge(): ReactElement | null {
  const { data, isLoading } = useRankSummaryQuery();
  if (!data) return isLoading ? <Skeleton width={108} height={36} /> : null;
  if (!data.standing)
    return <PointsBadge quiet size="large" icon="trophy" label="Get ranked" onPress={() => openTab('Learn')} />;
  return (
    <PointsBadge
      size="large"
      icon="trophy"
      label={`Rank #${formatNumber(data.standing.rank)}`}
      onPress={() => openTab('Rank')}
    />
  );
}
