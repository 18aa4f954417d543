import { Check, Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { DIFFICULTIES, type Difficulty, type Track, TRACKS } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';

/** One wording of a question. Rows are never updated or deleted, so an attempt keeps the wording that it served. */
@Entity('question_versions')
@EnumCheck('track', TRACKS)
@EnumCheck('difficulty', DIFFICULTIES)
@Check('cardinality("options") = 4 AND "correct" BETWEEN 0 AND 3')
export class QuestionVersion {
  @PrimaryGeneratedColumn('identity')
  id: number;

  @Column('text')
  questionId: string;

  @Column('text')
  track: Track;

  @Column('text')
  topic: string;

  @Column('text')
  difficulty: Difficulty;

  @Column('text')
  text: string;

  @Column('text', { nullable: true })
  code: string | null;

  @Column('text', { array: true })
  options: string[];

  /** The index of the correct option. */
  @Column('smallint')
  correct: number;

  @Column('text')
  explanation: string;
}
