import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { QuestionVersion } from './question-version.entity.js';

@Entity('questions')
export class Question {
  /** The stable id from the question file, such as "java-001". */
  @PrimaryColumn('text')
  id: string;

  /** The version that new attempts serve. */
  @Column('integer')
  @ForeignKey(() => QuestionVersion)
  versionId: number;

  @Column('boolean', { default: false })
  retired: boolean;
}
