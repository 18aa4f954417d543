import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { APPLICATION_STATUSES, type ApplicationStatus } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { Job } from './job.entity.js';
import { User } from './user.entity.js';

export interface Interview {
  startsAt: string;
  location?: string;
  meetingUrl?: string;
}

export interface ApplicationEvent {
  status: ApplicationStatus;
  at: string;
  message?: string;
  interview?: Interview;
}

@Entity('applications')
@Unique(['candidateId', 'jobId'])
// Covers the filters and sort keys of a job's applicants.
@Index('applications_by_job_status', ['jobId', 'status', 'createdAt', 'candidateId', 'id'])
// Covers the reply statistics, which then read no table rows.
@Index('applications_reply_statistics', ['jobId', 'createdAt', 'firstReplyAt', 'status', 'updatedAt'])
@EnumCheck('status', APPLICATION_STATUSES)
export class Application {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Job, { onDelete: 'RESTRICT' })
  jobId: string;

  /** Null once the candidate's account is deleted. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { onDelete: 'SET NULL' })
  candidateId: string | null;

  @Column('text', { nullable: true })
  coverNote: string | null;

  @Column('text')
  status: ApplicationStatus;

  /** Oldest first. */
  @Column('jsonb')
  history: ApplicationEvent[];

  /** Private to the recruiter. */
  @Column('text', { nullable: true })
  recruiterNote: string | null;

  /** When the recruiter first set a status other than `viewed`. */
  @Column('timestamptz', { nullable: true })
  firstReplyAt: Date | null;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz')
  updatedAt: Date;
}
