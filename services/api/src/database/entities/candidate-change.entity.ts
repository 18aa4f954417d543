import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** The latest transaction that changed what Candidate Search holds in memory about a candidate. */
@Entity('candidate_changes')
export class CandidateChange {
  /** No foreign key: one row stands for all purged accounts. */
  @PrimaryColumn('uuid')
  candidateId: string;

  @Column('bigint')
  @Index()
  transactionId: string;
}
