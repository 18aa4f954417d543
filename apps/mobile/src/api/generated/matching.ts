import type {
  JobDetailDto,
  ListCompanyJobsParams,
  ListMatchesParams,
  MatchPageDto,
  SkillGapListDto,
} from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listMatches = (
  params?: ListMatchesParams,
  options?: SecondParameter<typeof sendRequest<MatchPageDto>>,
) => {
  return sendRequest<MatchPageDto>({ url: `/matches`, method: 'GET', params }, options);
};
export const getJob = (id: string, options?: SecondParameter<typeof sendRequest<JobDetailDto>>) => {
  return sendRequest<JobDetailDto>({ url: `/jobs/${id}`, method: 'GET' }, options);
};
export const listCompanyJobs = (
  id: string,
  params?: ListCompanyJobsParams,
  options?: SecondParameter<typeof sendRequest<MatchPageDto>>,
) => {
  return sendRequest<MatchPageDto>({ url: `/companies/${id}/jobs`, method: 'GET', params }, options);
};
export const listSkillGaps = (options?: SecondParameter<typeof sendRequest<SkillGapListDto>>) => {
  return sendRequest<SkillGapListDto>({ url: `/me/skill-gaps`, method: 'GET' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListMatchesResult = NonNullable<Awaited<ReturnType<typeof listMatches>>>;
export type GetJobResult = NonNullable<Awaited<ReturnType<typeof getJob>>>;
export type ListCompanyJobsResult = NonNullable<Awaited<ReturnType<typeof listCompanyJobs>>>;
export type ListSkillGapsResult = NonNullable<Awaited<ReturnType<typeof listSkillGaps>>>;
