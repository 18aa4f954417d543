import { Column, Entity, ForeignKey, PrimaryGeneratedColumn } from 'typeorm';
import { SIZE_BANDS, type SizeBand } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { User } from './user.entity.js';

@Entity('companies')
@EnumCheck('size_band', SIZE_BANDS)
export class Company {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** Null once the recruiter's account is deleted. */
  @Column('uuid', { nullable: true, unique: true })
  @ForeignKey(() => User, { onDelete: 'SET NULL' })
  ownerId: string | null;

  @Column('text')
  name: string;

  @Column('text', { nullable: true })
  website: string | null;

  @Column('text')
  sizeBand: SizeBand;

  /** Storage key of the logo. */
  @Column('text', { nullable: true })
  logoKey: string | null;

  @Column('timestamptz')
  createdAt: Date;
}
