import { type DynamicModule, Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { ApplicationsModule } from './applications/applications.module.js';
import { AssessmentsModule } from './assessments/assessments.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CandidateSearchModule } from './candidate-search/candidate-search.module.js';
import { CompaniesModule } from './companies/companies.module.js';
import { ContentModule } from './content/content.module.js';
import { DatabaseModule } from './database/database.module.js';
import { type Dependencies, DependenciesModule } from './dependencies.js';
import { HealthController } from './health/health.controller.js';
import { JobDeletionModule } from './job-deletion/job-deletion.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { LegalModule } from './legal/legal.module.js';
import { MatchingModule } from './matching/matching.module.js';
import { MockTestsModule } from './mock-tests/mock-tests.module.js';
import { ModerationModule } from './moderation/moderation.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PlansModule } from './plans/plans.module.js';
import { ProfilesModule } from './profiles/profiles.module.js';
import { RankingsModule } from './rankings/rankings.module.js';
import { RateLimitsModule } from './rate-limits/rate-limits.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { ReferralsModule } from './referrals/referrals.module.js';
import { SkillsModule } from './skills/skills.module.js';
import { StorageModule } from './storage/storage.module.js';
import { TasksModule } from './tasks/tasks.module.js';
import { TrainingModule } from './training/training.module.js';

@Module({
  imports: [
    // Infrastructure, available to every module.
    ContentModule,
    DatabaseModule,
    RateLimitsModule,
    RealtimeModule,
    StorageModule,
    TasksModule,
    // Features, in alphabetical order.
    AccountDeletionModule,
    ApplicationsModule,
    AssessmentsModule,
    AuthModule,
    CandidateSearchModule,
    CompaniesModule,
    JobDeletionModule,
    JobsModule,
    LegalModule,
    MatchingModule,
    MockTestsModule,
    ModerationModule,
    NotificationsModule,
    PlansModule,
    ProfilesModule,
    RankingsModule,
    ReferralsModule,
    SkillsModule,
    TrainingModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static register(dependencies: Dependencies): DynamicModule {
    return { module: AppModule, imports: [DependenciesModule.register(dependencies)] };
  }
}
