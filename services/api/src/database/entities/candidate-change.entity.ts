import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from './user.entity.js';

/** The latest transaction that changed what Candidate Search holds in memory about a candidate. */
@Entity('candidate_changes')
export class CandidateChange {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  @Column('bigint')
  @Index()
  transactionId: string;
}
