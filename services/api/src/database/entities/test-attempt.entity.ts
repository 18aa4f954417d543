import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { type Track, TRACKS } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { User } from './user.entity.js';

@Entity('test_attempts')
@Index(['candidateId', 'track', 'startedAt'])
@Index(['candidateId', 'track'], { unique: true, where: '"submitted_at" IS NULL' })
@Index(['deadline'], { where: '"submitted_at" IS NULL' })
@EnumCheck('track', TRACKS)
export class TestAttempt {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  @Column('text')
  track: Track;

  @Column('integer', { array: true })
  questionVersionIds: number[];

  /** For each question, the indexes of its stored options in the order shown. */
  @Column('smallint', { array: true })
  optionOrders: number[][];

  /** For each question, the index of the chosen option in the order shown. */
  @Column('smallint', { array: true })
  answers: (number | null)[];

  /** Answers that arrived after the grace period. The review names them; they never score. */
  @Column('smallint', { array: true, nullable: true })
  lateAnswers: (number | null)[] | null;

  @Column('smallint', { nullable: true })
  score: number | null;

  /** The best score on the track before this submission. */
  @Column('smallint', { nullable: true })
  previousBestScore: number | null;

  @Column('smallint', { default: 0 })
  pointsGained: number;

  @Column('integer', { nullable: true })
  previousRank: number | null;

  /** The overall rank just after this submission, if it set a best score. */
  @Column('integer', { nullable: true })
  rank: number | null;

  @Column('timestamptz')
  startedAt: Date;

  @Column('timestamptz')
  deadline: Date;

  @Column('timestamptz', { nullable: true })
  submittedAt: Date | null;
}
