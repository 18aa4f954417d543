import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { RANK_TRACKS, type RankTrack } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';
import { User } from './user.entity.js';

/** A candidate's current points on one leaderboard. A candidate with no points has no row. */
@Entity('rank_standings')
@Index('rank_standings_order', { synchronize: false })
@EnumCheck('track', RANK_TRACKS)
@Check('"points" > 0')
export class RankStanding {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'RESTRICT' })
  candidateId: string;

  @PrimaryColumn('text')
  track: RankTrack;

  @Column('integer')
  points: number;

  /** When the candidate reached `points`. The earlier time wins a tie. */
  @Column('timestamptz')
  reachedAt: Date;
}
