import { Check, Column, Entity, PrimaryColumn } from 'typeorm';

/** The operator's reward amount. Without a row, the default applies. */
@Entity('reward_settings')
@Check('"id" = 1')
export class RewardSetting {
  @PrimaryColumn('smallint')
  id: number;

  @Column('integer')
  referralPoints: number;
}
