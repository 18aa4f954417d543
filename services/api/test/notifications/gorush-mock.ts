import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeAll, beforeEach } from 'vitest';

const MAX_NOTIFICATION_COUNT = 100;

/** Answers POST /api/push as gorush does with `core.sync: true` and otherwise default settings. */
export function useGorushMock() {
  const mock = { url: '', status: 200, errorsByToken: {}, deliveries: [] };
  const app = express().post('/api/push', express.json(), ({ body: { notifications } }, response) => {
    if (mock.status !== 200) return response.sendStatus(mock.status);
    if (notifications.length === 0 || notifications.length > MAX_NOTIFICATION_COUNT) return response.sendStatus(400);
    const logs = [];
    for (const notification of notifications) {
      const error = mock.errorsByToken[notification.tokens[0]];
      if (error) logs.push({ notif_id: notification.notif_id, type: 'failed-push', token: '**********', error });
      else mock.deliveries.push(notification);
    }
    return response.json({ success: 'ok', counts: notifications.length, logs });
  });

  let httpServer;
  beforeAll(async () => {
    httpServer = app.listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    mock.url = `http://127.0.0.1:${httpServer.address().port}`;
  });
  beforeEach(() => void Object.assign(mock, { status: 200, errorsByToken: {}, deliveries: [] }));
  afterAll(() => void httpServer.close());
  return mock;
}
