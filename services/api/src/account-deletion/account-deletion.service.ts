import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { ApplicationErasureService } from '../applications/application-erasure.service.js';
import { type StatusChange, StatusChangesService } from '../applications/status-changes.service.js';
import { LoginRequestsService } from '../auth/login-requests.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { CompaniesService } from '../companies/companies.service.js';
import { CandidateProfile, Company, User } from '../database/entities/index.js';
import { JobDeletionService } from '../job-deletion/job-deletion.service.js';
import { RankingsService } from '../rankings/rankings.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { TaskQueue } from '../tasks/task-queue.js';
import { UsersService } from '../users/users.service.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly applicationErasureService: ApplicationErasureService,
    private readonly companiesService: CompaniesService,
    private readonly jobDeletionService: JobDeletionService,
    private readonly loginRequestsService: LoginRequestsService,
    private readonly rankingsService: RankingsService,
    private readonly realtimeService: RealtimeService,
    private readonly sessionsService: SessionsService,
    private readonly statusChangesService: StatusChangesService,
    private readonly taskQueue: TaskQueue,
    private readonly usersService: UsersService,
  ) {}

  /** Ends the account at once, and leaves the removal of its data to `purgeAccount`. */
  async deleteAccount(userId: string): Promise<void> {
    const changes = await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockUser(manager, userId);
      const user = await manager.findOneByOrFail(User, { id: userId });
      if (user.email) await this.loginRequestsService.deleteRequestsForEmail(manager, user.email);
      await this.sessionsService.revokeUserSessions(manager, userId);
      await this.taskQueue.enqueue(manager, 'purge-account', { userId });
      const statusChanges =
        user.role === 'recruiter'
          ? await this.removeRecruiter(manager, userId)
          : await this.removeCandidate(manager, userId);
      // Last, because changing the unique email blocks inserts that refer to the user. A status change or an
      // application makes such an insert while it holds rows that the steps above wait for.
      await this.usersService.markDeleted(manager, user);
      return statusChanges;
    });
    this.realtimeService.disconnectUser(userId);
    this.statusChangesService.emitStatusChanges(changes);
  }

  /** Deleting the user's row cascades to every table of personal data. */
  async purgeAccount(userId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      if (!(await manager.existsBy(User, { id: userId, deletedAt: Not(IsNull()) }))) return;

      const profile = await manager.findOneBy(CandidateProfile, { userId });
      if (profile?.resumeKey) await this.taskQueue.enqueue(manager, 'delete-files', { keys: [profile.resumeKey] });
      const company = await manager.findOneBy(Company, { ownerId: userId });
      if (company) await this.jobDeletionService.eraseCompanyText(manager, company.id);
      await this.usersService.deleteUser(manager, userId);
    });
  }

  private async removeCandidate(manager: EntityManager, candidateId: string): Promise<StatusChange[]> {
    const changes = await this.applicationErasureService.anonymizeCandidateApplications(manager, candidateId);
    await this.rankingsService.removeCandidate(manager, candidateId);
    return changes;
  }

  private async removeRecruiter(manager: EntityManager, recruiterId: string): Promise<StatusChange[]> {
    await this.companiesService.anonymizeCompany(manager, recruiterId);
    return this.jobDeletionService.deleteRecruiterJobs(manager, recruiterId);
  }
}
