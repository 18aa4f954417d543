import type { DevicePlatform, NotificationType } from '../../common/enums.js';

/** What the app needs to open the notification's screen. */
export interface PushData {
  id: string;
  type: NotificationType;
  applicationId: string | null;
  jobId: string | null;
}

export interface PushMessage {
  token: string;
  platform: DevicePlatform;
  title: string;
  body: string;
  data: PushData;
}

export interface PushFailure {
  message: PushMessage;
  error: string;
  /** The token will never work again. Other failures are retried. */
  isTokenInvalid: boolean;
}

export abstract class PushGateway {
  /** Returns the messages that were not delivered. Rejects if the gateway is unreachable. */
  abstract sendMessages(messages: PushMessage[]): Promise<PushFailure[]>;
}

/** For a deployment without `PUSH_GATEWAY_URL`. The inbox and the socket work without push. */
export class DisabledPushGateway extends PushGateway {
  async sendMessages(): Promise<PushFailure[]> {
    return [];
  }
}
