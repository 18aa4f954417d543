import { z } from 'zod';
import type { DevicePlatform } from '../../common/enums.js';
import { type PushFailure, PushGateway, type PushMessage } from './push-gateway.js';

const REQUEST_TIMEOUT_MS = 30_000;
const PLATFORM_NUMBERS: Record<DevicePlatform, number> = { ios: 1, android: 2 };
/** gorush relays the reason from APNs and the error text from FCM. */
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|InvalidRegistration|entity was not found|not a valid FCM registration token/i;

/** gorush fills `logs` only when its `core.sync` setting is true. */
const responseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), notif_id: z.coerce.number(), error: z.string() })),
});

/** Sends pushes through the HTTP API of gorush: https://github.com/appleboy/gorush#web-api */
export class GorushGateway extends PushGateway {
  constructor(
    private readonly baseUrl: string,
    private readonly iosBundleId: string,
  ) {
    super();
  }

  async sendMessages(messages: PushMessage[]): Promise<PushFailure[]> {
    const response = await fetch(`${this.baseUrl}/api/push`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        notifications: messages.map((message, index) => this.toGorushNotification(message, index)),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok)
      throw new Error(`POST /api/push of ${messages.length} messages returned status ${response.status}`);

    const { logs } = responseSchema.parse(await response.json());
    return logs
      .filter(({ type }) => type === 'failed-push')
      .map(({ notif_id: index, error }) => ({
        message: messages[index],
        error,
        isTokenInvalid: INVALID_TOKEN_PATTERN.test(error),
      }));
  }

  private toGorushNotification({ token, platform, title, body, data }: PushMessage, index: number): object {
    // With the notification's id as the collapse key, a retry or a grown group replaces the earlier push.
    const platformFields =
      platform === 'ios'
        ? { topic: this.iosBundleId, collapse_id: data.id, sound: 'default' }
        : { android: { notification: { tag: data.id } } };
    return {
      // gorush masks tokens in its response by default, so failures are matched by this id.
      notif_id: String(index),
      tokens: [token],
      platform: PLATFORM_NUMBERS[platform],
      title,
      message: body,
      priority: 'high',
      // expo-notifications reads a remote notification's data from the "body" key.
      data: { body: data },
      ...platformFields,
    };
  }
}
