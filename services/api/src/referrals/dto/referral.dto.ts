import { ApiProperty } from '@nestjs/swagger';
import { REFERRAL_STATES, type ReferralState } from '../../common/enums.js';
import { createPageDto } from '../../common/pagination.js';

export const REFERRAL_STEPS = ['profile', 'test'] as const;
export type ReferralStep = (typeof REFERRAL_STEPS)[number];

const INELIGIBILITY_REASONS = ['recruiter', 'alreadyRewarded'] as const;
export type IneligibilityReason = (typeof INELIGIBILITY_REASONS)[number];

export class ReferralSummaryDto {
  @ApiProperty()
  code: string;

  @ApiProperty()
  inviteUrl: string;

  @ApiProperty({ description: 'What the next qualified referral earns.' })
  rewardPoints: number;

  @ApiProperty()
  earnedPoints: number;
}

export class ReferralDto {
  @ApiProperty()
  id: string;

  @ApiProperty({
    type: String,
    nullable: true,
    description: 'First name and last initial. Null until the referee saves a name.',
  })
  name: string | null;

  @ApiProperty({ enum: REFERRAL_STATES, enumName: 'ReferralState' })
  state: ReferralState;

  @ApiProperty({ enum: REFERRAL_STEPS, enumName: 'ReferralStep', isArray: true })
  remainingSteps: ReferralStep[];

  @ApiProperty({
    enum: INELIGIBILITY_REASONS,
    enumName: 'IneligibilityReason',
    nullable: true,
    description: 'Why a pending referral can never qualify.',
  })
  ineligibilityReason: IneligibilityReason | null;

  @ApiProperty()
  rewardPoints: number;

  @ApiProperty()
  createdAt: Date;

  @ApiProperty({ type: Date, nullable: true })
  qualifiedAt: Date | null;
}

export class ReferralPageDto extends createPageDto(ReferralDto) {}
