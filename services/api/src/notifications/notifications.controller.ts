import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, type SessionUser } from '../common/access.js';
import { PageQueryDto } from '../common/pagination.js';
import { UuidParam } from '../common/validation/params.js';
import { MarkReadQueryDto, NotificationPageDto, UnreadCountDto } from './dto/notification.dto.js';
import { InboxService } from './inbox.service.js';

@ApiTags('notifications')
@Controller('notifications')
export class NotificationsController {
  constructor(private readonly inboxService: InboxService) {}

  @Get()
  @ApiOkResponse({ type: NotificationPageDto })
  listNotifications(@CurrentUser() user: SessionUser, @Query() query: PageQueryDto): Promise<NotificationPageDto> {
    return this.inboxService.listNotifications(user.id, query);
  }

  @Get('unread-count')
  @ApiOkResponse({ type: UnreadCountDto })
  getUnreadNotificationCount(@CurrentUser() user: SessionUser): Promise<UnreadCountDto> {
    return this.inboxService.getUnreadCount(user.id);
  }

  @Post('read')
  @HttpCode(204)
  @ApiNoContentResponse()
  markAllNotificationsRead(@CurrentUser() user: SessionUser, @Query() { jobId }: MarkReadQueryDto): Promise<void> {
    return this.inboxService.markAllRead(user.id, jobId);
  }

  @Post(':id/read')
  @HttpCode(204)
  @ApiNoContentResponse()
  markNotificationRead(@CurrentUser() user: SessionUser, @UuidParam('id') id: string): Promise<void> {
    return this.inboxService.markRead(user.id, id);
  }
}
