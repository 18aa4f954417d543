import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { ValidationError } from '../common/errors/api-error.js';
import { normalizeCode } from '../common/tokens.js';
import { type Config, InjectConfig } from '../config/config.js';
import { Referral, User } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { hashMailbox } from '../users/mailbox.js';
import { UsersService } from '../users/users.service.js';
import { HAS_COMPLETE_PROFILE_SQL, HAS_SUBMITTED_TEST_SQL } from './referral-sql.js';
import { RewardSettingsService } from './reward-settings.service.js';

const UNKNOWN_CODE_MESSAGE = "We couldn't find that code. Check it, or clear it to continue.";
const OWN_CODE_MESSAGE = "You can't use your own referral code.";

@Injectable()
export class ReferralsService {
  constructor(
    private readonly clock: Clock,
    private readonly notificationsService: NotificationsService,
    private readonly rewardSettingsService: RewardSettingsService,
    private readonly usersService: UsersService,
    @InjectConfig() private readonly config: Config,
  ) {}

  async createReferral(manager: EntityManager, refereeId: string, typedCode: string): Promise<void> {
    const referee = await manager.findOneByOrFail(User, { id: refereeId });
    const referrer = await manager.findOneBy(User, { referralCode: normalizeCode(typedCode) });
    if (!referrer?.email || !referee.email) throw new ValidationError({ referralCode: UNKNOWN_CODE_MESSAGE });

    const mailboxHash = hashMailbox(referee.email, this.config.SECRET_KEY);
    if (hashMailbox(referrer.email, this.config.SECRET_KEY) === mailboxHash)
      throw new ValidationError({ referralCode: OWN_CODE_MESSAGE });
    if (referrer.role !== 'candidate' || referrer.suspendedAt)
      throw new ValidationError({ referralCode: UNKNOWN_CODE_MESSAGE });

    await manager.insert(Referral, {
      referrerId: referrer.id,
      refereeId,
      mailboxHash,
      state: 'pending',
      createdAt: this.clock.now(),
    });
  }

  /**
   * Rewards the referrer if the referee now has a complete profile and a submitted test.
   * Call it after locking the referee and before updating ranks: it locks the referrer, who takes locks in that order.
   */
  async qualifyReferral(manager: EntityManager, refereeId: string): Promise<void> {
    const [referral] = await queryPrepared<Pick<Referral, 'id' | 'referrerId' | 'mailboxHash'>>(
      manager,
      `SELECT referrals.id, referrer_id AS "referrerId", mailbox_hash AS "mailboxHash"
       FROM referrals JOIN users AS referrer ON referrer.id = referrer_id AND referrer.deleted_at IS NULL
       WHERE referee_id = $1 AND state = 'pending' AND ${HAS_COMPLETE_PROFILE_SQL} AND ${HAS_SUBMITTED_TEST_SQL}
       FOR NO KEY UPDATE OF referrer`,
      [refereeId],
    );
    if (!referral || !(await this.claimMailbox(manager, referral.mailboxHash))) return;

    const points = await this.rewardSettingsService.getReferralPoints(manager);
    await manager.update(Referral, referral.id, {
      state: 'qualified',
      rewardPoints: points,
      qualifiedAt: this.clock.now(),
    });
    await this.usersService.addPoints(manager, referral.referrerId, points);
    await this.notificationsService.createNotifications(manager, [
      { userId: referral.referrerId, type: 'referral_qualified', points },
    ]);
  }

  /** Returns true once for each mailbox. The primary key decides between concurrent transactions. */
  private async claimMailbox(manager: EntityManager, mailboxHash: string): Promise<boolean> {
    const insertedRows = await queryPrepared<unknown>(
      manager,
      'INSERT INTO rewarded_mailboxes (mailbox_hash) VALUES ($1) ON CONFLICT DO NOTHING RETURNING 1',
      [mailboxHash],
    );
    return insertedRows.length > 0;
  }
}
