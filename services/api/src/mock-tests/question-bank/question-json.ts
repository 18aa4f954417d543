import { z } from 'zod';
import {
  type LocatedQuestion,
  type QuestionDefinition,
  QuestionFileError,
  validateQuestionRecords,
} from './question-definition.js';

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  return path.length > 0 ? `field "${z.core.toDotPath(path)}": ${message}` : message;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new QuestionFileError([`The file is not valid JSON. ${String(error)}`]);
  }
}

export function parseQuestionsJson(text: string): LocatedQuestion[] {
  const values: unknown = parseJson(text);
  if (!Array.isArray(values)) throw new QuestionFileError(['The file must hold a JSON array of questions.']);
  const records = values.map((value: unknown, index) => ({ location: `Question ${index + 1}`, value }));
  return validateQuestionRecords(records, describeIssue);
}

export function formatQuestionsJson(questions: QuestionDefinition[]): string {
  return `${JSON.stringify(questions, null, 2)}\n`;
}
