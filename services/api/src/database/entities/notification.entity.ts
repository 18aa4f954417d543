import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { type ApplicationStatus, NOTIFICATION_TYPES, type NotificationType } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { Application } from './application.entity.js';
import { Job } from './job.entity.js';
import { User } from './user.entity.js';

/** Holds ids and no text, so that no name outlives its account. The wording is built when the row is read. */
@Entity('notifications')
@Index(['userId', 'createdAt', 'id'])
@Index(['userId'], { where: '"read_at" IS NULL' })
@Index(['userId', 'jobId'], { unique: true, where: `"type" = 'new_applicants' AND "read_at" IS NULL` })
@EnumCheck('type', NOTIFICATION_TYPES)
export class Notification {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @Column('text')
  type: NotificationType;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => Application, { onDelete: 'RESTRICT' })
  applicationId: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => Job, { onDelete: 'RESTRICT' })
  jobId: string | null;

  @Column('text', { nullable: true })
  status: ApplicationStatus | null;

  @Column('integer', { nullable: true })
  points: number | null;

  /** How many events the row groups. Only new applicants are grouped. */
  @Column('integer', { default: 1 })
  eventCount: number;

  /** The time of the latest event. */
  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz', { nullable: true })
  readAt: Date | null;

  @Column('timestamptz', { nullable: true })
  pushedAt: Date | null;
}
