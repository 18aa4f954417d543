import { ApiProperty } from '@nestjs/swagger';
import { type Plan, PLANS } from '../../common/enums.js';
import { TextField } from '../../common/validation/fields.js';

export class EntitlementDto {
  @ApiProperty({ enum: PLANS, enumName: 'Plan' })
  plan: Plan;

  @ApiProperty({ type: Date, nullable: true, description: 'Null when the plan does not expire.' })
  expiresAt: Date | null;

  @ApiProperty({ description: 'Where the receipt came from, or "none" for the Free plan.' })
  source: string;
}

export class VerifyReceiptDto {
  @TextField({ minLength: 1, maxLength: 50 })
  source: string;

  @TextField({ minLength: 1, maxLength: 20_000 })
  receipt: string;
}
