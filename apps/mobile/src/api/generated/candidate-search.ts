import type { CandidateResultPageDto, InviteCandidateDto, QuotaDto, SearchCandidatesParams } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const searchCandidates = (
  params?: SearchCandidatesParams,
  options?: SecondParameter<typeof sendRequest<CandidateResultPageDto>>,
) => {
  return sendRequest<CandidateResultPageDto>({ url: `/candidates`, method: 'GET', params }, options);
};
export const inviteCandidate = (
  id: string,
  inviteCandidateDto: InviteCandidateDto,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/jobs/${id}/invitations`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: inviteCandidateDto,
    },
    options,
  );
};
export const getInvitationQuota = (options?: SecondParameter<typeof sendRequest<QuotaDto>>) => {
  return sendRequest<QuotaDto>({ url: `/me/invitation-quota`, method: 'GET' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type SearchCandidatesResult = NonNullable<Awaited<ReturnType<typeof searchCandidates>>>;
export type InviteCandidateResult = NonNullable<Awaited<ReturnType<typeof inviteCandidate>>>;
export type GetInvitationQuotaResult = NonNullable<Awaited<ReturnType<typeof getInvitationQuota>>>;
