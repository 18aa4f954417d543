import { Column, Entity, PrimaryColumn } from 'typeorm';
import { type RankTrack } from '../../common/enums.js';

/** How many standings hold each point total, so that a rank is a short sum instead of a count of all rows above. */
@Entity('rank_point_counts')
export class RankPointCount {
  @PrimaryColumn('text')
  track: RankTrack;

  @PrimaryColumn('integer')
  points: number;

  @Column('integer')
  candidateCount: number;
}
