import { Entity, PrimaryColumn } from 'typeorm';

/** The mailbox of a suspended account. It outlives the account, so that registering again cannot end the suspension. */
@Entity('suspended_mailboxes')
export class SuspendedMailbox {
  @PrimaryColumn('text')
  mailboxHash: string;
}
