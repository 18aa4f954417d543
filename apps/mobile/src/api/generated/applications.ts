import type {
  ApplicationDto,
  ApplicationPageDto,
  ApplicationStatusDto,
  ApplyDto,
  ChangeStatusDto,
  ListApplicationsParams,
} from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const applyToJob = (
  id: string,
  applyDto: ApplyDto,
  options?: SecondParameter<typeof sendRequest<ApplicationDto>>,
) => {
  return sendRequest<ApplicationDto>(
    {
      url: `/jobs/${id}/applications`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: applyDto,
    },
    options,
  );
};
export const listApplications = (
  params?: ListApplicationsParams,
  options?: SecondParameter<typeof sendRequest<ApplicationPageDto>>,
) => {
  return sendRequest<ApplicationPageDto>({ url: `/applications`, method: 'GET', params }, options);
};
export const getApplication = (id: string, options?: SecondParameter<typeof sendRequest<ApplicationDto>>) => {
  return sendRequest<ApplicationDto>({ url: `/applications/${id}`, method: 'GET' }, options);
};
export const changeApplicationStatus = (
  id: string,
  changeStatusDto: ChangeStatusDto,
  options?: SecondParameter<typeof sendRequest<ApplicationStatusDto>>,
) => {
  return sendRequest<ApplicationStatusDto>(
    {
      url: `/applications/${id}/status`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: changeStatusDto,
    },
    options,
  );
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ApplyToJobResult = NonNullable<Awaited<ReturnType<typeof applyToJob>>>;
export type ListApplicationsResult = NonNullable<Awaited<ReturnType<typeof listApplications>>>;
export type GetApplicationResult = NonNullable<Awaited<ReturnType<typeof getApplication>>>;
export type ChangeApplicationStatusResult = NonNullable<Awaited<ReturnType<typeof changeApplicationStatus>>>;
