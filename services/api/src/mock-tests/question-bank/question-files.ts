import { isUtf8 } from 'node:buffer';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { TRACKS } from '../../common/enums.js';
import { resolvePackagePath } from '../../common/package-path.js';
import { formatQuestionsCsv, parseQuestionsCsv } from './question-csv.js';
import { type LocatedQuestion, type QuestionDefinition, QuestionFileError } from './question-definition.js';
import { formatQuestionsJson, parseQuestionsJson } from './question-json.js';

const MAX_FILE_MEGABYTES = 10;

interface FileFormat {
  parseQuestions: (text: string) => LocatedQuestion[];
  formatQuestions: (questions: QuestionDefinition[]) => string;
}

const FILE_FORMATS: Partial<Record<string, FileFormat>> = {
  '.csv': { parseQuestions: parseQuestionsCsv, formatQuestions: formatQuestionsCsv },
  '.json': { parseQuestions: parseQuestionsJson, formatQuestions: formatQuestionsJson },
};

function getFileFormat(filePath: string): FileFormat {
  const format = FILE_FORMATS[extname(filePath).toLowerCase()];
  if (!format) throw new QuestionFileError([`"${filePath}" must be a .csv or .json file.`]);
  return format;
}

export async function readQuestionFile(filePath: string): Promise<LocatedQuestion[]> {
  const format = getFileFormat(filePath);
  if ((await stat(filePath)).size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new QuestionFileError([`"${filePath}" is larger than ${MAX_FILE_MEGABYTES} MB. Split it.`]);
  }
  const bytes = await readFile(filePath);
  if (!isUtf8(bytes)) throw new QuestionFileError([`"${filePath}" is not UTF-8. In Excel, save it as "CSV UTF-8".`]);
  return format.parseQuestions(new TextDecoder().decode(bytes));
}

export async function writeQuestionFile(filePath: string, questions: QuestionDefinition[]): Promise<void> {
  await writeFile(filePath, getFileFormat(filePath).formatQuestions(questions));
}

/** Reads the question banks that ship in content/. */
export async function readBundledQuestions(): Promise<QuestionDefinition[]> {
  const banks = await Promise.all(
    TRACKS.map((track) => readQuestionFile(resolvePackagePath('content', 'questions', `${track}.json`))),
  );
  return banks.flat().map(({ question }) => question);
}
