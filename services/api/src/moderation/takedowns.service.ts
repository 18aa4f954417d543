import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { StatusChangesService } from '../applications/status-changes.service.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import { Company, Job } from '../database/entities/index.js';
import { JobWriterService } from '../jobs/job-writer.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ReportsService } from './reports.service.js';

@Injectable()
export class TakedownsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobWriter: JobWriterService,
    private readonly notificationsService: NotificationsService,
    private readonly reportsService: ReportsService,
    private readonly statusChangesService: StatusChangesService,
  ) {}

  /** Closes the job for good and tells its recruiter and applicants. Returns the number of rejected applications. */
  async takeDownJob(jobId: string, reason: string): Promise<number> {
    const changes = await this.dataSource.transaction(async (manager) => {
      const job = await manager.findOne(Job, { where: { id: jobId }, lock: { mode: 'for_no_key_update' } });
      if (!job || job.deletedAt) throw new NotFoundError('Job', jobId);
      if (job.takedownReason !== null) throw new ApiError('job_taken_down', `Job "${jobId}" is already taken down`);

      const rejections = await this.statusChangesService.rejectJobApplications(manager, [jobId], {
        cause: 'job-taken-down',
      });
      const { ownerId } = await manager.findOneByOrFail(Company, { id: job.companyId });
      if (ownerId)
        await this.notificationsService.createNotifications(manager, [
          { userId: ownerId, type: 'job_taken_down', jobId },
        ]);
      await this.reportsService.resolveReports(jobId, manager);
      await this.jobWriter.updateJobs(manager, [jobId], { state: 'closed', takedownReason: reason });
      return rejections;
    });
    this.statusChangesService.emitStatusChanges(changes);
    return changes.length;
  }
}
