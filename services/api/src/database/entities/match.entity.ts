import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Application } from './application.entity.js';

/** The match score of an application's candidate and job. */
@Entity('matches')
// Covers the sort of a job's applicants by match, with entries that lie together.
@Index('matches_scores', ['jobId', 'applicationId', 'score'])
@Check('"score" BETWEEN 0 AND 100')
export class Match {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Application, { onDelete: 'CASCADE' })
  applicationId: string;

  /** A copy of the application's, for the index. */
  @Column('uuid')
  jobId: string;

  @Column('smallint')
  score: number;

  /** Worded for the recruiter. */
  @Column('text')
  reason: string;

  @Column('timestamptz')
  computedAt: Date;
}
