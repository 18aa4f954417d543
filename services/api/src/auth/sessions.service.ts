import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { DataSource, type EntityManager, LessThan } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import { generateToken, hashToken } from '../common/tokens.js';
import { Session } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildPlanSql } from '../users/user-plan.js';
import { RealtimeService } from '../realtime/realtime.service.js';

const SESSION_IDLE_DAYS = 90;

@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly realtimeService: RealtimeService,
  ) {}

  /** Returns the session token. Only its hash is stored. */
  async createSession(manager: EntityManager, userId: string): Promise<string> {
    const sessionToken = generateToken();
    await manager.insert(Session, { userId, tokenHash: hashToken(sessionToken), lastUsedAt: this.clock.now() });
    return sessionToken;
  }

  async findSessionUser(sessionToken: string): Promise<SessionUser | undefined> {
    const now = this.clock.now();
    const [row] = await queryPrepared<SessionUser & { lastUsedAt: Date }>(
      this.dataSource.manager,
      `SELECT users.id, sessions.id AS "sessionId", users.role, sessions.last_used_at AS "lastUsedAt",
         ${buildPlanSql('users.id', '$2')} AS plan
       FROM sessions JOIN users ON users.id = sessions.user_id
       WHERE sessions.token_hash = $1 AND users.deleted_at IS NULL AND users.suspended_at IS NULL`,
      [hashToken(sessionToken), now],
    );
    if (!row || row.lastUsedAt < subDays(now, SESSION_IDLE_DAYS)) return undefined;

    const { lastUsedAt, ...user } = row;
    if (lastUsedAt < subDays(now, 1))
      await this.dataSource.manager.update(Session, user.sessionId, { lastUsedAt: now });
    return user;
  }

  async revokeSession(sessionId: string): Promise<void> {
    await this.dataSource.manager.delete(Session, sessionId);
    this.realtimeService.disconnectSession(sessionId);
  }

  /** The caller disconnects the user's sockets after the commit. */
  async revokeUserSessions(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(Session, { userId });
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.dataSource.manager.delete(Session, {
      lastUsedAt: LessThan(subDays(this.clock.now(), SESSION_IDLE_DAYS)),
    });
  }
}
