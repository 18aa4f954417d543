import { randomUUID } from 'node:crypto';
import { type NewNotification, NotificationsService } from '../../src/notifications/notifications.service.js';
import type { TestServer } from '../support/test-server.js';

export function createNotifications(server: TestServer, ...notifications: NewNotification[]) {
  return server.app.get(NotificationsService).createNotifications(server.manager, notifications);
}

/** Registers a push token for the user's session and returns it. */
export async function registerDevice(user, { token = randomUUID(), platform = 'android' } = {}) {
  await user.client.post('/devices').send({ token, platform }).expect(204);
  return token;
}
