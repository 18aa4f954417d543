import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { User } from './user.entity.js';

/** A request from the web page to delete an account, waiting for confirmation by email. */
@Entity('deletion_requests')
@Index(['userId'])
export class DeletionRequest {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @Column('text', { nullable: true, unique: true })
  tokenHash: string | null;

  @Column('boolean', { default: false })
  sent: boolean;

  @Column('timestamptz')
  expiresAt: Date;
}
