import type {
  ApplicantDetailDto,
  ApplicantNoteDto,
  ApplicantPageDto,
  BulkStatusChangeDto,
  BulkStatusResultDto,
  ExportApplicantsParams,
  ListApplicantsParams,
} from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listApplicants = (
  id: string,
  params?: ListApplicantsParams,
  options?: SecondParameter<typeof sendRequest<ApplicantPageDto>>,
) => {
  return sendRequest<ApplicantPageDto>({ url: `/jobs/${id}/applications`, method: 'GET', params }, options);
};
export const exportApplicants = (
  id: string,
  params?: ExportApplicantsParams,
  options?: SecondParameter<typeof sendRequest<Blob>>,
) => {
  return sendRequest<Blob>(
    { url: `/jobs/${id}/applications/export`, method: 'GET', params, responseType: 'blob' },
    options,
  );
};
export const changeApplicantStatuses = (
  id: string,
  bulkStatusChangeDto: BulkStatusChangeDto,
  options?: SecondParameter<typeof sendRequest<BulkStatusResultDto>>,
) => {
  return sendRequest<BulkStatusResultDto>(
    {
      url: `/jobs/${id}/applications/status`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: bulkStatusChangeDto,
    },
    options,
  );
};
export const openApplicant = (id: string, options?: SecondParameter<typeof sendRequest<ApplicantDetailDto>>) => {
  return sendRequest<ApplicantDetailDto>({ url: `/applications/${id}/applicant`, method: 'GET' }, options);
};
export const saveApplicantNote = (
  id: string,
  applicantNoteDto: ApplicantNoteDto,
  options?: SecondParameter<typeof sendRequest<ApplicantNoteDto>>,
) => {
  return sendRequest<ApplicantNoteDto>(
    {
      url: `/applications/${id}/note`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: applicantNoteDto,
    },
    options,
  );
};
export const downloadApplicantResume = (id: string, options?: SecondParameter<typeof sendRequest<Blob>>) => {
  return sendRequest<Blob>({ url: `/applications/${id}/resume`, method: 'GET', responseType: 'blob' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListApplicantsResult = NonNullable<Awaited<ReturnType<typeof listApplicants>>>;
export type ExportApplicantsResult = NonNullable<Awaited<ReturnType<typeof exportApplicants>>>;
export type ChangeApplicantStatusesResult = NonNullable<Awaited<ReturnType<typeof changeApplicantStatuses>>>;
export type OpenApplicantResult = NonNullable<Awaited<ReturnType<typeof openApplicant>>>;
export type SaveApplicantNoteResult = NonNullable<Awaited<ReturnType<typeof saveApplicantNote>>>;
export type DownloadApplicantResumeResult = NonNullable<Awaited<ReturnType<typeof downloadApplicantResume>>>;
