import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { type Track, TRACKS } from '../../common/enums.js';
import { EnumCheck } from '../enum-check.js';

export interface TrainingModule {
  week: number;
  title: string;
  /** Relative to the lab server's address. */
  labUrl: string;
  minutes: number;
  /** Canonical names of the skills that the module teaches. */
  skills: string[];
}

@Entity('training_paths')
@EnumCheck('track', TRACKS)
export class TrainingPath {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('text', { unique: true })
  track: Track;

  @Column('text')
  title: string;

  @Column('text')
  description: string;

  @Column('text', { array: true })
  monthTitles: string[];

  /** In week order. */
  @Column('jsonb')
  modules: TrainingModule[];
}
