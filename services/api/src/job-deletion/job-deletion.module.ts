import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { JobDeletionController } from './job-deletion.controller.js';
import { JobDeletionService } from './job-deletion.service.js';

@Module({
  imports: [ApplicationsModule, JobsModule],
  controllers: [JobDeletionController],
  providers: [JobDeletionService],
  exports: [JobDeletionService],
})
export class JobDeletionModule {}
