import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { SessionsService } from '../auth/sessions.service.js';
import { Clock } from '../common/clock.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { User } from '../database/entities/index.js';
import { lockOwnJobs } from '../jobs/own-job-queries.js';
import { JobWriterService } from '../jobs/job-writer.service.js';
import { RankingsService } from '../rankings/rankings.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersService } from '../users/users.service.js';

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobWriter: JobWriterService,
    private readonly rankingsService: RankingsService,
    private readonly realtimeService: RealtimeService,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  /** Returns the number of jobs that the suspension closed. */
  async suspendAccount(email: string): Promise<number> {
    const userId = await this.findUserId(email);
    const closedJobCount = await this.dataSource.transaction(async (manager) => {
      await this.usersService.setSuspendedAt(manager, userId, this.clock.now());
      await this.sessionsService.revokeUserSessions(manager, userId);
      await this.rankingsService.removeCandidate(manager, userId);
      return this.closeOpenJobs(manager, userId);
    });
    this.realtimeService.disconnectUser(userId);
    return closedJobCount;
  }

  /** Jobs stay closed, because reopening them is subject to the recruiter's current plan. */
  async restoreAccount(email: string): Promise<void> {
    const userId = await this.findUserId(email);
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.setSuspendedAt(manager, userId, null);
      await this.rankingsService.refreshPoints(manager, userId);
    });
  }

  private async findUserId(email: string): Promise<string> {
    const user = await this.dataSource.manager.findOneBy(User, { email: email.trim().toLowerCase() });
    if (!user) throw new NotFoundError('Account', email);
    return user.id;
  }

  private async closeOpenJobs(manager: EntityManager, userId: string): Promise<number> {
    const jobs = await lockOwnJobs(manager, userId);
    const openJobIds = jobs.filter((job) => job.state === 'open').map((job) => job.id);
    await this.jobWriter.updateJobs(manager, openJobIds, { state: 'closed' });
    return openJobIds.length;
  }
}
