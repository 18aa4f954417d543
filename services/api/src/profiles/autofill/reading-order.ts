import { getHeadingKind } from './headings.js';
import { compareLines, type TextLine } from './text-lines.js';

/** The share of lines that may cross a gutter, such as a footer. */
const MAX_CROSSING_SHARE = 0.05;

interface Gutter {
  x: number;
  top: number;
  crossingShare: number;
}

/** Finds the gap between two columns that both have headings. Right-aligned dates have none, so they are no column. */
function findGutter(pageLines: TextLine[]): Gutter | undefined {
  const headings = pageLines.filter((line) => getHeadingKind(line.text));
  const positions = new Set(pageLines.map((line) => Math.floor(line.left)));
  const gutters = [...positions].flatMap((x) => {
    const rightHeading = headings.find((heading) => heading.left >= x);
    if (!rightHeading || !headings.some((heading) => heading.right < x)) return [];
    const columnLines = pageLines.filter((line) => line.bottom > rightHeading.top);
    const crossingCount = columnLines.filter((line) => line.left < x && line.right > x).length;
    return { x, top: rightHeading.top, crossingShare: crossingCount / columnLines.length };
  });
  return gutters
    .filter((gutter) => gutter.crossingShare <= MAX_CROSSING_SHARE)
    .toSorted(
      (first, second) => first.top - second.top || first.crossingShare - second.crossingShare || second.x - first.x,
    )[0];
}

function orderPage(pageLines: TextLine[]): TextLine[] {
  const gutter = findGutter(pageLines);
  if (!gutter) return pageLines;
  const isInRightColumn = (line: TextLine): boolean => line.left >= gutter.x && line.bottom > gutter.top;
  return [...pageLines.filter((line) => !isInRightColumn(line)), ...pageLines.filter(isInRightColumn)];
}

/** Orders lines by position, a column at a time. The order in the file is that of drawing, which can be any. */
export function sortInReadingOrder(lines: TextLine[]): TextLine[] {
  const sortedLines = lines.toSorted(compareLines);
  const pageNumbers = new Set(sortedLines.map((line) => line.pageNumber));
  return [...pageNumbers].flatMap((pageNumber) =>
    orderPage(sortedLines.filter((line) => line.pageNumber === pageNumber)),
  );
}
