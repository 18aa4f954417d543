import { Injectable } from '@nestjs/common';
import { DataSource, IsNull } from 'typeorm';
import { Clock } from '../common/clock.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { createPage, decodeCursor, type PageQueryDto, timeAndIdCursorSchema } from '../common/pagination.js';
import { Notification } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import type { NotificationDto, NotificationPageDto, UnreadCountDto } from './dto/notification.dto.js';
import { NOTIFICATION_ROWS_SQL, type NotificationRow } from './notification-rows.js';
import { getNotificationText } from './notification-text.js';

function toNotificationDto(row: NotificationRow): NotificationDto {
  const { id, type, applicationId, jobId, status, read, createdAt } = row;
  return { id, type, ...getNotificationText(row), applicationId, jobId, status, read, createdAt };
}

@Injectable()
export class InboxService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly realtimeService: RealtimeService,
  ) {}

  async listNotifications(userId: string, { cursor, limit }: PageQueryDto): Promise<NotificationPageDto> {
    const [lastCreatedAt, lastId] = decodeCursor(cursor, timeAndIdCursorSchema) ?? [];
    const rows = await queryPrepared<NotificationRow>(
      this.dataSource.manager,
      `${NOTIFICATION_ROWS_SQL}
       WHERE notifications.user_id = $1
         AND ($2::timestamptz IS NULL OR (notifications.created_at, notifications.id) < ($2, $3::uuid))
       ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT $4`,
      [userId, lastCreatedAt, lastId, limit + 1],
    );
    return createPage(rows.map(toNotificationDto), limit, ({ createdAt, id }) => [createdAt, id]);
  }

  async getUnreadCount(userId: string): Promise<UnreadCountDto> {
    return { unreadCount: await this.dataSource.manager.countBy(Notification, { userId, readAt: IsNull() }) };
  }

  async emitCreatedEvents(notificationIds: string[]): Promise<void> {
    const notifications = await queryPrepared<Pick<Notification, 'id' | 'userId' | 'type'>>(
      this.dataSource.manager,
      'SELECT id, user_id AS "userId", type FROM notifications WHERE id = ANY($1)',
      [notificationIds],
    );
    for (const { id, userId, type } of notifications)
      this.realtimeService.emitToUser(userId, 'notification:created', { id, type });
  }

  async markRead(userId: string, id: string): Promise<void> {
    const { affected } = await this.dataSource.manager.update(
      Notification,
      { id, userId },
      { readAt: this.clock.now() },
    );
    if (affected === 0) throw new NotFoundError('Notification', id);
  }

  async markAllRead(userId: string, jobId?: string): Promise<void> {
    await this.dataSource.manager.update(
      Notification,
      { userId, readAt: IsNull(), ...(jobId && { jobId }) },
      { readAt: this.clock.now() },
    );
  }
}
