import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { PlansModule } from '../plans/plans.module.js';
import { SkillsModule } from '../skills/skills.module.js';
import { CompanyReindexService } from './feed/company-reindex.service.js';
import { FeedService } from './feed/feed.service.js';
import { OpenJobsService } from './feed/open-jobs.service.js';
import { JobDetailService } from './job-detail.service.js';
import { MatchRecomputationService } from './match-recomputation.service.js';
import { MatchingController } from './matching.controller.js';
import { MatchingService } from './matching.service.js';
import { SavedJobsController } from './saved-jobs.controller.js';
import { SavedJobsService } from './saved-jobs.service.js';

@Module({
  imports: [JobsModule, PlansModule, SkillsModule],
  controllers: [MatchingController, SavedJobsController],
  providers: [
    CompanyReindexService,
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
