import type { GetLeaderboardParams, GetRankSummaryParams, LeaderboardDto, RankSummaryDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getLeaderboard = (
  params?: GetLeaderboardParams,
  options?: SecondParameter<typeof sendRequest<LeaderboardDto>>,
) => {
  return sendRequest<LeaderboardDto>({ url: `/leaderboard`, method: 'GET', params }, options);
};
export const getRankSummary = (
  params?: GetRankSummaryParams,
  options?: SecondParameter<typeof sendRequest<RankSummaryDto>>,
) => {
  return sendRequest<RankSummaryDto>({ url: `/me/rank`, method: 'GET', params }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetLeaderboardResult = NonNullable<Awaited<ReturnType<typeof getLeaderboard>>>;
export type GetRankSummaryResult = NonNullable<Awaited<ReturnType<typeof getRankSummary>>>;
