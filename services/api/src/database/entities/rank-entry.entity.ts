import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { type RankTrack } from '../../common/enums.js';
import { User } from './user.entity.js';

/** The nightly snapshot of a standing. */
@Entity('rank_entries')
@Index(['date'])
export class RankEntry {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  @PrimaryColumn('text')
  track: RankTrack;

  @PrimaryColumn('date')
  date: string;

  @Column('integer')
  points: number;

  @Column('integer')
  rank: number;
}
