import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Job } from './job.entity.js';
import { User } from './user.entity.js';

@Entity('saved_jobs')
export class SavedJob {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => Job, { onDelete: 'CASCADE' })
  jobId: string;

  @Column('timestamptz')
  createdAt: Date;
}
