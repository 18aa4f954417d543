import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { type Role, ROLES } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';

@Entity('users')
@Index(['id'], { where: '"deleted_at" IS NOT NULL OR "suspended_at" IS NOT NULL' })
@EnumCheck('role', ROLES)
export class User {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** Erased when the account is deleted. */
  @Column('text', { nullable: true, unique: true })
  email: string | null;

  @Column('text', { nullable: true })
  role: Role | null;

  @Column('text', { unique: true })
  referralCode: string;

  /** Referral points. */
  @Column('integer', { default: 0 })
  points: number;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz', { nullable: true })
  suspendedAt: Date | null;

  @Column('timestamptz', { nullable: true })
  deletedAt: Date | null;
}
