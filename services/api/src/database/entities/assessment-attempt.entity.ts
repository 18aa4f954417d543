import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { type Trait } from '../../common/enums.js';
import { User } from './user.entity.js';

@Entity('assessment_attempts')
@Index(['candidateId', 'finishedAt'])
@Index(['candidateId'], { unique: true, where: '"finished_at" IS NULL' })
export class AssessmentAttempt {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  candidateId: string;

  /** Item id to a value from 1 to 5. */
  @Column('jsonb')
  answers: Record<string, number>;

  @Column('jsonb', { nullable: true })
  traits: Record<Trait, number> | null;

  @Column('timestamptz')
  startedAt: Date;

  @Column('timestamptz', { nullable: true })
  finishedAt: Date | null;
}
