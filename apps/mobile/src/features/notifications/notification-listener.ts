import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import type { PushMessage } from '@/adapters/push';
import { registerDevice } from '@/api/generated/notifications';
import { queryClient } from '@/api/query-client';
import { usePollingInterval, useSocketEvent } from '@/api/socket';
import { showToast } from '@/lib/toast';
import { useIsOffline } from '@/lib/use-is-offline';
import { usePushPermission } from './push-permission';
import { refreshNotifications, UNREAD_COUNT_QUERY } from './queries';
import { useOpenNotification } from './use-open-notification';

const REGISTRATION_RETRY_COUNT = 3;

function useLiveUnreadCount(): void {
  useQuery({ ...UNREAD_COUNT_QUERY, refetchInterval: usePollingInterval() });
  useSocketEvent('notification:created', ({ type }) => {
    // No other event reports a reward, which changes the points on several screens.
    if (type === 'referral_qualified') void queryClient.invalidateQueries();
    void refreshNotifications();
  });
}

/** Registers at every launch, because the platform can replace a token at any time. */
function useDeviceRegistration(): void {
  const { push } = useAdapters();
  const isGranted = usePushPermission() === 'granted';
  const isOffline = useIsOffline();
  const { mutate: registerToken } = useMutation({
    async mutationFn() {
      const token = await push.getToken();
      if (token) await registerDevice({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
    },
    retry: REGISTRATION_RETRY_COUNT,
    meta: { isSilent: true, skipsInvalidation: true },
  });

  useEffect(() => {
    if (isGranted && !isOffline) registerToken();
  }, [isGranted, isOffline, registerToken]);
}

function usePushEvents(): void {
  const { push } = useAdapters();
  const openNotification = useOpenNotification();
  const handleOpen = useEffectEvent(openNotification);
  const handleMessage = useEffectEvent(({ title, body, data }: PushMessage) =>
    showToast(title, { type: 'info', detail: body, action: { label: 'View', onPress: () => openNotification(data) } }),
  );

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
  useEffect(() => push.onOpen((data) => handleOpen(data)), [push]);
}

/** Mounted for the whole session. */
export function NotificationListener(): null {
  useLiveUnreadCount();
  useDeviceRegistration();
  usePushEvents();
  return null;
}
