import { Module, type OnModuleInit } from '@nestjs/common';
import { TaskWorker } from '../tasks/task-worker.js';
import { UsersModule } from '../users/users.module.js';
import { InboxService } from './inbox.service.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsService } from './notifications.service.js';
import { PushDeliveryService } from './push/push-delivery.service.js';
import { PushSettingsService } from './push/push-settings.service.js';
import { PushController } from './push/push.controller.js';

@Module({
  imports: [UsersModule],
  controllers: [NotificationsController, PushController],
  providers: [InboxService, NotificationsService, PushDeliveryService, PushSettingsService],
  exports: [NotificationsService],
})
export class NotificationsModule implements OnModuleInit {
  constructor(
    private readonly inboxService: InboxService,
    private readonly pushDeliveryService: PushDeliveryService,
    private readonly taskWorker: TaskWorker,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerHandler('deliver-notifications', async ({ notificationIds }) => {
      await this.inboxService.emitCreatedEvents(notificationIds);
      await this.pushDeliveryService.pushNotifications(notificationIds);
    });
  }
}
