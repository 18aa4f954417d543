import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Company } from './company.entity.js';
import { User } from './user.entity.js';

@Entity('hidden_companies')
@Index(['companyId'])
export class HiddenCompany {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => Company, { onDelete: 'CASCADE' })
  companyId: string;

  @Column('timestamptz')
  createdAt: Date;
}
