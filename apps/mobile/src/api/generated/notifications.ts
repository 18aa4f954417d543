import type {
  ListNotificationsParams,
  MarkAllNotificationsReadParams,
  NotificationPageDto,
  PushSettingDto,
  PushSettingsDto,
  RegisterDeviceDto,
  UnreadCountDto,
} from './api.schemas';

import { sendRequest } from '../http-client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listNotifications = (
  params?: ListNotificationsParams,
  options?: SecondParameter<typeof sendRequest<NotificationPageDto>>,
) => {
  return sendRequest<NotificationPageDto>({ url: `/notifications`, method: 'GET', params }, options);
};
export const getUnreadNotificationCount = (options?: SecondParameter<typeof sendRequest<UnreadCountDto>>) => {
  return sendRequest<UnreadCountDto>({ url: `/notifications/unread-count`, method: 'GET' }, options);
};
export const markAllNotificationsRead = (
  params?: MarkAllNotificationsReadParams,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/notifications/read`, method: 'POST', params }, options);
};
export const markNotificationRead = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/notifications/${id}/read`, method: 'POST' }, options);
};
export const registerDevice = (
  registerDeviceDto: RegisterDeviceDto,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/devices`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: registerDeviceDto },
    options,
  );
};
export const getPushSettings = (options?: SecondParameter<typeof sendRequest<PushSettingsDto>>) => {
  return sendRequest<PushSettingsDto>({ url: `/me/push-settings`, method: 'GET' }, options);
};
export const updatePushSetting = (
  pushSettingDto: PushSettingDto,
  options?: SecondParameter<typeof sendRequest<PushSettingsDto>>,
) => {
  return sendRequest<PushSettingsDto>(
    {
      url: `/me/push-settings`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: pushSettingDto,
    },
    options,
  );
};

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>;
export type GetUnreadNotificationCountResult = NonNullable<Awaited<ReturnType<typeof getUnreadNotificationCount>>>;
export type MarkAllNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markAllNotificationsRead>>>;
export type MarkNotificationReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationRead>>>;
export type RegisterDeviceResult = NonNullable<Awaited<ReturnType<typeof registerDevice>>>;
export type GetPushSettingsResult = NonNullable<Awaited<ReturnType<typeof getPushSettings>>>;
export type UpdatePushSettingResult = NonNullable<Awaited<ReturnType<typeof updatePushSetting>>>;
