import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { JOB_STATES, JOB_TYPES, type JobState, type JobType } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { Company } from './company.entity.js';

@Entity('jobs')
@Index(['companyId', 'state'])
@Index(['companyId', 'createdAt'])
@Index(['revision'])
@EnumCheck('type', JOB_TYPES)
@EnumCheck('state', JOB_STATES)
@Check('"salary_min" <= "salary_max"')
@Check(`"state" <> 'open' OR ("deleted_at" IS NULL AND "published_at" IS NOT NULL)`)
@Check(`"state" = 'closed' OR "takedown_reason" IS NULL`)
export class Job {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Company, { onDelete: 'RESTRICT' })
  companyId: string;

  @Column('text')
  title: string;

  @Column('text')
  description: string;

  @Column('text')
  location: string;

  @Column('boolean')
  remote: boolean;

  @Column('text')
  type: JobType;

  /** Whole rupees: per month for an internship, per year otherwise. */
  @Column('integer', { nullable: true })
  salaryMin: number | null;

  @Column('integer', { nullable: true })
  salaryMax: number | null;

  @Column('text', { array: true })
  skills: string[];

  @Column('text')
  state: JobState;

  /** The value of the revision counter at the last write. */
  @Column('integer')
  revision: number;

  @Column('timestamptz')
  createdAt: Date;

  /** When the job was first opened. */
  @Column('timestamptz', { nullable: true })
  publishedAt: Date | null;

  /** Set by an operator's takedown, after which the job cannot reopen. The recruiter sees it. */
  @Column('text', { nullable: true })
  takedownReason: string | null;

  /** Deleted jobs keep their row, so that timelines stay readable and replicas learn of the deletion. */
  @Column('timestamptz', { nullable: true })
  deletedAt: Date | null;
}
