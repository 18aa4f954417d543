import { ApiProperty } from '@nestjs/swagger';
import { type Plan, PLAN_LIMIT_NAMES, type PlanLimitName, PLANS } from '../../common/enums.js';
import { QuotaDto } from './quota.dto.js';

export class PlanLimitDto {
  @ApiProperty({ enum: PLAN_LIMIT_NAMES, enumName: 'PlanLimitName' })
  name: PlanLimitName;

  @ApiProperty({ type: Number, nullable: true, description: 'Null when unlimited.' })
  value: number | null;
}

export class PlanOfferDto {
  @ApiProperty({ enum: PLANS, enumName: 'Plan' })
  plan: Plan;

  @ApiProperty({ description: 'Whole rupees a month.' })
  monthlyPrice: number;

  @ApiProperty({
    type: [PlanLimitDto],
    description: "The limits of the user's role, in the same order for every plan.",
  })
  limits: PlanLimitDto[];

  @ApiProperty({ description: "Whether the plan highlights a candidate's profile." })
  highlighted: boolean;
}

export class PlanUsageDto extends QuotaDto {
  @ApiProperty({ enum: PLAN_LIMIT_NAMES, enumName: 'PlanLimitName' })
  name: PlanLimitName;
}

export class PlanCatalogDto {
  @ApiProperty({ type: [PlanOfferDto], description: 'From the lowest plan to the highest.' })
  offers: PlanOfferDto[];

  @ApiProperty({
    type: [PlanUsageDto],
    description: 'For test attempts, the usage of the track with the most attempts today.',
  })
  usage: PlanUsageDto[];
}
