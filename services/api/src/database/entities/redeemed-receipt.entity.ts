import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from './user.entity.js';

/** Binds a receipt to one account. It outlives the account, so that the receipt cannot be used again. */
@Entity('redeemed_receipts')
@Index(['userId'])
export class RedeemedReceipt {
  @PrimaryColumn('text')
  source: string;

  @PrimaryColumn('text')
  receiptId: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { onDelete: 'SET NULL' })
  userId: string | null;
}
