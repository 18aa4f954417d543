import { Check, Column, Entity, PrimaryColumn } from 'typeorm';

/** One row: the version of the vocabulary and fit function with which the stored matches were computed. */
@Entity('match_version')
@Check('"id" = 1')
export class MatchVersion {
  @PrimaryColumn('smallint')
  id: number;

  @Column('text')
  version: string;
}
