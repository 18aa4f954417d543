import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { getCalendarDay } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';
import { Application, Invitation, type Job } from '../database/entities/index.js';
import { buildCompanyIdSql } from '../jobs/job-ownership-sql.js';
import { findOwnJob } from '../jobs/own-job-queries.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { QuotaDto } from '../plans/dto/quota.dto.js';
import { assertWithinPlanLimit } from '../plans/plan-limits.js';
import { createQuota } from '../plans/quotas.service.js';
import { UsersService } from '../users/users.service.js';
import { buildVisibilitySql } from './candidate-sql.js';

export const DAILY_INVITATION_LIMIT = 50;

@Injectable()
export class InvitationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notificationsService: NotificationsService,
    private readonly usersService: UsersService,
    @InjectConfig() private readonly config: Config,
  ) {}

  /** Repeating an invitation sends nothing and uses no quota. */
  async inviteCandidate(recruiter: SessionUser, jobId: string, candidateId: string): Promise<void> {
    assertWithinPlanLimit('candidateSearch', recruiter.plan, 0);
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockUser(manager, recruiter.id);
      const job = await findOwnJob(manager, recruiter.id, jobId);
      await this.assertInvitable(manager, job, candidateId);
      if (await manager.existsBy(Invitation, { candidateId, jobId })) return;

      const { remaining } = await this.getQuota(recruiter.id, manager);
      if (remaining === 0) {
        throw new ApiError(
          'invitation_limit_reached',
          `A recruiter may send ${DAILY_INVITATION_LIMIT} invitations a day`,
        );
      }
      await manager.insert(Invitation, { candidateId, jobId, createdAt: this.clock.now() });
      await this.notificationsService.createNotifications(manager, [
        { userId: candidateId, type: 'invitation', jobId },
      ]);
    });
  }

  async getQuota(recruiterId: string, manager: EntityManager = this.dataSource.manager): Promise<QuotaDto> {
    const day = getCalendarDay(this.clock.now(), this.config.TIME_ZONE);
    const [{ used }] = await manager.query<{ used: number }[]>(
      `SELECT count(*)::int AS used FROM invitations JOIN jobs ON jobs.id = invitations.job_id
       WHERE jobs.company_id = ${buildCompanyIdSql('$1')} AND invitations.created_at >= $2`,
      [recruiterId, day.start],
    );
    return createQuota(DAILY_INVITATION_LIMIT, used, day.end);
  }

  private async assertInvitable(manager: EntityManager, job: Job, candidateId: string): Promise<void> {
    if (job.state !== 'open')
      throw new ApiError('job_not_open', `Cannot invite to job "${job.id}" in state "${job.state}"`);

    const profiles = await manager.query<unknown[]>(
      `SELECT FROM candidate_profiles profile WHERE profile.user_id = $1 AND ${buildVisibilitySql('$2')}`,
      [candidateId, job.companyId],
    );
    if (profiles.length === 0) throw new NotFoundError('Candidate', candidateId);

    if (await manager.existsBy(Application, { candidateId, jobId: job.id })) {
      throw new ApiError('invitee_already_applied', `Candidate "${candidateId}" has applied to job "${job.id}"`);
    }
  }
}
