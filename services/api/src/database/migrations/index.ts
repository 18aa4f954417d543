import type { MigrationInterface } from 'typeorm';
import { CoverApplicantSorts1799593400000 } from './1799593400000-CoverApplicantSorts.js';
import { CountRankTiesByWeek1799592300000 } from './1799592300000-CountRankTiesByWeek.js';
import { IndexReplyStatistics1799590092878 } from './1799590092878-IndexReplyStatistics.js';
import { AddMockTests1799589488369 } from './1799589488369-AddMockTests.js';
import { IndexRankEntryDate1799588901900 } from './1799588901900-IndexRankEntryDate.js';
import { InitialSchema1799588631965 } from './1799588631965-InitialSchema.js';
import { AddAccountTables1799588872500 } from './1799588872500-AddAccountTables.js';
import { EnrollmentScheduleOffset1799589021639 } from './1799589021639-EnrollmentScheduleOffset.js';
import { AddReportsAndInvitations1799589281581 } from './1799589281581-AddReportsAndInvitations.js';
import { AddReferralQualifiedAt1799589209400 } from './1799589209400-AddReferralQualifiedAt.js';
import { MatchVersion1799589396127 } from './1799589396127-MatchVersion.js';
import { AddTakedownNotifications1799589716868 } from './1799589716868-AddTakedownNotifications.js';

export const MIGRATIONS: (new () => MigrationInterface)[] = [
  InitialSchema1799588631965,
  AddAccountTables1799588872500,
  IndexRankEntryDate1799588901900,
  EnrollmentScheduleOffset1799589021639,
  AddReportsAndInvitations1799589281581,
  AddReferralQualifiedAt1799589209400,
  MatchVersion1799589396127,
  AddMockTests1799589488369,
  AddTakedownNotifications1799589716868,
  IndexReplyStatistics1799590092878,
  CountRankTiesByWeek1799592300000,
  CoverApplicantSorts1799593400000,
];
