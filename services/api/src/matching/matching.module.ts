import { Module } from '@nestjs/common';
import { PlansModule } from '../plans/plans.module.js';
import { SkillsModule } from '../skills/skills.module.js';
import { FeedService } from './feed/feed.service.js';
import { OpenJobsService } from './feed/open-jobs.service.js';
import { JobDetailService } from './job-detail.service.js';
import { MatchRecomputationService } from './match-recomputation.service.js';
import { MatchingController } from './matching.controller.js';
import { MatchingService } from './matching.service.js';
import { SavedJobsController } from './saved-jobs.controller.js';
import { SavedJobsService } from './saved-jobs.service.js';

@Module({
  imports: [PlansModule, SkillsModule],
  controllers: [MatchingController, SavedJobsController],
  providers: [
    FeedService,
    JobDetailService,
    MatchingService,
    MatchRecomputationService,
    OpenJobsService,
    SavedJobsService,
  ],
  exports: [MatchingService],
})
export class MatchingModule {}
