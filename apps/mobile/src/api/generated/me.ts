import type { ChooseRoleDto, UserDto } from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const deleteAccount = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/me`, method: 'DELETE' }, options);
};
export const getMe = (options?: SecondParameter<typeof sendRequest<UserDto>>) => {
  return sendRequest<UserDto>({ url: `/me`, method: 'GET' }, options);
};
export const chooseRole = (chooseRoleDto: ChooseRoleDto, options?: SecondParameter<typeof sendRequest<UserDto>>) => {
  return sendRequest<UserDto>(
    { url: `/me/role`, method: 'PUT', headers: { 'Content-Type': 'application/json' }, data: chooseRoleDto },
    options,
  );
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type DeleteAccountResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>;
export type GetMeResult = NonNullable<Awaited<ReturnType<typeof getMe>>>;
export type ChooseRoleResult = NonNullable<Awaited<ReturnType<typeof chooseRole>>>;
