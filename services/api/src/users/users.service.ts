import { Injectable } from '@nestjs/common';
import { type EntityManager, IsNull } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Role } from '../common/enums.js';
import { ApiError } from '../common/errors/api-error.js';
import { generateCode } from '../common/tokens.js';
import { type Config, InjectConfig } from '../config/config.js';
import { SuspendedMailbox, User } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { recordPurge } from './candidate-changes.js';
import { hashMailbox } from './mailbox.js';

const REFERRAL_CODE_LENGTH = 8;

@Injectable()
export class UsersService {
  constructor(
    private readonly clock: Clock,
    @InjectConfig() private readonly config: Config,
  ) {}

  async findOrCreateUser(manager: EntityManager, email: string): Promise<User> {
    let user = await manager.findOneBy(User, { email });
    if (!user && (await manager.existsBy(SuspendedMailbox, this.toMailboxRow(email)))) {
      throw new ApiError('account_suspended', "The email's mailbox belongs to a suspended account");
    }
    // The insert does nothing if a concurrent sign-in created the user, or if the referral code is taken.
    while (!user) {
      const values = { email, referralCode: generateCode(REFERRAL_CODE_LENGTH), createdAt: this.clock.now() };
      await manager.createQueryBuilder().insert().into(User).values(values).orIgnore().execute();
      user = await manager.findOneBy(User, { email });
    }
    return user;
  }

  /** Serialises the user's writes until the transaction ends, so that quotas hold and nothing races with deletion. */
  async lockUser(manager: EntityManager, userId: string): Promise<Pick<User, 'suspendedAt'>> {
    const [user] = await queryPrepared<Pick<User, 'suspendedAt'>>(
      manager,
      'SELECT suspended_at AS "suspendedAt" FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
      [userId],
    );
    if (!user) throw new ApiError('unauthenticated', `User "${userId}" was deleted`);
    return user;
  }

  /** As `lockUser`, for a write that a suspension undoes: a suspension can commit after the session check. */
  async lockActiveUser(manager: EntityManager, userId: string): Promise<void> {
    const { suspendedAt } = await this.lockUser(manager, userId);
    if (suspendedAt) throw new ApiError('account_suspended', `User "${userId}" is suspended`);
  }

  /** Erases the email, which frees it for a new account unless the user is suspended. */
  async markDeleted(manager: EntityManager, { id, email, suspendedAt }: User): Promise<void> {
    // Restoring another account of the same mailbox may have removed the block.
    if (email && suspendedAt) await this.blockMailbox(manager, email);
    await manager.update(User, id, { email: null, deletedAt: this.clock.now() });
  }

  async deleteUser(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(User, userId);
    await recordPurge(manager, userId);
  }

  async addPoints(manager: EntityManager, userId: string, points: number): Promise<void> {
    await manager.increment(User, { id: userId }, 'points', points);
  }

  /** The update takes the user's row lock. */
  async setSuspendedAt(manager: EntityManager, userId: string, suspendedAt: Date | null): Promise<void> {
    await manager.update(User, userId, { suspendedAt });
  }

  /** Refuses new accounts for every address that reaches the mailbox of `email`. */
  async blockMailbox(manager: EntityManager, email: string): Promise<void> {
    await manager.upsert(SuspendedMailbox, this.toMailboxRow(email), ['mailboxHash']);
  }

  /** Returns the email of a suspended account that reaches the mailbox of `email`. */
  async findSuspendedEmail(manager: EntityManager, email: string): Promise<string | undefined> {
    const { mailboxHash } = this.toMailboxRow(email);
    const users = await manager.query<{ email: string }[]>(
      'SELECT email FROM users WHERE suspended_at IS NOT NULL AND email IS NOT NULL',
    );
    return users.find((user) => this.toMailboxRow(user.email).mailboxHash === mailboxHash)?.email;
  }

  /** Returns whether the mailbox was blocked. */
  async unblockMailbox(manager: EntityManager, email: string): Promise<boolean> {
    const { affected } = await manager.delete(SuspendedMailbox, this.toMailboxRow(email));
    return affected === 1;
  }

  async setRole(manager: EntityManager, userId: string, role: Role): Promise<void> {
    const { affected } = await manager.update(User, { id: userId, role: IsNull() }, { role });
    if (affected === 0) throw new ApiError('role_already_chosen', `Cannot set role "${role}": the role is already set`);
  }

  private toMailboxRow(email: string): SuspendedMailbox {
    return { mailboxHash: hashMailbox(email, this.config.SECRET_KEY) };
  }
}
