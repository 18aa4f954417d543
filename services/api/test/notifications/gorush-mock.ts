import { fastify } from 'fastify';
import { afterAll, beforeAll, beforeEach } from 'vitest';

const MAX_NOTIFICATION_COUNT = 100;

/** Answers POST /api/push as gorush does with `core.sync: true` and otherwise default settings. */
export function useGorushMock() {
  const mock = { url: '', status: 200, errorsByToken: {}, deliveries: [] };
  const app = fastify().post('/api/push', ({ body: { notifications } }, reply) => {
    if (mock.status !== 200) return reply.status(mock.status).send();
    if (notifications.length === 0 || notifications.length > MAX_NOTIFICATION_COUNT) return reply.status(400).send();
    const logs = [];
    for (const notification of notifications) {
      const error = mock.errorsByToken[notification.tokens[0]];
      if (error) logs.push({ notif_id: notification.notif_id, type: 'failed-push', token: '**********', error });
      else mock.deliveries.push(notification);
    }
    return reply.send({ success: 'ok', counts: notifications.length, logs });
  });

  beforeAll(async () => {
    mock.url = await app.listen({ port: 0, host: '127.0.0.1' });
  });
  beforeEach(() => void Object.assign(mock, { status: 200, errorsByToken: {}, deliveries: [] }));
  afterAll(() => app.close());
  return mock;
}
