import { getHeadingKind, type SectionKind } from './headings.js';
import { sortInReadingOrder } from './reading-order.js';
import { BULLET_PATTERN, getBodyFontSize, groupRows, type TextLine } from './text-lines.js';

const MIN_HEADING_SCALE = 1.15;
const INLINE_HEADING_PATTERN = /^([^:]+):(.+)$/;

interface Heading {
  kind: SectionKind;
  line: TextLine;
}

function isUpperCase({ text }: TextLine): boolean {
  return text === text.toUpperCase();
}

/** "Good analytical skills" and "Project" are headings only if they are as prominent as the heading above them. */
function isLessProminent(line: TextLine, heading: TextLine): boolean {
  const sizeDifference = line.fontSize - heading.fontSize;
  if (BULLET_PATTERN.test(line.text) && !BULLET_PATTERN.test(heading.text)) return true;
  if (isUpperCase(heading) !== isUpperCase(line)) return isUpperCase(heading) && sizeDifference < 1;
  return sizeDifference < -1;
}

function findHeading(line: TextLine, current: Heading | undefined, bodyFontSize: number): Heading | undefined {
  const kind = getHeadingKind(line.text);
  const isLarge = line.fontSize >= MIN_HEADING_SCALE * bodyFontSize;
  if (kind && (isLarge || !current || current.kind === 'other' || !isLessProminent(line, current.line)))
    return { kind, line };

  const hasHeadingStyle =
    current &&
    isLarge &&
    Math.abs(line.fontSize - current.line.fontSize) < 0.1 &&
    isUpperCase(line) === isUpperCase(current.line);
  return hasHeadingStyle ? { kind: 'other', line } : undefined;
}

/** Returns the lines under each kind of heading, in reading order. */
export function splitSections(lines: TextLine[]): Record<SectionKind, TextLine[]> {
  const sections: Record<SectionKind, TextLine[]> = { education: [], skills: [], work: [], other: [] };
  const bodyFontSize = getBodyFontSize(lines);
  let current: Heading | undefined;
  for (const [firstLine, ...otherLines] of groupRows(sortInReadingOrder(lines))) {
    const heading = findHeading(firstLine, current, bodyFontSize);
    current = heading ?? current;
    const row = heading ? otherLines : [firstLine, ...otherLines];
    sections[current?.kind ?? 'other'].push(...row);
  }
  // "Skills: Java, SQL" with no heading line of its own.
  for (const kind of ['education', 'skills'] as const) {
    if (sections[kind].length === 0) {
      sections[kind] = lines.filter(
        ({ text }) => getHeadingKind(INLINE_HEADING_PATTERN.exec(text)?.[1] ?? '') === kind,
      );
    }
  }
  return sections;
}
