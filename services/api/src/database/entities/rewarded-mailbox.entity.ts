import { Entity, PrimaryColumn } from 'typeorm';

/** A mailbox that has qualified a referral. It outlives the account, so that registering again earns nothing. */
@Entity('rewarded_mailboxes')
export class RewardedMailbox {
  @PrimaryColumn('text')
  mailboxHash: string;
}
