import {
  COLLEGE_PATTERN,
  matchDegree,
  SCHOOL_LEVEL_PATTERN,
  SCHOOL_PATTERN,
  SUBJECT_PATTERN,
} from './education-terms.js';
import { findGradYear, isOngoing } from './find-grad-year.js';
import { groupRows, joinWrappedLines, type TextLine } from './text-lines.js';

/** The texts of one qualification: a degree, or a school examination such as Class XII. */
export type EducationEntry = string[];

const OPEN_ENDING_PATTERN = /(?:\b(?:of|and|in|for|from)|[&(–-])$|\([^)]*$/i;
const DEPENDENT_START_PATTERN =
  /^(?:(?:of|and|in|for|from|&) |\(\D|(?:technology|engineering|sciences?|management|applications?|administration)(?:$|[,)]| and | &))/i;
const COLLEGE_SUFFIX_PATTERN = /^(?:(?:engineering )?college|institute|university(?! of))(?:$|,| of | for )/i;
const DETAIL_PATTERN =
  /^\W*(?:(?:relevant|related|key) )?(?:course ?work|courses|subjects|thesis|project|advisor|awards?|activities)\b/i;
const COLUMN_TITLE_PATTERN =
  /^(?:(?:name|of|the|school|college|institute|institution|university|board|degree|diploma|course|or|and)\b[ /&]*)+$/i;

function hasQualification(text: string): boolean {
  return matchDegree(text) !== null || SCHOOL_LEVEL_PATTERN.test(text);
}

function hasInstitution(text: string): boolean {
  return COLLEGE_PATTERN.test(text) || SCHOOL_PATTERN.test(text);
}

function hasDate(text: string): boolean {
  return isOngoing(text) || findGradYear([text]) !== undefined;
}

function isContinuation(text: string, nextText: string): boolean {
  if (OPEN_ENDING_PATTERN.test(text) || DEPENDENT_START_PATTERN.test(nextText)) return true;
  const isNamePrefix =
    !/\d/.test(text) && !hasQualification(text) && !hasInstitution(text) && !SUBJECT_PATTERN.test(text);
  return isNamePrefix && COLLEGE_SUFFIX_PATTERN.test(nextText);
}

/** Every entry of a résumé opens with the same part, so the first row shows where the later entries start. */
export function splitEducationEntries(lines: TextLine[]): EducationEntry[] {
  const rows = groupRows(joinWrappedLines(lines, isContinuation)).map((row) =>
    row.map((line) => line.text).filter((text) => !DETAIL_PATTERN.test(text) && !COLUMN_TITLE_PATTERN.test(text)),
  );
  const partTests = [hasQualification, hasInstitution, hasDate];
  const firstRowIndex = rows.findIndex((row) => partTests.some((hasPart) => row.some(hasPart)));
  const hasOpeningPart = partTests.find((hasPart) => rows[firstRowIndex]?.some(hasPart));
  if (!hasOpeningPart) return [];

  const otherPartTests = partTests.filter((hasPart) => hasPart !== hasOpeningPart);
  const entries: EducationEntry[] = [rows[firstRowIndex]];
  for (const row of rows.slice(firstRowIndex + 1)) {
    const entry = entries[entries.length - 1];
    // A college directly above its university opens one entry, not two.
    const opensEntry = row.some(hasOpeningPart) && otherPartTests.some((hasPart) => entry.some(hasPart));
    const repeatsQualification = row.some(hasQualification) && entry.some(hasQualification);
    const followsCompleteEntry = row.some(hasInstitution) && partTests.every((hasPart) => entry.some(hasPart));
    if (opensEntry || repeatsQualification || followsCompleteEntry) entries.push(row);
    else entry.push(...row);
  }
  return entries;
}
