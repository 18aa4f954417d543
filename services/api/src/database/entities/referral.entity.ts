import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { REFERRAL_STATES, type ReferralState } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { User } from './user.entity.js';

@Entity('referrals')
@Index(['referrerId', 'createdAt', 'id'])
@EnumCheck('state', REFERRAL_STATES)
export class Referral {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  referrerId: string;

  @Column('uuid', { unique: true })
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  refereeId: string;

  /** Keyed hash of the referee's mailbox. */
  @Column('text')
  mailboxHash: string;

  @Column('text')
  state: ReferralState;

  @Column('integer', { default: 0 })
  rewardPoints: number;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz', { nullable: true })
  qualifiedAt: Date | null;
}
