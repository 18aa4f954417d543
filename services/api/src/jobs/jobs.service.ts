import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import type { JobState } from '../common/enums.js';
import { ApiError } from '../common/errors/api-error.js';
import { Company, type Job } from '../database/entities/index.js';
import { assertWithinPlanLimit } from '../plans/plan-limits.js';
import { QuotasService } from '../plans/quotas.service.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { TaskQueue } from '../tasks/task-queue.js';
import { UsersService } from '../users/users.service.js';
import type { CreateJobDto, UpdateJobDto } from './dto/job-input.dto.js';
import type { OwnJobDto } from './dto/own-job.dto.js';
import { mergeJobFields, normalizeJobFields } from './job-fields.js';
import { lockOwnJob } from './own-job-queries.js';
import { getNextStates } from './job-states.js';
import { JobWriterService } from './job-writer.service.js';
import { OwnJobsService } from './own-jobs.service.js';

function assertNotTakenDown(job: Job): void {
  if (job.takedownReason !== null) throw new ApiError('job_taken_down', `Job "${job.id}" was taken down`);
}

@Injectable()
export class JobsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobWriter: JobWriterService,
    private readonly ownJobsService: OwnJobsService,
    private readonly quotasService: QuotasService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly taskQueue: TaskQueue,
    private readonly usersService: UsersService,
  ) {}

  async createJob(recruiterId: string, input: CreateJobDto): Promise<OwnJobDto> {
    const fields = normalizeJobFields(input);
    await this.rateLimitsService.countRequest('jobsPerRecruiter', recruiterId);
    const jobId = await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockUser(manager, recruiterId);
      const company = await manager.findOneBy(Company, { ownerId: recruiterId });
      if (!company) throw new ApiError('company_required', `Recruiter "${recruiterId}" has no company`);
      return this.jobWriter.insertJob(manager, {
        ...fields,
        companyId: company.id,
        state: 'draft',
        createdAt: this.clock.now(),
      });
    });
    return this.ownJobsService.getJob(recruiterId, jobId);
  }

  async updateJob(recruiterId: string, jobId: string, changes: UpdateJobDto): Promise<OwnJobDto> {
    await this.dataSource.transaction(async (manager) => {
      const job = await lockOwnJob(manager, recruiterId, jobId);
      assertNotTakenDown(job);
      const fields = mergeJobFields(job, changes);
      await this.taskQueue.enqueueUnique(manager, 'recompute-job-matches', { jobId });
      await this.jobWriter.updateJobs(manager, [jobId], fields);
    });
    return this.ownJobsService.getJob(recruiterId, jobId);
  }

  /** Setting the current state again changes nothing, so a request can be retried. */
  async changeState(recruiter: SessionUser, jobId: string, state: JobState): Promise<OwnJobDto> {
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockActiveUser(manager, recruiter.id);
      const job = await lockOwnJob(manager, recruiter.id, jobId);
      if (job.state === state) return;
      assertNotTakenDown(job);
      if (!getNextStates(job).includes(state)) {
        throw new ApiError('invalid_job_state', `Cannot change state from "${job.state}" to "${state}"`);
      }
      if (state === 'open') await this.assertCanOpenJob(manager, recruiter);
      await this.jobWriter.updateJobs(manager, [jobId], { state, publishedAt: job.publishedAt ?? this.clock.now() });
    });
    return this.ownJobsService.getJob(recruiter.id, jobId);
  }

  /** The caller holds the recruiter's row lock. */
  private async assertCanOpenJob(manager: EntityManager, recruiter: SessionUser): Promise<void> {
    const { used } = await this.quotasService.getOpenJobQuota(manager, recruiter);
    assertWithinPlanLimit('openJobs', recruiter.plan, used);
  }
}
