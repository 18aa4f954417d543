import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { ENROLLMENT_STATES, type EnrollmentState } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { TrainingPath } from './training-path.entity.js';
import { User } from './user.entity.js';

@Entity('enrollments')
@EnumCheck('state', ENROLLMENT_STATES)
export class Enrollment {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => TrainingPath, { onDelete: 'RESTRICT' })
  pathId: string;

  @Column('text')
  state: EnrollmentState;

  /** Week numbers. */
  @Column('smallint', { array: true, default: '{}' })
  labsDone: number[];

  @Column('timestamptz')
  startedAt: Date;

  /** Added to every target date. It grows when a dropped path is resumed. */
  @Column('integer', { default: 0 })
  scheduleOffsetDays: number;
}
