import { Module } from '@nestjs/common';
import { MatchingModule } from '../matching/matching.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PlansModule } from '../plans/plans.module.js';
import { ProfilesModule } from '../profiles/profiles.module.js';
import { UsersModule } from '../users/users.module.js';
import { ApplicantDetailService } from './applicant-detail.service.js';
import { ApplicantListService } from './applicant-list.service.js';
import { ApplicantsController } from './applicants.controller.js';
import { ApplicationErasureService } from './application-erasure.service.js';
import { ApplicationsController } from './applications.controller.js';
import { ApplicationsService } from './applications.service.js';
import { StatusChangesService } from './status-changes.service.js';

@Module({
  imports: [MatchingModule, NotificationsModule, PlansModule, ProfilesModule, UsersModule],
  controllers: [ApplicantsController, ApplicationsController],
  providers: [
    ApplicantDetailService,
    ApplicantListService,
    ApplicationErasureService,
    ApplicationsService,
    StatusChangesService,
  ],
  exports: [ApplicationErasureService, StatusChangesService],
})
export class ApplicationsModule {}
