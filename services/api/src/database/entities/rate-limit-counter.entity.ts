import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('rate_limit_counters')
export class RateLimitCounter {
  @PrimaryColumn('text')
  key: string;

  @Column('integer')
  hitCount: number;

  @Column('timestamptz')
  expiresAt: Date;
}
