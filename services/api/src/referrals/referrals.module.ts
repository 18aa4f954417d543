import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { ReferralListService } from './referral-list.service.js';
import { ReferralsController } from './referrals.controller.js';
import { ReferralsService } from './referrals.service.js';
import { RewardSettingsService } from './reward-settings.service.js';

@Module({
  imports: [NotificationsModule, UsersModule],
  controllers: [ReferralsController],
  providers: [ReferralListService, ReferralsService, RewardSettingsService],
  exports: [ReferralsService, RewardSettingsService],
})
export class ReferralsModule {}
