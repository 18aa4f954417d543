import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LeaderboardDto, RankSummaryDto, RankTrack } from '@/api/generated/api.schemas';
import { getLeaderboard, getRankSummary } from '@/api/generated/rankings';

export function useRankSummaryQuery(track: RankTrack = 'overall'): UseQueryResult<RankSummaryDto> {
  return useQuery({ queryKey: ['rank-summary', track], queryFn: () => getRankSummary({ track }) });
}

export function useLeaderboardQuery(track: RankTrack): UseQueryResult<LeaderboardDto> {
  return useQuery({ queryKey: ['leaderboard', track], queryFn: () => getLeaderboard({ track }) });
}
