import { findCity } from '../../skills/city-vocabulary.js';
import type { ResumeSuggestionsDto } from '../dto/resume.dto.js';
import { type EducationEntry, splitEducationEntries } from './education-entries.js';
import {
  COLLEGE_PATTERN,
  matchDegree,
  SCHOOL_LEVEL_PATTERN,
  SCHOOL_PATTERN,
  SHARED_COLLEGE_NAME_PATTERN,
  SUBJECT_PATTERN,
} from './education-terms.js';
import { findGradYear, isOngoing } from './find-grad-year.js';
import { BULLET_PATTERN, type TextLine } from './text-lines.js';

type Education = Pick<ResumeSuggestionsDto, 'degree' | 'college' | 'gradYear'>;

const PHRASE_SEPARATOR_PATTERN = new RegExp(
  [
    '[|•;:–—]| -|- | / ',
    // "College of Arts, Science and Commerce" is one name.
    '(?<!arts|science|commerce),|,(?! ?(?:arts|science|commerce))',
    '\\b(?:from|with|at|affiliated (?:to|with)|under|expected|pursuing|c?gpa|cpi|percentage|batch|class of)\\b',
    '\\([^)]*(?:\\d|pursuing|autonomous|affiliated|universit)[^)]*\\)',
    '(?:\\bin )?(?:\\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\.? )?\\d[\\d./%]*',
  ].join('|'),
  'i',
);
const BARE_DEGREE_PATTERN = /^(?:bachelor|master)(?:['’]?s)?(?: degree)?$/i;

function splitPhrases(entry: EducationEntry): string[] {
  return entry
    .flatMap((text) => text.replace(BULLET_PATTERN, '').split(PHRASE_SEPARATOR_PATTERN))
    .map((phrase) => phrase.replace(/^[ .)-]+|[ (-]+$|(?<=\p{L}{5})\.$/gu, ''))
    .filter(Boolean);
}

function findDegree(phrases: string[]): string | undefined {
  const match = phrases.map(matchDegree).find(Boolean);
  if (!match) return undefined;
  // With nothing between a degree and its college, it is unclear where the subject ends.
  if (COLLEGE_PATTERN.test(match.input)) return BARE_DEGREE_PATTERN.test(match[0]) ? undefined : match[0];

  const degree = match.input.slice(match.index);
  const hasSubject =
    degree !== match[0] && !/^(?:bachelor|master)\S* of \S+(?: \([\w. ]+\))?$|\((?:hons|honours)\.?\)$/i.test(degree);
  const subject = hasSubject ? undefined : phrases.find((phrase) => SUBJECT_PATTERN.test(phrase));
  return subject ? `${degree} in ${subject}` : degree;
}

function findCollege(phrases: string[]): string | undefined {
  const names = phrases.filter(
    (phrase) =>
      COLLEGE_PATTERN.test(phrase) && !SCHOOL_PATTERN.test(phrase) && !matchDegree(phrase) && /^\p{Lu}/u.test(phrase),
  );
  // An Indian résumé often names both the college and the university that it is affiliated to.
  const name = names.find((phrase) => !/universit/i.test(phrase)) ?? names.at(0);
  if (!name) return undefined;
  const nextPhrase = phrases[phrases.indexOf(name) + 1] ?? '';
  const needsCity =
    SHARED_COLLEGE_NAME_PATTERN.test(name) && findCity(nextPhrase) && !findCity(name.split(' ').at(-1) ?? '');
  return needsCity ? `${name}, ${nextPhrase}` : name;
}

function parseEntry(entry: EducationEntry): Education {
  const phrases = splitPhrases(entry);
  const degree = findDegree(phrases);
  if (!degree && entry.some((text) => SCHOOL_LEVEL_PATTERN.test(text))) return {};
  // A bullet below the entry's dates may hold the year of an award.
  const mainTexts = entry.filter(
    (text, index) => index === 0 || !BULLET_PATTERN.test(text) || /expected|graduat|passing/i.test(text),
  );
  const gradYear = findGradYear(mainTexts) ?? (mainTexts.some(isOngoing) ? undefined : findGradYear(entry));
  return { degree, college: findCollege(phrases), gradYear };
}

function isDiploma({ degree = '' }: Education): boolean {
  return /^diploma/i.test(degree);
}

/** Returns the latest qualification after school. A degree comes before a diploma. */
export function findEducation(lines: TextLine[]): Education {
  const qualifications = splitEducationEntries(lines)
    .map((entry) => ({ ...parseEntry(entry), ongoing: entry.some(isOngoing) }))
    .filter(({ degree, college }) => degree ?? college)
    // Résumés usually list the latest first, so a first entry with no year stays first.
    .map(({ ongoing, ...education }, index) => ({
      education,
      order: education.gradYear ?? (ongoing || index === 0 ? Number.MAX_SAFE_INTEGER : 0),
    }))
    .toSorted((first, second) => second.order - first.order)
    .map(({ education }) => education);
  return qualifications.find((education) => !isDiploma(education)) ?? qualifications.at(0) ?? {};
}
