import { collapseWhitespace } from '../../skills/term-index.js';
import type { TextItem } from '../pdf/pdf-text.js';

/** Words on one baseline with no wide gap between them: a line of a paragraph, or of a table cell. */
export interface TextLine {
  text: string;
  pageNumber: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  fontSize: number;
}

// Fractions of the font size.
const MAX_BASELINE_SHIFT = 0.45;
const MIN_SPACE_WIDTH = 0.15;
const MAX_SPACE_WIDTH = 1.1;
const MAX_LINE_GAP = 0.7;

const LETTER_SPACED_PATTERN = /^(?:\S ){2,}\S$/;
// Icon fonts, and the bullets of word processors.
const SYMBOL_PATTERN = /[\p{Private_Use}\p{Other_Symbol}·∙‣⁃]/gu;
export const BULLET_PATTERN = /^(?:•\s*|[-–*o] |\d{1,2}[.)] )+/;

function createLine({ text, pageNumber, x, y, width, fontSize }: TextItem): TextLine {
  const words = LETTER_SPACED_PATTERN.test(text) ? text.replaceAll(' ', '') : text;
  return {
    text: words.replace(SYMBOL_PATTERN, '•'),
    pageNumber,
    left: x,
    right: x + width,
    top: y - fontSize,
    bottom: y,
    fontSize,
  };
}

function joinLines(first: TextLine, second: TextLine, separator: string): TextLine {
  return {
    text: first.text + separator + second.text,
    pageNumber: first.pageNumber,
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
    top: Math.min(first.top, second.top),
    bottom: Math.max(first.bottom, second.bottom),
    fontSize: Math.max(first.fontSize, second.fontSize),
  };
}

function isSameLine(line: TextLine, next: TextLine): boolean {
  const fontSize = Math.max(line.fontSize, next.fontSize);
  const isAdjacent =
    Math.abs(next.left - line.right) < MAX_SPACE_WIDTH * fontSize || (line.text === '•' && next.left > line.left);
  return (
    isAdjacent &&
    line.pageNumber === next.pageNumber &&
    Math.abs(line.bottom - next.bottom) < MAX_BASELINE_SHIFT * fontSize
  );
}

export function groupLines(items: TextItem[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const next of items.filter((item) => item.text.trim()).map(createLine)) {
    const line = lines.at(-1);
    if (line && isSameLine(line, next)) {
      lines[lines.length - 1] = joinLines(
        line,
        next,
        next.left - line.right > MIN_SPACE_WIDTH * next.fontSize ? ' ' : '',
      );
    } else lines.push(next);
  }
  return lines.map((line) => ({ ...line, text: collapseWhitespace(line.text.normalize('NFKC')) }));
}

export function compareLines(first: TextLine, second: TextLine): number {
  return first.pageNumber - second.pageNumber || first.bottom - second.bottom || first.left - second.left;
}

function isDirectlyBelow(line: TextLine, next: TextLine): boolean {
  return (
    line.pageNumber === next.pageNumber &&
    next.bottom > line.bottom &&
    next.top - line.bottom < MAX_LINE_GAP * line.fontSize &&
    next.left < line.right &&
    line.left < next.right &&
    Math.abs(line.fontSize - next.fontSize) < 1
  );
}

/** Joins each line to the one directly above it when `isContinuation` accepts their texts. */
export function joinWrappedLines(
  lines: TextLine[],
  isContinuation: (text: string, nextText: string) => boolean,
): TextLine[] {
  const joinedLines: TextLine[] = [];
  for (const next of lines) {
    const index = joinedLines.findLastIndex((line) => isDirectlyBelow(line, next));
    const isWrapped =
      index >= 0 && !BULLET_PATTERN.test(next.text) && isContinuation(joinedLines[index].text, next.text);
    if (isWrapped) joinedLines[index] = joinLines(joinedLines[index], next, ' ');
    else joinedLines.push(next);
  }
  return joinedLines;
}

/** Groups lines that stand side by side, each row from left to right. `lines` are in reading order. */
export function groupRows(lines: TextLine[]): TextLine[][] {
  const rows: TextLine[][] = [];
  for (const line of lines) {
    const row = rows.at(-1);
    const isBeside = row?.some(
      (other) =>
        other.pageNumber === line.pageNumber &&
        Math.min(other.bottom, line.bottom) - Math.max(other.top, line.top) > line.fontSize / 4,
    );
    if (row && isBeside) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.toSorted((first, second) => first.left - second.left));
}

/** Returns the font size of most of the text. */
export function getBodyFontSize(lines: TextLine[]): number {
  const sizes = lines.flatMap((line) => Array.from(line.text, () => line.fontSize));
  return sizes.toSorted((first, second) => first - second)[Math.floor(sizes.length / 2)] ?? 0;
}
