import type {
  ChangeJobStateDto,
  CloseAndRejectDto,
  CreateJobDto,
  JobClosureDto,
  ListOwnJobsParams,
  OwnJobDto,
  OwnJobPageDto,
  PreviewSalaryParams,
  SalaryRangeDto,
  UpdateJobDto,
} from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const deleteJob = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/jobs/${id}`, method: 'DELETE' }, options);
};
export const updateJob = (
  id: string,
  updateJobDto: UpdateJobDto,
  options?: SecondParameter<typeof sendRequest<OwnJobDto>>,
) => {
  return sendRequest<OwnJobDto>(
    { url: `/jobs/${id}`, method: 'PATCH', headers: { 'Content-Type': 'application/json' }, data: updateJobDto },
    options,
  );
};
export const closeJobAndRejectApplicants = (
  id: string,
  closeAndRejectDto: CloseAndRejectDto,
  options?: SecondParameter<typeof sendRequest<JobClosureDto>>,
) => {
  return sendRequest<JobClosureDto>(
    {
      url: `/jobs/${id}/close-and-reject`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: closeAndRejectDto,
    },
    options,
  );
};
export const createJob = (createJobDto: CreateJobDto, options?: SecondParameter<typeof sendRequest<OwnJobDto>>) => {
  return sendRequest<OwnJobDto>(
    { url: `/jobs`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: createJobDto },
    options,
  );
};
export const changeJobState = (
  id: string,
  changeJobStateDto: ChangeJobStateDto,
  options?: SecondParameter<typeof sendRequest<OwnJobDto>>,
) => {
  return sendRequest<OwnJobDto>(
    {
      url: `/jobs/${id}/state`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: changeJobStateDto,
    },
    options,
  );
};
export const listOwnJobs = (
  params?: ListOwnJobsParams,
  options?: SecondParameter<typeof sendRequest<OwnJobPageDto>>,
) => {
  return sendRequest<OwnJobPageDto>({ url: `/me/jobs`, method: 'GET', params }, options);
};
export const getOwnJob = (id: string, options?: SecondParameter<typeof sendRequest<OwnJobDto>>) => {
  return sendRequest<OwnJobDto>({ url: `/me/jobs/${id}`, method: 'GET' }, options);
};
export const previewSalary = (
  params: PreviewSalaryParams,
  options?: SecondParameter<typeof sendRequest<SalaryRangeDto>>,
) => {
  return sendRequest<SalaryRangeDto>({ url: `/salary-preview`, method: 'GET', params }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type DeleteJobResult = NonNullable<Awaited<ReturnType<typeof deleteJob>>>;
export type UpdateJobResult = NonNullable<Awaited<ReturnType<typeof updateJob>>>;
export type CloseJobAndRejectApplicantsResult = NonNullable<Awaited<ReturnType<typeof closeJobAndRejectApplicants>>>;
export type CreateJobResult = NonNullable<Awaited<ReturnType<typeof createJob>>>;
export type ChangeJobStateResult = NonNullable<Awaited<ReturnType<typeof changeJobState>>>;
export type ListOwnJobsResult = NonNullable<Awaited<ReturnType<typeof listOwnJobs>>>;
export type GetOwnJobResult = NonNullable<Awaited<ReturnType<typeof getOwnJob>>>;
export type PreviewSalaryResult = NonNullable<Awaited<ReturnType<typeof previewSalary>>>;
