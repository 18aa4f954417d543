import { Injectable } from '@nestjs/common';
import { type EntityManager, IsNull } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Role } from '../common/enums.js';
import { ApiError } from '../common/errors/api-error.js';
import { generateCode } from '../common/tokens.js';
import { User } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';

const REFERRAL_CODE_LENGTH = 8;

@Injectable()
export class UsersService {
  constructor(private readonly clock: Clock) {}

  async findOrCreateUser(manager: EntityManager, email: string): Promise<User> {
    let user = await manager.findOneBy(User, { email });
    // The insert does nothing if a concurrent sign-in created the user, or if the referral code is taken.
    while (!user) {
      const values = { email, referralCode: generateCode(REFERRAL_CODE_LENGTH), createdAt: this.clock.now() };
      await manager.createQueryBuilder().insert().into(User).values(values).orIgnore().execute();
      user = await manager.findOneBy(User, { email });
    }
    return user;
  }

  /** Serialises the user's writes until the transaction ends, so that quotas hold and nothing races with deletion. */
  async lockUser(manager: EntityManager, userId: string): Promise<void> {
    const rows = await queryPrepared<unknown>(
      manager,
      'SELECT 1 FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
      [userId],
    );
    if (rows.length === 0) throw new ApiError('unauthenticated', `User "${userId}" was deleted`);
  }

  /** Erases the email, which frees it for a new account. */
  async markDeleted(manager: EntityManager, userId: string): Promise<void> {
    await manager.update(User, userId, { email: null, deletedAt: this.clock.now() });
  }

  async deleteUser(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(User, userId);
  }

  async addPoints(manager: EntityManager, userId: string, points: number): Promise<void> {
    await manager.increment(User, { id: userId }, 'points', points);
  }

  /** The update takes the user's row lock. */
  async setSuspendedAt(manager: EntityManager, userId: string, suspendedAt: Date | null): Promise<void> {
    await manager.update(User, userId, { suspendedAt });
  }

  async setRole(manager: EntityManager, userId: string, role: Role): Promise<void> {
    const { affected } = await manager.update(User, { id: userId, role: IsNull() }, { role });
    if (affected === 0) throw new ApiError('role_already_chosen', `Cannot set role "${role}": the role is already set`);
  }
}
