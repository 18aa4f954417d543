import * as Notifications from 'expo-notifications';
import { devicePush } from './device-push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function setLaunchData(data) {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
}

it('returns no token in a build without push credentials', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await devicePush.getToken()).toBeNull();
});

it.each([
  [true, true, 'granted'],
  [false, true, 'requestable'],
  [false, false, 'blocked'],
])('maps granted %s and canAskAgain %s to "%s"', async (granted, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });

  expect(await devicePush.getPermission()).toBe(expected);
});

it('reports the tap that launched the app, and clears it', () => {
  const data = { id: 'notification-1', type: 'invitation', applicationId: null, jobId: 'job-1' };
  setLaunchData(data);
  const listener = jest.fn();

  devicePush.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('ignores a push with unknown data', () => {
  setLaunchData({ campaign: 'sale' });
  const listener = jest.fn();

  devicePush.onOpen(listener);

  expect(listener).not.toHaveBeenCalled();
});
