import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { REPORT_REASONS, type ReportReason } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { Job } from './job.entity.js';
import { User } from './user.entity.js';

@Entity('job_reports')
@Unique(['reporterId', 'jobId'])
@Index(['jobId'], { where: '"resolved_at" IS NULL' })
@EnumCheck('reason', REPORT_REASONS)
export class JobReport {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Job, { onDelete: 'RESTRICT' })
  jobId: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  reporterId: string;

  @Column('text')
  reason: ReportReason;

  @Column('text')
  details: string;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz', { nullable: true })
  resolvedAt: Date | null;
}
