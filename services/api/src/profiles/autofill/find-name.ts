import { findSkill } from '../../skills/skill-vocabulary.js';
import { getHeadingKind } from './headings.js';
import { compareLines, getBodyFontSize, joinWrappedLines, type TextLine } from './text-lines.js';

const MIN_NAME_SCALE = 1.15;
// Latin only: text in Indian scripts comes out of a PDF with its vowel signs reordered or missing.
const NAME_PATTERN =
  /^\p{Script=Latin}[\p{Script=Latin}.'’-]+(?: [\p{Script=Latin}.'’-]+){0,4}$|^[A-Z](?: [\p{Script=Latin}.'’-]+){1,4}$/u;
const NAME_LABEL_PATTERN = /^(?:full )?name ?[:-]+ ?/i;
const HONORIFIC_PATTERN = /^(?:mr|ms|mrs|miss|dr)\b\.? ?/i;
const DOCUMENT_TITLE_PATTERN = /^(?:r[eé]sum[eé]|curriculum[- ]vitae|cv|bio[- ]?data)$/i;
const NON_NAME_PATTERN =
  /\b(?:r[eé]sum[eé]|curriculum|vitae|cv|bio[- ]?data|name|page|engineer\w*|developer|designer|analyst|scientist|manager|executive|accountant|consultant|student|graduate|fresher|intern|university|college|institute|school|department|bachelor|master|tech|languages|and|of|the|in)(?!\p{L})/iu;

function toTitleCase(name: string): string {
  return name.replace(/\p{L}+/gu, (word) => word[0].toUpperCase() + word.slice(1).toLowerCase());
}

function parseName(text: string): string | undefined {
  const [firstPart] = text
    .replace(NAME_LABEL_PATTERN, '')
    .replace(HONORIFIC_PATTERN, '')
    .split(/ ?[,|•(]| [-–—] /);
  const name = firstPart.trim();
  if (!NAME_PATTERN.test(name) || NON_NAME_PATTERN.test(name) || getHeadingKind(name) || findSkill(name))
    return undefined;
  return name === name.toUpperCase() ? toTitleCase(name) : name;
}

/** Returns the name that is labelled as such, set largest on the first page, or on its first line. */
export function findName(lines: TextLine[]): string | undefined {
  const pageLines = lines.filter((line) => line.pageNumber === 1).toSorted(compareLines);
  const headingFontSize = pageLines.find((line) => getHeadingKind(line.text))?.fontSize ?? 0;
  const minFontSize = Math.max(MIN_NAME_SCALE * getBodyFontSize(lines), headingFontSize + 0.5);
  const largeLines = joinWrappedLines(
    pageLines.filter((line) => line.fontSize >= minFontSize),
    (text, nextText) => !text.includes(' ') && parseName(`${text} ${nextText}`) !== undefined,
  ).toSorted((first, second) => second.fontSize - first.fontSize);
  const labelledLines = pageLines.filter((line) => NAME_LABEL_PATTERN.test(line.text));
  const firstLines = pageLines.filter((line) => !DOCUMENT_TITLE_PATTERN.test(line.text)).slice(0, 1);

  return [...largeLines.slice(0, 2), ...labelledLines, ...firstLines].map((line) => parseName(line.text)).find(Boolean);
}
