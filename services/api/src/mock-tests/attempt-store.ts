import type { EntityManager } from 'typeorm';
import { NotFoundError } from '../common/errors/api-error.js';
import type { QuestionVersion, TestAttempt } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';

/** A question as one attempt shows it: `options` and `correct` are in the shuffled order. */
export type AttemptQuestion = Pick<QuestionVersion, 'topic' | 'text' | 'code' | 'options' | 'correct' | 'explanation'>;

type AttemptProgress = Omit<
  TestAttempt,
  'id' | 'candidateId' | 'track' | 'questionVersionIds' | 'optionOrders' | 'startedAt' | 'deadline'
>;

// Arrays are selected as JSON, which pg parses several times faster.
const OWN_ATTEMPT_SQL = `
  SELECT id, candidate_id AS "candidateId", track, to_json(question_version_ids) AS "questionVersionIds",
    to_json(option_orders) AS "optionOrders", to_json(answers) AS answers, late_answers AS "lateAnswers", score,
    previous_best_score AS "previousBestScore", points_gained AS "pointsGained", previous_rank AS "previousRank", rank,
    started_at AS "startedAt", deadline, submitted_at AS "submittedAt"
  FROM test_attempts WHERE id = $1 AND candidate_id = $2`;

export async function getOwnAttempt(
  manager: EntityManager,
  candidateId: string,
  id: string,
  lockClause: string = '',
): Promise<TestAttempt> {
  const [attempt] = await queryPrepared<TestAttempt>(manager, `${OWN_ATTEMPT_SQL} ${lockClause}`, [id, candidateId]);
  if (!attempt) throw new NotFoundError('Test attempt', id);
  return attempt;
}

/** Holds the attempt's row until the transaction ends, so that a submission cannot miss an acknowledged answer. */
export function lockOwnAttempt(manager: EntityManager, candidateId: string, id: string): Promise<TestAttempt> {
  return getOwnAttempt(manager, candidateId, id, 'FOR UPDATE');
}

/** Applies `changes` to `attempt`, which `lockOwnAttempt` returned, and to its row. */
export async function updateAttempt(
  manager: EntityManager,
  attempt: TestAttempt,
  changes: Partial<AttemptProgress>,
): Promise<void> {
  const { id, answers, lateAnswers, submittedAt, score, previousBestScore, pointsGained, previousRank, rank } =
    Object.assign(attempt, changes);
  await queryPrepared(
    manager,
    `UPDATE test_attempts SET answers = $2, late_answers = $3, submitted_at = $4, score = $5, previous_best_score = $6,
       points_gained = $7, previous_rank = $8, rank = $9
     WHERE id = $1`,
    [id, answers, lateAnswers, submittedAt, score, previousBestScore, pointsGained, previousRank, rank],
  );
}

export async function loadAttemptQuestions(manager: EntityManager, attempt: TestAttempt): Promise<AttemptQuestion[]> {
  const versions = await queryPrepared<AttemptQuestion>(
    manager,
    `SELECT topic, text, code, to_json(options) AS options, correct, explanation FROM question_versions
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
