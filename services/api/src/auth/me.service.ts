import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { queryPrepared } from '../database/query-prepared.js';
import { ReferralsService } from '../referrals/referrals.service.js';
import { buildPlanSql } from '../users/user-plan.js';
import { UsersService } from '../users/users.service.js';
import type { ChooseRoleDto, UserDto } from './dto/user.dto.js';

@Injectable()
export class MeService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly referralsService: ReferralsService,
    private readonly usersService: UsersService,
  ) {}

  async getUser(userId: string): Promise<UserDto> {
    const [user] = await queryPrepared<Omit<UserDto, 'onboarded'>>(
      this.dataSource.manager,
      `SELECT users.id, email, role, referral_code AS "referralCode", points, users.created_at AS "createdAt",
         ${buildPlanSql('users.id', '$2')} AS plan,
         COALESCE(NULLIF(candidate_profiles.name, ''), companies.name) AS "displayName"
       FROM users
       LEFT JOIN candidate_profiles ON candidate_profiles.user_id = users.id
       LEFT JOIN companies ON companies.owner_id = users.id
       WHERE users.id = $1`,
      [userId, this.clock.now()],
    );
    return { ...user, onboarded: user.displayName !== null };
  }

  async chooseRole(userId: string, { role, referralCode }: ChooseRoleDto): Promise<UserDto> {
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.setRole(manager, userId, role);
      if (referralCode) await this.referralsService.createReferral(manager, userId, referralCode);
    });
    return this.getUser(userId);
  }
}
