import type { ListSavedJobsParams, SavedJobPageDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listSavedJobs = (
  params?: ListSavedJobsParams,
  options?: SecondParameter<typeof sendRequest<SavedJobPageDto>>,
) => {
  return sendRequest<SavedJobPageDto>({ url: `/me/saved-jobs`, method: 'GET', params }, options);
};
export const saveJob = (jobId: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/me/saved-jobs/${jobId}`, method: 'PUT' }, options);
};
export const unsaveJob = (jobId: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/me/saved-jobs/${jobId}`, method: 'DELETE' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListSavedJobsResult = NonNullable<Awaited<ReturnType<typeof listSavedJobs>>>;
export type SaveJobResult = NonNullable<Awaited<ReturnType<typeof saveJob>>>;
export type UnsaveJobResult = NonNullable<Awaited<ReturnType<typeof unsaveJob>>>;
