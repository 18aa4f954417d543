import { stringify } from 'csv-stringify/sync';
import { formatCalendarDate } from '../common/calendar.js';
import { type ApplicationStatus, type Track, type Trait, TRACKS, TRAITS } from '../common/enums.js';
import type { ApplicantProfileDto } from './dto/applicant.dto.js';

export interface ApplicantCsvRow {
  status: ApplicationStatus;
  createdAt: Date;
  coverNote: string | null;
  note: string | null;
  matchScore: number | null;
  candidate: ApplicantProfileDto | null;
}

type CsvColumn = [
  header: string,
  getCell: (row: ApplicantCsvRow, timeZone: string) => string | number | null | undefined,
];

const TRACK_HEADERS: Record<Track, string> = {
  java: 'Best Java test',
  react: 'Best React test',
  devops: 'Best DevOps test',
  python: 'Best Python test',
  datascience: 'Best Data Science test',
};

const TRAIT_HEADERS: Record<Trait, string> = {
  teamwork: 'Teamwork (self-reported)',
  communication: 'Communication (self-reported)',
  adaptability: 'Adaptability (self-reported)',
  ownership: 'Ownership (self-reported)',
  problemSolving: 'Problem solving (self-reported)',
};

const COLUMNS: CsvColumn[] = [
  ['Name', ({ candidate }) => candidate?.name ?? 'Deleted account'],
  ['Email', ({ candidate }) => candidate?.email],
  ['Status', ({ status }) => status],
  ['Applied on', ({ createdAt }, timeZone) => formatCalendarDate(createdAt, timeZone)],
  ['Match', ({ matchScore }) => matchScore],
  ['Rank', ({ candidate }) => candidate?.rank],
  ['Degree', ({ candidate }) => candidate?.degree],
  ['College', ({ candidate }) => candidate?.college],
  ['Graduation year', ({ candidate }) => candidate?.gradYear],
  ['City', ({ candidate }) => candidate?.city],
  ['Skills', ({ candidate }) => candidate?.skills.join(', ')],
  ...TRACKS.map((track): CsvColumn => [
    TRACK_HEADERS[track],
    ({ candidate }) => candidate?.tests.find((test) => test.track === track)?.bestScore,
  ]),
  ...TRAITS.map((trait): CsvColumn => [TRAIT_HEADERS[trait], ({ candidate }) => candidate?.traits?.[trait]]),
  ['Cover note', ({ coverNote }) => coverNote],
  ['Private note', ({ note }) => note],
];

export function formatApplicantsCsv(rows: ApplicantCsvRow[], timeZone: string): string {
  const headers = COLUMNS.map(([header]) => header);
  const records = rows.map((row) => COLUMNS.map(([, getCell]) => getCell(row, timeZone)));
  // Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding.
  return stringify([headers, ...records], {
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
}
