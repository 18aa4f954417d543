import type { HealthDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getHealth = (options?: SecondParameter<typeof sendRequest<HealthDto>>) => {
  return sendRequest<HealthDto>({ url: `/health`, method: 'GET' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetHealthResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>;
