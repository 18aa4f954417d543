import type { SupportContactDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getSupportContact = (options?: SecondParameter<typeof sendRequest<SupportContactDto>>) => {
  return sendRequest<SupportContactDto>({ url: `/support`, method: 'GET' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetSupportContactResult = NonNullable<Awaited<ReturnType<typeof getSupportContact>>>;
