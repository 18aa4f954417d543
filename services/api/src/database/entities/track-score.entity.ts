import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { type Track, TRACKS } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { User } from './user.entity.js';

/** A summary of a candidate's submitted attempts on one track, written with each submission. */
@Entity('track_scores')
@EnumCheck('track', TRACKS)
export class TrackScore {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  @PrimaryColumn('text')
  track: Track;

  @Column('smallint')
  bestScore: number;

  @Column('smallint')
  firstScore: number;

  @Column('integer')
  attemptCount: number;
}
