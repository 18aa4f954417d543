import type { CompanyDto, SaveCompanyDto, UploadLogoBody } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getCompany = (id: string, options?: SecondParameter<typeof sendRequest<CompanyDto>>) => {
  return sendRequest<CompanyDto>({ url: `/companies/${id}`, method: 'GET' }, options);
};
export const getOwnCompany = (options?: SecondParameter<typeof sendRequest<CompanyDto>>) => {
  return sendRequest<CompanyDto>({ url: `/me/company`, method: 'GET' }, options);
};
export const saveCompany = (
  saveCompanyDto: SaveCompanyDto,
  options?: SecondParameter<typeof sendRequest<CompanyDto>>,
) => {
  return sendRequest<CompanyDto>(
    { url: `/me/company`, method: 'PUT', headers: { 'Content-Type': 'application/json' }, data: saveCompanyDto },
    options,
  );
};
export const uploadLogo = (
  uploadLogoBody: UploadLogoBody,
  options?: SecondParameter<typeof sendRequest<CompanyDto>>,
) => {
  const formData = new FormData();
  formData.append(`file`, uploadLogoBody.file);

  return sendRequest<CompanyDto>(
    { url: `/me/company/logo`, method: 'PUT', headers: { 'Content-Type': 'multipart/form-data' }, data: formData },
    options,
  );
};
export const deleteLogo = (options?: SecondParameter<typeof sendRequest<CompanyDto>>) => {
  return sendRequest<CompanyDto>({ url: `/me/company/logo`, method: 'DELETE' }, options);
};
export const getLogo = (id: string, options?: SecondParameter<typeof sendRequest<Blob>>) => {
  return sendRequest<Blob>({ url: `/logos/${id}.webp`, method: 'GET', responseType: 'blob' }, options);
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetCompanyResult = NonNullable<Awaited<ReturnType<typeof getCompany>>>;
export type GetOwnCompanyResult = NonNullable<Awaited<ReturnType<typeof getOwnCompany>>>;
export type SaveCompanyResult = NonNullable<Awaited<ReturnType<typeof saveCompany>>>;
export type UploadLogoResult = NonNullable<Awaited<ReturnType<typeof uploadLogo>>>;
export type DeleteLogoResult = NonNullable<Awaited<ReturnType<typeof deleteLogo>>>;
export type GetLogoResult = NonNullable<Awaited<ReturnType<typeof getLogo>>>;
