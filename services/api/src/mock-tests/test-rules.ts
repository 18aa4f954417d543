import { addSeconds } from 'date-fns';
import type { Difficulty } from '../common/enums.js';
import type { TestAttempt } from '../database/entities/index.js';

/** The questions of each difficulty in every attempt, so that scores are comparable. */
export const DIFFICULTY_MIX: Record<Difficulty, number> = { easy: 7, medium: 9, hard: 4 };
export const QUESTION_COUNT = DIFFICULTY_MIX.easy + DIFFICULTY_MIX.medium + DIFFICULTY_MIX.hard;
export const OPTION_COUNT = 4;
export const POINTS_PER_QUESTION = 5;
export const DURATION_MINUTES = 30;
export const GRACE_PERIOD_SECONDS = 60;

/** For each question, the index of the chosen option, or null. */
export type Answers = (number | null)[];

export function getAnswersDueAt(attempt: Pick<TestAttempt, 'deadline'>): Date {
  return addSeconds(attempt.deadline, GRACE_PERIOD_SECONDS);
}

export function acceptsAnswers(attempt: TestAttempt, now: Date): boolean {
  return !attempt.submittedAt && now <= getAnswersDueAt(attempt);
}

export function isTimedOut({ submittedAt, deadline }: TestAttempt): boolean {
  return submittedAt !== null && submittedAt >= deadline;
}

/** A null in `newAnswers` keeps the saved answer, so a device that missed an answer cannot erase it. */
export function mergeAnswers(savedAnswers: Answers, newAnswers: Answers): Answers {
  return savedAnswers.map((savedAnswer, index) => newAnswers[index] ?? savedAnswer);
}

/** Returns the entries of `newAnswers` that differ from `savedAnswers`, or null if none does. */
export function findUnsavedAnswers(savedAnswers: Answers, newAnswers: Answers): Answers | null {
  const unsavedAnswers = newAnswers.map((answer, index) => (answer === savedAnswers[index] ? null : answer));
  return unsavedAnswers.some((answer) => answer !== null) ? unsavedAnswers : null;
}
