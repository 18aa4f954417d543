import type { MigrationInterface } from 'typeorm';
import { InitialSchema1799595919345 } from './1799595919345-InitialSchema.js';
import { SuspendedMailboxes1799599119979 } from './1799599119979-SuspendedMailboxes.js';
import { CandidateChanges1799600016220 } from './1799600016220-CandidateChanges.js';
import { MatchJobIds1799601973782 } from './1799601973782-MatchJobIds.js';

export const MIGRATIONS: (new () => MigrationInterface)[] = [
  InitialSchema1799595919345,
  SuspendedMailboxes1799599119979,
  CandidateChanges1799600016220,
  MatchJobIds1799601973782,
];
