import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Callout } from '@/components/callout';
import { usePushPermission, useRequestPushPermission } from './push-permission';

/** Offers to turn pushes on while the phone does not allow them. */
export function PushPermissionCallout(): ReactElement | null {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const isBlocked = permission === 'blocked';
  return (
    <Callout
      icon="notifications-off-outline"
      title="Turn on notifications"
      message={isBlocked ? 'Allow them in your phone’s settings.' : 'Get updates even when the app is closed.'}
      onPress={() => (isBlocked ? void openSettings() : requestPermission.mutate())}
    />
  );
}
