import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { DataSource, In } from 'typeorm';
import { Clock } from '../../common/clock.js';
import type { DevicePlatform, PushCategory } from '../../common/enums.js';
import { Device, Notification } from '../../database/entities/index.js';
import { queryPrepared } from '../../database/query-prepared.js';
import { NOTIFICATION_ROWS_SQL, type NotificationRow } from '../notification-rows.js';
import { getNotificationText } from '../notification-text.js';
import { type PushFailure, PushGateway, type PushMessage } from './push-gateway.js';
import { PUSH_CATEGORY_BY_TYPE, PUSH_LIFETIME_HOURS } from './push-rules.js';

/** The default of gorush's `core.max_notification`. */
const MAX_MESSAGES_PER_REQUEST = 100;

interface RecipientRow extends NotificationRow {
  token: string;
  platform: DevicePlatform;
  mutedCategories: PushCategory[];
}

function toPushMessage(row: RecipientRow): PushMessage {
  const { token, platform, id, type, applicationId, jobId } = row;
  return { token, platform, ...getNotificationText(row), data: { id, type, applicationId, jobId } };
}

@Injectable()
export class PushDeliveryService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly pushGateway: PushGateway,
  ) {}

  /** Throws if a push should be retried. The next run skips the notifications that were already pushed. */
  async pushNotifications(notificationIds: string[]): Promise<void> {
    const messages = await this.findPendingMessages(notificationIds);
    const retryableFailures: PushFailure[] = [];
    for (let start = 0; start < messages.length; start += MAX_MESSAGES_PER_REQUEST) {
      retryableFailures.push(...(await this.sendBatch(messages.slice(start, start + MAX_MESSAGES_PER_REQUEST))));
    }
    if (retryableFailures.length > 0) {
      throw new Error(
        `${retryableFailures.length} of ${messages.length} pushes failed, the first with "${retryableFailures[0].error}"`,
      );
    }
  }

  private async findPendingMessages(notificationIds: string[]): Promise<PushMessage[]> {
    const rows = await queryPrepared<RecipientRow>(
      this.dataSource.manager,
      `SELECT pending.*, devices.token, devices.platform,
         ARRAY(SELECT category FROM muted_push_categories WHERE user_id = pending."userId") AS "mutedCategories"
       FROM (
         ${NOTIFICATION_ROWS_SQL}
         WHERE notifications.id = ANY($1) AND notifications.created_at > $2
           AND notifications.pushed_at IS NULL AND notifications.read_at IS NULL
           AND notifications.status IS DISTINCT FROM 'viewed'
       ) AS pending
       JOIN sessions ON sessions.user_id = pending."userId"
       JOIN devices ON devices.session_id = sessions.id`,
      [notificationIds, subHours(this.clock.now(), PUSH_LIFETIME_HOURS)],
    );
    return rows
      .filter((row) => row.mutedCategories.every((category) => category !== PUSH_CATEGORY_BY_TYPE[row.type]))
      .map(toPushMessage);
  }

  /** Returns the failures to retry. */
  private async sendBatch(messages: PushMessage[]): Promise<PushFailure[]> {
    const { manager } = this.dataSource;
    const failures = await this.pushGateway.sendMessages(messages);

    const invalidTokens = failures.filter(({ isTokenInvalid }) => isTokenInvalid).map(({ message }) => message.token);
    await manager.delete(Device, { token: In(invalidTokens) });

    const retryableFailures = failures.filter(({ isTokenInvalid }) => !isTokenInvalid);
    const failedIds = new Set(retryableFailures.map(({ message }) => message.data.id));
    const pushedIds = messages.map(({ data }) => data.id).filter((id) => !failedIds.has(id));
    await manager.update(Notification, { id: In(pushedIds) }, { pushedAt: this.clock.now() });
    return retryableFailures;
  }
}
