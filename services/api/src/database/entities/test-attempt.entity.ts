import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { type Track, TRACKS } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { User } from './user.entity.js';

@Entity('test_attempts')
@Index(['candidateId', 'track', 'startedAt'])
@EnumCheck('track', TRACKS)
export class TestAttempt {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  @Column('text')
  track: Track;

  @Column('smallint', { nullable: true })
  score: number | null;

  @Column('timestamptz')
  startedAt: Date;

  @Column('timestamptz', { nullable: true })
  submittedAt: Date | null;
}
