import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from './user.entity.js';

@Entity('candidate_profiles')
export class CandidateProfile {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @Column('text', { default: '' })
  name: string;

  @Column('smallint', { nullable: true })
  gradYear: number | null;

  @Column('text', { default: '' })
  degree: string;

  @Column('text', { default: '' })
  college: string;

  @Column('text', { default: '' })
  city: string;

  /** Comparison keys of `city`, for filters. */
  @Column('text', { array: true, default: '{}' })
  cityKeys: string[];

  @Column('text', { array: true, default: '{}' })
  skills: string[];

  /** Comparison keys of `skills`, for filters. */
  @Column('text', { array: true, default: '{}' })
  skillKeys: string[];

  @Column('text', { default: '' })
  bio: string;

  /** Storage key of the résumé. */
  @Column('text', { nullable: true })
  resumeKey: string | null;

  @Column('text', { nullable: true })
  resumeFileName: string | null;

  @Column('integer', { nullable: true })
  resumeSizeBytes: number | null;

  @Column('boolean', { default: false })
  complete: boolean;

  /** The candidate chose to appear in Candidate Search. */
  @Column('boolean', { default: false })
  searchable: boolean;
}
