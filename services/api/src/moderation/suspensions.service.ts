import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { StatusChangesService } from '../applications/status-changes.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { Clock } from '../common/clock.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import { User } from '../database/entities/index.js';
import { lockOwnJobs } from '../jobs/own-job-queries.js';
import { JobWriterService } from '../jobs/job-writer.service.js';
import { RankingsService } from '../rankings/rankings.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersService } from '../users/users.service.js';

interface SuspensionResult {
  closedJobCount: number;
  withdrawnApplicationCount: number;
}

function normalizeEmail(typedEmail: string): string {
  return typedEmail.trim().toLowerCase();
}

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobWriter: JobWriterService,
    private readonly rankingsService: RankingsService,
    private readonly realtimeService: RealtimeService,
    private readonly sessionsService: SessionsService,
    private readonly statusChangesService: StatusChangesService,
    private readonly usersService: UsersService,
  ) {}

  async suspendAccount(typedEmail: string): Promise<SuspensionResult> {
    const email = normalizeEmail(typedEmail);
    const user = await this.dataSource.manager.findOneBy(User, { email });
    if (!user) throw new NotFoundError('Account', email);

    const { closedJobCount, withdrawals } = await this.dataSource.transaction(async (manager) => {
      await this.usersService.setSuspendedAt(manager, user.id, this.clock.now());
      await this.sessionsService.revokeUserSessions(manager, user.id);
      const changes = await this.statusChangesService.withdrawCandidateApplications(manager, user.id);
      await this.rankingsService.removeCandidate(manager, user.id);
      const jobCount = await this.closeOpenJobs(manager, user.id);
      await this.usersService.blockMailbox(manager, email);
      return { closedJobCount: jobCount, withdrawals: changes };
    });
    this.realtimeService.disconnectUser(user.id);
    this.statusChangesService.emitStatusChanges(withdrawals);
    return { closedJobCount, withdrawnApplicationCount: withdrawals.length };
  }

  /**
   * Also unblocks the mailbox of a suspended account that was deleted. Jobs stay closed, because reopening them is
   * subject to the recruiter's current plan. Returns whether `email` has an account.
   */
  restoreAccount(typedEmail: string): Promise<boolean> {
    const email = normalizeEmail(typedEmail);
    return this.dataSource.transaction(async (manager) => {
      const user = await manager.findOneBy(User, { email });
      if (user) {
        await this.usersService.setSuspendedAt(manager, user.id, null);
        await this.rankingsService.refreshPoints(manager, user.id);
      } else {
        const suspendedEmail = await this.usersService.findSuspendedEmail(manager, email);
        if (suspendedEmail)
          throw new ApiError(
            'account_suspended',
            `"${email}" has no account; its mailbox belongs to "${suspendedEmail}"`,
          );
      }
      const wasBlocked = await this.usersService.unblockMailbox(manager, email);
      if (!user && !wasBlocked) throw new NotFoundError('Account', email);
      return user !== null;
    });
  }

  private async closeOpenJobs(manager: EntityManager, userId: string): Promise<number> {
    const jobs = await lockOwnJobs(manager, userId);
    const openJobIds = jobs.filter((job) => job.state === 'open').map((job) => job.id);
    await this.jobWriter.updateJobs(manager, openJobIds, { state: 'closed' });
    return openJobIds.length;
  }
}
