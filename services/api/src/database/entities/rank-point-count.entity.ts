import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { type RankTrack } from '../../common/enums.js';

/** How many standings hold each point total, so that a rank is a short sum instead of a count of all rows above. */
@Entity('rank_point_counts')
@Index('rank_point_counts_all_weeks', ['track', 'points'], { where: `"week" = 'infinity'` })
export class RankPointCount {
  @PrimaryColumn('text')
  track: RankTrack;

  @PrimaryColumn('integer')
  points: number;

  /** The start of the UTC week in which these standings reached `points`, or infinity for the count of all weeks. */
  @PrimaryColumn('timestamptz')
  week: Date;

  @Column('integer')
  candidateCount: number;
}
