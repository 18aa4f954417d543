import { Module } from '@nestjs/common';
import { PlansModule } from '../plans/plans.module.js';
import { UsersModule } from '../users/users.module.js';
import { CompanyReindexService } from './company-reindex.service.js';
import { JobWriterService } from './job-writer.service.js';
import { JobsController } from './jobs.controller.js';
import { JobsService } from './jobs.service.js';
import { OwnJobsService } from './own-jobs.service.js';

@Module({
  imports: [PlansModule, UsersModule],
  controllers: [JobsController],
  providers: [CompanyReindexService, JobsService, JobWriterService, OwnJobsService],
  exports: [JobWriterService],
})
export class JobsModule {}
