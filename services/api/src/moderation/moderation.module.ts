import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { RankingsModule } from '../rankings/rankings.module.js';
import { UsersModule } from '../users/users.module.js';
import { DailyCountsService } from './daily-counts.service.js';
import { HiddenCompaniesService } from './hidden-companies.service.js';
import { ModerationController } from './moderation.controller.js';
import { ReportsService } from './reports.service.js';
import { SuspensionsService } from './suspensions.service.js';
import { TakedownsService } from './takedowns.service.js';

@Module({
  imports: [ApplicationsModule, AuthModule, JobsModule, NotificationsModule, RankingsModule, UsersModule],
  controllers: [ModerationController],
  providers: [DailyCountsService, HiddenCompaniesService, ReportsService, SuspensionsService, TakedownsService],
  exports: [DailyCountsService, ReportsService, SuspensionsService, TakedownsService],
})
export class ModerationModule {}
