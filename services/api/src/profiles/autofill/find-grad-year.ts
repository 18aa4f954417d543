const YEAR_PATTERN = /(?<![\d.])(?:19[89]|20[0-4])\d(?!\d)/g;
const SHORT_RANGE_PATTERN = /(?<!\d)20(\d\d) ?[-–—] ?(\d\d)(?![\d/.%-])/g;
const OPEN_RANGE_PATTERN =
  /\d{4} ?(?:[-–—]|to) ?(?:present|current|ongoing|now|till|pursuing|$)|(?:since|started(?: in)?) (?:\p{L}+ )?\d{4}/giu;
const MAX_COURSE_YEARS = 7;

export function isOngoing(text: string): boolean {
  return text.search(OPEN_RANGE_PATTERN) >= 0;
}

function expandShortRange(range: string, start: string, end: string): string {
  const yearCount = Number(end) - Number(start);
  return yearCount > 0 && yearCount <= MAX_COURSE_YEARS ? `20${end}` : range;
}

/** Returns the latest year of `texts`. The start of an open range, such as "2023 – Present", is not a graduation. */
export function findGradYear(texts: string[]): number | undefined {
  const years = texts.flatMap(
    (text) =>
      text.replace(OPEN_RANGE_PATTERN, '').replace(SHORT_RANGE_PATTERN, expandShortRange).match(YEAR_PATTERN) ?? [],
  );
  return years.length > 0 ? Math.max(...years.map(Number)) : undefined;
}
