import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { StatusChangesService } from './status-changes.service.js';

@Module({ imports: [NotificationsModule], providers: [StatusChangesService], exports: [StatusChangesService] })
export class ApplicationsModule {}
