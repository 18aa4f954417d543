import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

@Entity('login_requests')
@Index(['email'])
export class LoginRequest {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('text')
  email: string;

  @Column('text', { nullable: true, unique: true })
  tokenHash: string | null;

  @Column('text', { nullable: true })
  codeHash: string | null;

  @Column('smallint', { default: 0 })
  failedCodeCount: number;

  @Column('boolean', { default: false })
  sent: boolean;

  @Column('timestamptz')
  expiresAt: Date;
}
