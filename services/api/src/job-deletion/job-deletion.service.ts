import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ApplicationErasureService } from '../applications/application-erasure.service.js';
import { type StatusChange, StatusChangesService } from '../applications/status-changes.service.js';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { Job, Notification } from '../database/entities/index.js';
import { lockOwnJob, lockOwnJobs } from '../jobs/own-job-queries.js';
import { JobWriterService } from '../jobs/job-writer.service.js';
import type { JobClosureDto } from './dto/job-closure.dto.js';

/** Ends a job together with its applications, in one transaction. */
@Injectable()
export class JobDeletionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly applicationErasureService: ApplicationErasureService,
    private readonly jobWriter: JobWriterService,
    private readonly statusChangesService: StatusChangesService,
  ) {}

  async deleteJob(recruiterId: string, jobId: string): Promise<void> {
    const changes = await this.dataSource.transaction(async (manager) => {
      const job = await lockOwnJob(manager, recruiterId, jobId);
      // These would open an applicant list that no longer exists.
      await manager.delete(Notification, { userId: recruiterId, jobId });
      return this.deleteLockedJobs(manager, [job]);
    });
    this.statusChangesService.emitStatusChanges(changes);
  }

  /** The caller holds the user's row lock, and emits the returned changes after the commit. */
  async deleteRecruiterJobs(manager: EntityManager, recruiterId: string): Promise<StatusChange[]> {
    return this.deleteLockedJobs(manager, await lockOwnJobs(manager, recruiterId));
  }

  /** Erases the free text of a deleted recruiter, which can hold names and contact details. */
  async eraseCompanyText(manager: EntityManager, companyId: string): Promise<void> {
    const jobs = await manager.find(Job, { select: { id: true }, where: { companyId } });
    const jobIds = jobs.map((job) => job.id);
    await this.applicationErasureService.eraseRecruiterText(manager, jobIds);
    await this.jobWriter.updateJobs(manager, jobIds, { description: '' });
  }

  async closeAndReject(recruiterId: string, jobId: string, message?: string): Promise<JobClosureDto> {
    const changes = await this.dataSource.transaction(async (manager) => {
      const job = await lockOwnJob(manager, recruiterId, jobId);
      if (job.state === 'draft') throw new ApiError('invalid_job_state', `Cannot close job "${jobId}": it is a draft`);
      const rejections = await this.statusChangesService.rejectJobApplications(manager, [jobId], {
        cause: 'job-closed',
        message,
      });
      await this.jobWriter.updateJobs(manager, [jobId], { state: 'closed' });
      return rejections;
    });
    this.statusChangesService.emitStatusChanges(changes);
    return { rejectedCount: changes.length };
  }

  private async deleteLockedJobs(manager: EntityManager, jobs: Job[]): Promise<StatusChange[]> {
    // The applicants of a job that was taken down have been rejected and notified already.
    const jobIdsToReject = jobs.filter((job) => job.takedownReason === null).map((job) => job.id);
    const changes = await this.statusChangesService.rejectJobApplications(manager, jobIdsToReject, {
      cause: 'job-deleted',
    });
    const jobIds = jobs.map((job) => job.id);
    await this.jobWriter.updateJobs(manager, jobIds, { state: 'closed', deletedAt: this.clock.now() });
    return changes;
  }
}
