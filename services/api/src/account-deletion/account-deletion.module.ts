import { Module, type OnModuleInit } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { CompaniesModule } from '../companies/companies.module.js';
import { JobDeletionModule } from '../job-deletion/job-deletion.module.js';
import { RankingsModule } from '../rankings/rankings.module.js';
import { TaskWorker } from '../tasks/task-worker.js';
import { UsersModule } from '../users/users.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { DeletionPagesController } from './deletion-pages.controller.js';
import { DeletionRequestsService } from './deletion-requests.service.js';

@Module({
  imports: [ApplicationsModule, AuthModule, CompaniesModule, JobDeletionModule, RankingsModule, UsersModule],
  controllers: [AccountDeletionController, DeletionPagesController],
  providers: [AccountDeletionService, DeletionRequestsService],
})
export class AccountDeletionModule implements OnModuleInit {
  constructor(
    private readonly accountDeletionService: AccountDeletionService,
    private readonly deletionRequestsService: DeletionRequestsService,
    private readonly taskWorker: TaskWorker,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerHandler('purge-account', ({ userId }) => this.accountDeletionService.purgeAccount(userId));
    this.taskWorker.registerHandler('send-deletion-email', ({ userId }) =>
      this.deletionRequestsService.sendConfirmationEmail(userId),
    );
  }
}
