import * as Notifications from 'expo-notifications';
import { PUSH_DATA_SCHEMA, type Push, type PushPermission } from './push';

/** The `defaultChannel` of the expo-notifications plugin in app.json. */
const ANDROID_CHANNEL_ID = 'updates';

function toPushPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** Android 13 needs a channel before it shows the permission prompt or issues a token. It does nothing on iOS. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Importing this module throws in Expo Go on Android, so only the release entry point does. */
export const devicePush: Push = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createAndroidChannel();
    return Notifications.getDevicePushTokenAsync().then(
      ({ data }) => data,
      () => null,
    );
  },

  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request: { content } }) => {
      const { data } = PUSH_DATA_SCHEMA.safeParse(content.data);
      if (data) listener({ title: content.title ?? '', body: content.body ?? '', data });
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const { data } = PUSH_DATA_SCHEMA.safeParse(notification.request.content.data);
      if (data) listener(data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async clear() {
    // Unregistering rejects in a build without push credentials.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};
