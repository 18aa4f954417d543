import type { ListReferralsParams, ReferralPageDto, ReferralSummaryDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listReferrals = (
  params?: ListReferralsParams,
  options?: SecondParameter<typeof sendRequest<ReferralPageDto>>,
) => {
  return sendRequest<ReferralPageDto>({ url: `/referrals`, method: 'GET', params }, options);
};
export const getReferralSummary = (options?: SecondParameter<typeof sendRequest<ReferralSummaryDto>>) => {
  return sendRequest<ReferralSummaryDto>({ url: `/referrals/summary`, method: 'GET' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListReferralsResult = NonNullable<Awaited<ReturnType<typeof listReferrals>>>;
export type GetReferralSummaryResult = NonNullable<Awaited<ReturnType<typeof getReferralSummary>>>;
