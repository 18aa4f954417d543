import { ApiProperty } from '@nestjs/swagger';
import { type Plan, PLANS, type Role, ROLES } from '../../common/enums.js';
import { EnumField, TextField } from '../../common/validation/fields.js';

export class UserDto {
  @ApiProperty()
  id: string;

  @ApiProperty()
  email: string;

  @ApiProperty({ enum: ROLES, enumName: 'Role', nullable: true })
  role: Role | null;

  @ApiProperty({ enum: PLANS, enumName: 'Plan' })
  plan: Plan;

  @ApiProperty()
  referralCode: string;

  @ApiProperty({ description: 'Referral points. They do not affect rank.' })
  points: number;

  @ApiProperty({ type: String, nullable: true, description: "The candidate's name, or the recruiter's company name." })
  displayName: string | null;

  @ApiProperty({ description: 'True once a candidate has saved a profile with a name, or a recruiter a company.' })
  onboarded: boolean;

  @ApiProperty()
  createdAt: Date;
}

export class ChooseRoleDto {
  @EnumField(ROLES, 'Role')
  role: Role;

  @TextField({ maxLength: 20, optional: true })
  referralCode?: string;
}
