import { Check, Column, Entity, PrimaryColumn } from 'typeorm';

/** A counter row, not a sequence: sequence values can commit out of order, and readers would skip revisions. */
@Entity('job_revision_counter')
@Check('"id" = 1')
export class JobRevisionCounter {
  @PrimaryColumn('smallint')
  id: number;

  @Column('integer')
  revision: number;
}
