import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Job } from './job.entity.js';
import { User } from './user.entity.js';

/** A recruiter's "Invite to apply". */
@Entity('invitations')
@Index(['jobId', 'createdAt'])
export class Invitation {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => Job, { onDelete: 'RESTRICT' })
  jobId: string;

  @Column('timestamptz')
  createdAt: Date;
}
