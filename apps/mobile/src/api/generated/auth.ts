import type { RequestLoginLinkDto, SessionDto, VerifyLoginDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const requestLoginLink = (
  requestLoginLinkDto: RequestLoginLinkDto,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/auth/link`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: requestLoginLinkDto },
    options,
  );
};
export const verifyLogin = (
  verifyLoginDto: VerifyLoginDto,
  options?: SecondParameter<typeof sendRequest<SessionDto>>,
) => {
  return sendRequest<SessionDto>(
    { url: `/auth/verify`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: verifyLoginDto },
    options,
  );
};
export const revokeSession = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/auth/session`, method: 'DELETE' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type RequestLoginLinkResult = NonNullable<Awaited<ReturnType<typeof requestLoginLink>>>;
export type VerifyLoginResult = NonNullable<Awaited<ReturnType<typeof verifyLogin>>>;
export type RevokeSessionResult = NonNullable<Awaited<ReturnType<typeof revokeSession>>>;
