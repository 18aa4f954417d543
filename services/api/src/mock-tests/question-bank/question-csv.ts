import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import type { z } from 'zod';
import {
  type LocatedQuestion,
  type QuestionDefinition,
  QuestionFileError,
  validateQuestionRecords,
} from './question-definition.js';

const OPTION_LETTERS = ['A', 'B', 'C', 'D'];
const OPTION_COLUMNS = OPTION_LETTERS.map((letter) => `option_${letter.toLowerCase()}`);
const REQUIRED_COLUMNS = [
  'id',
  'track',
  'topic',
  'difficulty',
  'text',
  'code',
  ...OPTION_COLUMNS,
  'correct',
  'explanation',
];
const COLUMNS = [...REQUIRED_COLUMNS, 'retired'];
const RETIRED_VALUES = new Map([
  ['', undefined],
  ['yes', true],
  ['true', true],
  ['no', false],
  ['false', false],
]);

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 20;
const MIN_HEADER_MATCHES = 3;
const PARSE_OPTIONS = { relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] };

// What a spreadsheet would read as a formula, number, date or boolean: "=A1", "-- note", "1/12", "50%", "True".
// The export puts an apostrophe before such a cell, and the import removes it.
const NON_TEXT_PATTERN = /^'*([=+\-@＝＋－＠]|[\d\s.,:/%₹$()e+-]+$|(true|false)$)/i;

function escapeCell(value: string): string {
  return NON_TEXT_PATTERN.test(value) ? `'${value}` : value;
}

function unescapeCell(cell: string): string {
  return NON_TEXT_PATTERN.test(cell) ? cell.replace(/^'/, '') : cell;
}

/** Returns the column that a header cell names, whatever its letter case and separators. */
function findColumn(headerCell: string): string | undefined {
  const name = headerCell.toLowerCase().replace(/[\s_-]/g, '');
  return COLUMNS.find((column) => column.replace('_', '') === name);
}

function findHeader(text: string): { delimiter: string; headerIndex: number } {
  for (const delimiter of DELIMITERS) {
    const rows = parse(text, {
      ...PARSE_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW,
      relax_quotes: true,
      skip_records_with_error: true,
    });
    const headerIndex = rows.findIndex((cells) => cells.filter(findColumn).length >= MIN_HEADER_MATCHES);
    if (headerIndex >= 0) return { delimiter, headerIndex };
  }
  throw new QuestionFileError([
    `No header in the first ${MAX_HEADER_ROW} rows. Expected: ${REQUIRED_COLUMNS.join(', ')}.`,
  ]);
}

function findHeaderProblems(columns: (string | undefined)[], rowNumber: number): string[] {
  return COLUMNS.flatMap((column) => {
    const count = columns.filter((name) => name === column).length;
    if (count > 1) return [`Row ${rowNumber}, column "${column}": appears ${count} times`];
    return count === 0 && REQUIRED_COLUMNS.includes(column) ? [`Row ${rowNumber}, column "${column}": is missing`] : [];
  });
}

function convertRow(cells: string[], columns: (string | undefined)[]): unknown {
  const getCell = (column: string): string => unescapeCell(cells[columns.indexOf(column)]?.trim() ?? '');
  const retired = getCell('retired').toLowerCase();
  return {
    id: getCell('id'),
    track: getCell('track'),
    topic: getCell('topic'),
    difficulty: getCell('difficulty'),
    text: getCell('text'),
    code: getCell('code'),
    options: OPTION_COLUMNS.map(getCell),
    correct: OPTION_LETTERS.indexOf(getCell('correct').toUpperCase()),
    explanation: getCell('explanation'),
    retired: RETIRED_VALUES.has(retired) ? RETIRED_VALUES.get(retired) : retired,
  };
}

function describeIssue({ path: [field, optionIndex], message }: z.core.$ZodIssue): string {
  // Only letters: a digit could count the options from 0 or from 1.
  if (field === 'correct') return `column "correct": must be one of ${OPTION_LETTERS.join(', ')}`;
  if (field === 'retired') return 'column "retired": must be yes, no or empty';
  return `column "${field === 'options' ? OPTION_COLUMNS[Number(optionIndex)] : String(field)}": ${message}`;
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Rows are numbered as a spreadsheet shows them. Rows above the header, blank rows and other columns are ignored. */
export function parseQuestionsCsv(text: string): LocatedQuestion[] {
  const { delimiter, headerIndex } = findHeader(text);
  const [header, ...body] = parse(text, { ...PARSE_OPTIONS, delimiter, trim: true, from: headerIndex + 1 });
  const columns = header.map(findColumn);
  const rows = body
    .map((cells, index) => ({ cells, location: `Row ${headerIndex + index + 2}` }))
    .filter(({ cells }) => hasContent(cells));

  const problems = [
    ...findHeaderProblems(columns, headerIndex + 1),
    ...rows
      .filter(({ cells }) => hasContent(cells.slice(header.length)))
      .map(({ location }) => `${location}: has more cells than the header; quote each cell that holds "${delimiter}"`),
  ];
  if (problems.length > 0) throw new QuestionFileError(problems);

  const records = rows.map(({ cells, location }) => ({ location, value: convertRow(cells, columns) }));
  return validateQuestionRecords(records, describeIssue);
}

export function formatQuestionsCsv(questions: QuestionDefinition[]): string {
  const rows = questions.map(({ id, track, topic, difficulty, text, code, options, correct, explanation, retired }) =>
    [
      id,
      track,
      topic,
      difficulty,
      text,
      code ?? '',
      ...options,
      OPTION_LETTERS[correct],
      explanation,
      retired ? 'yes' : 'no',
    ].map(escapeCell),
  );
  // Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding.
  return stringify([COLUMNS, ...rows], { bom: true, record_delimiter: 'windows', quoted_string: true });
}
