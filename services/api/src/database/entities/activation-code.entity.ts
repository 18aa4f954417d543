import { Column, Entity, PrimaryColumn } from 'typeorm';
import { type Plan, PLANS, type Role, ROLES } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';

@Entity('activation_codes')
@EnumCheck('plan', PLANS)
@EnumCheck('role', ROLES)
export class ActivationCode {
  @PrimaryColumn('text')
  codeHash: string;

  @Column('text')
  plan: Plan;

  /** Null when either role may redeem the code. */
  @Column('text', { nullable: true })
  role: Role | null;

  @Column('integer')
  durationDays: number;

  /** The operator's name for the batch, such as a college or an invoice number. */
  @Column('text')
  label: string;

  @Column('timestamptz')
  createdAt: Date;
}
