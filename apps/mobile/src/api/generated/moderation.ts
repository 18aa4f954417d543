import type { HiddenCompanyPageDto, ListHiddenCompaniesParams, ReportJobDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const reportJob = (
  id: string,
  reportJobDto: ReportJobDto,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/jobs/${id}/reports`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: reportJobDto },
    options,
  );
};
export const listHiddenCompanies = (
  params?: ListHiddenCompaniesParams,
  options?: SecondParameter<typeof sendRequest<HiddenCompanyPageDto>>,
) => {
  return sendRequest<HiddenCompanyPageDto>({ url: `/me/hidden-companies`, method: 'GET', params }, options);
};
export const hideCompany = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/me/hidden-companies/${id}`, method: 'PUT' }, options);
};
export const unhideCompany = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/me/hidden-companies/${id}`, method: 'DELETE' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ReportJobResult = NonNullable<Awaited<ReturnType<typeof reportJob>>>;
export type ListHiddenCompaniesResult = NonNullable<Awaited<ReturnType<typeof listHiddenCompanies>>>;
export type HideCompanyResult = NonNullable<Awaited<ReturnType<typeof hideCompany>>>;
export type UnhideCompanyResult = NonNullable<Awaited<ReturnType<typeof unhideCompany>>>;
