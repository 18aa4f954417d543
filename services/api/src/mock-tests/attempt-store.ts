import type { EntityManager } from 'typeorm';
import { NotFoundError } from '../common/errors/api-error.js';
import { type QuestionVersion, TestAttempt } from '../database/entities/index.js';

/** A question as one attempt shows it: `options` and `correct` are in the shuffled order. */
export type AttemptQuestion = Pick<QuestionVersion, 'topic' | 'text' | 'code' | 'options' | 'correct' | 'explanation'>;

export async function getOwnAttempt(
  manager: EntityManager,
  candidateId: string,
  id: string,
  lock?: { mode: 'pessimistic_write' },
): Promise<TestAttempt> {
  const attempt = await manager.findOne(TestAttempt, { where: { id, candidateId }, lock });
  if (!attempt) throw new NotFoundError('Test attempt', id);
  return attempt;
}

/** Holds the attempt's row until the transaction ends, so that a submission cannot miss an acknowledged answer. */
export function lockOwnAttempt(manager: EntityManager, candidateId: string, id: string): Promise<TestAttempt> {
  return getOwnAttempt(manager, candidateId, id, { mode: 'pessimistic_write' });
}

/** Applies `changes` to the row and to `attempt`. */
export async function updateAttempt(
  manager: EntityManager,
  attempt: TestAttempt,
  changes: Partial<TestAttempt>,
): Promise<void> {
  await manager.update(TestAttempt, attempt.id, changes);
  Object.assign(attempt, changes);
}

export async function loadAttemptQuestions(manager: EntityManager, attempt: TestAttempt): Promise<AttemptQuestion[]> {
  const versions = await manager.query<AttemptQuestion[]>(
    `SELECT topic, text, code, options, correct, explanation FROM question_versions
     WHERE id = ANY($1::int[]) ORDER BY array_position($1::int[], id)`,
    [attempt.questionVersionIds],
  );
  return versions.map((version, index) => {
    const optionOrder = attempt.optionOrders[index];
    return {
      ...version,
      options: optionOrder.map((storedIndex) => version.options[storedIndex]),
      correct: optionOrder.indexOf(version.correct),
    };
  });
}
