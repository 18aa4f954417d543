import { Module } from '@nestjs/common';
import { PlansModule } from '../plans/plans.module.js';
import { RankingsModule } from '../rankings/rankings.module.js';
import { ReferralsModule } from '../referrals/referrals.module.js';
import { UsersModule } from '../users/users.module.js';
import { MockTestsController } from './mock-tests.controller.js';
import { QuestionBankService } from './question-bank/question-bank.service.js';
import { TestAttemptsService } from './test-attempts.service.js';
import { TestOverviewService } from './test-overview.service.js';
import { TestSubmissionsService } from './test-submissions.service.js';

@Module({
  imports: [PlansModule, RankingsModule, ReferralsModule, UsersModule],
  controllers: [MockTestsController],
  providers: [QuestionBankService, TestAttemptsService, TestOverviewService, TestSubmissionsService],
  exports: [QuestionBankService],
})
export class MockTestsModule {}
