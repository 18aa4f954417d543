import { isDeepStrictEqual } from 'node:util';
import { DIFFICULTIES, TRACKS } from '../../common/enums.js';
import { DIFFICULTY_MIX } from '../test-rules.js';
import {
  getDuplicateKey,
  type LocatedQuestion,
  type QuestionDefinition,
  QuestionFileError,
} from './question-definition.js';

export type BankQuestion = Required<QuestionDefinition>;

export interface BankChanges {
  added: BankQuestion[];
  updated: BankQuestion[];
  unchangedCount: number;
}

function findRepeatedIds(imports: LocatedQuestion[]): string[] {
  const firstLocations = new Map<string, string>();
  return imports.flatMap(({ location, question: { id } }) => {
    const firstLocation = firstLocations.get(id);
    if (firstLocation) return [`${location}, "id": "${id}" is also the id of ${firstLocation.toLowerCase()}`];
    firstLocations.set(id, location);
    return [];
  });
}

function findDuplicateQuestions(imports: LocatedQuestion[], nextBank: Map<string, BankQuestion>): string[] {
  const idsByKey = new Map<string, string[]>();
  for (const question of nextBank.values()) {
    const key = getDuplicateKey(question);
    if (!question.retired) idsByKey.set(key, [...(idsByKey.get(key) ?? []), question.id]);
  }
  return imports.flatMap(({ location, question }) => {
    const ids = idsByKey.get(getDuplicateKey(question)) ?? [];
    const otherId = ids.find((id) => id !== question.id);
    return otherId && ids.includes(question.id)
      ? [`${location}, "text": has the same text and code as "${otherId}"`]
      : [];
  });
}

/** A bank that is still being filled may be too small for a test, but no change may shrink one below that size. */
function findShortages(bank: BankQuestion[], nextBank: BankQuestion[]): string[] {
  return TRACKS.flatMap((track) =>
    DIFFICULTIES.flatMap((difficulty) => {
      const isServed = (question: BankQuestion): boolean =>
        question.track === track && question.difficulty === difficulty && !question.retired;
      const nextCount = nextBank.filter(isServed).length;
      const requiredCount = DIFFICULTY_MIX[difficulty];
      if (nextCount >= Math.min(requiredCount, bank.filter(isServed).length)) return [];
      return [
        `Track "${track}" would have ${nextCount} active ${difficulty} questions; a test needs ${requiredCount}.`,
      ];
    }),
  );
}

/** Compares `imports` with `bank` by id. Throws if the resulting bank would hold duplicates or be too small. */
export function planBankChanges(bank: BankQuestion[], imports: LocatedQuestion[]): BankChanges {
  const nextBank = new Map(bank.map((question) => [question.id, question]));
  const changes: BankChanges = { added: [], updated: [], unchangedCount: 0 };
  for (const { question } of imports) {
    const stored = nextBank.get(question.id);
    const next = { ...question, retired: question.retired ?? stored?.retired ?? false };
    if (!stored) changes.added.push(next);
    else if (isDeepStrictEqual(stored, next)) changes.unchangedCount++;
    else changes.updated.push(next);
    nextBank.set(question.id, next);
  }

  const problems = [
    ...findRepeatedIds(imports),
    ...findDuplicateQuestions(imports, nextBank),
    ...findShortages(bank, [...nextBank.values()]),
  ];
  if (problems.length > 0) throw new QuestionFileError(problems);
  return changes;
}
