import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { formatPublicName } from '../common/display-name.js';
import { createPage, decodeCursor, type PageQueryDto, timeAndIdCursorSchema } from '../common/pagination.js';
import { type Config, InjectConfig } from '../config/config.js';
import { User } from '../database/entities/index.js';
import { REFERRAL_STEPS, type ReferralDto, type ReferralPageDto, type ReferralSummaryDto } from './dto/referral.dto.js';
import { HAS_COMPLETE_PROFILE_SQL, HAS_SUBMITTED_TEST_SQL } from './referral-sql.js';
import { RewardSettingsService } from './reward-settings.service.js';

interface ReferralRow extends Omit<ReferralDto, 'name' | 'remainingSteps'> {
  fullName: string | null;
  hasProfile: boolean;
  hasTest: boolean;
}

function toReferralDto({ fullName, hasProfile, hasTest, ...referral }: ReferralRow): ReferralDto {
  const isStepDone = { profile: hasProfile, test: hasTest };
  const canQualify = referral.state === 'pending' && !referral.ineligibilityReason;
  return {
    ...referral,
    name: fullName ? formatPublicName(fullName) : null,
    remainingSteps: canQualify ? REFERRAL_STEPS.filter((step) => !isStepDone[step]) : [],
  };
}

@Injectable()
export class ReferralListService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly rewardSettingsService: RewardSettingsService,
    @InjectConfig() private readonly config: Config,
  ) {}

  async getSummary(userId: string): Promise<ReferralSummaryDto> {
    const { manager } = this.dataSource;
    const { referralCode, points } = await manager.findOneByOrFail(User, { id: userId });
    return {
      code: referralCode,
      inviteUrl: `${this.config.PUBLIC_URL}/api/v1/invite/${referralCode}`,
      rewardPoints: await this.rewardSettingsService.getReferralPoints(manager),
      earnedPoints: points,
    };
  }

  async listReferrals(referrerId: string, { cursor, limit }: PageQueryDto): Promise<ReferralPageDto> {
    const [lastCreatedAt, lastId] = decodeCursor(cursor, timeAndIdCursorSchema) ?? [];
    const rows = await this.dataSource.query<ReferralRow[]>(
      `SELECT referrals.id, state, reward_points AS "rewardPoints", referrals.created_at AS "createdAt",
         qualified_at AS "qualifiedAt", candidate_profiles.name AS "fullName",
         ${HAS_COMPLETE_PROFILE_SQL} AS "hasProfile", ${HAS_SUBMITTED_TEST_SQL} AS "hasTest",
         CASE
           WHEN referee.role = 'recruiter' THEN 'recruiter'
           WHEN state = 'pending' AND rewarded_mailboxes.mailbox_hash IS NOT NULL THEN 'alreadyRewarded'
         END AS "ineligibilityReason"
       FROM referrals
       JOIN users AS referee ON referee.id = referee_id AND referee.deleted_at IS NULL AND referee.suspended_at IS NULL
       LEFT JOIN candidate_profiles ON candidate_profiles.user_id = referee_id
       LEFT JOIN rewarded_mailboxes USING (mailbox_hash)
       WHERE referrer_id = $1 AND ($2::timestamptz IS NULL OR (referrals.created_at, referrals.id) < ($2, $3::uuid))
       ORDER BY referrals.created_at DESC, referrals.id DESC LIMIT $4`,
      [referrerId, lastCreatedAt, lastId, limit + 1],
    );
    return createPage(rows.map(toReferralDto), limit, ({ createdAt, id }) => [createdAt, id]);
  }
}
