import type { ProfileDto, SaveProfileDto, UploadResumeBody, UploadedResumeDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getProfile = (options?: SecondParameter<typeof sendRequest<ProfileDto>>) => {
  return sendRequest<ProfileDto>({ url: `/me/profile`, method: 'GET' }, options);
};
export const saveProfile = (
  saveProfileDto: SaveProfileDto,
  options?: SecondParameter<typeof sendRequest<ProfileDto>>,
) => {
  return sendRequest<ProfileDto>(
    { url: `/me/profile`, method: 'PUT', headers: { 'Content-Type': 'application/json' }, data: saveProfileDto },
    options,
  );
};
export const uploadResume = (
  uploadResumeBody: UploadResumeBody,
  options?: SecondParameter<typeof sendRequest<UploadedResumeDto>>,
) => {
  const formData = new FormData();
  formData.append(`file`, uploadResumeBody.file);

  return sendRequest<UploadedResumeDto>(
    { url: `/me/resume`, method: 'PUT', headers: { 'Content-Type': 'multipart/form-data' }, data: formData },
    options,
  );
};
export const downloadOwnResume = (options?: SecondParameter<typeof sendRequest<Blob>>) => {
  return sendRequest<Blob>({ url: `/me/resume`, method: 'GET', responseType: 'blob' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetProfileResult = NonNullable<Awaited<ReturnType<typeof getProfile>>>;
export type SaveProfileResult = NonNullable<Awaited<ReturnType<typeof saveProfile>>>;
export type UploadResumeResult = NonNullable<Awaited<ReturnType<typeof uploadResume>>>;
export type DownloadOwnResumeResult = NonNullable<Awaited<ReturnType<typeof downloadOwnResume>>>;
