import type { TestAttemptDto } from '@/api/generated/api.schemas';
import { createUserStore } from '@/api/user-storage';

const LAUNCH_ID = Math.random().toString(36).slice(2);

/** An attempt that this device has opened and not yet submitted. It outlives the app's process. */
export interface LocalAttempt extends Pick<TestAttemptDto, 'id' | 'answers' | 'deadline' | 'answersDueAt'> {
  launchId: string;
  hasUnsentAnswers: boolean;
  isSubmissionRequested: boolean;
}

export const useLocalAttemptStore = createUserStore<{ attempts: LocalAttempt[] }>('test-attempts', { attempts: [] });

export function getLocalAttempt(id: string): LocalAttempt | undefined {
  return useLocalAttemptStore.getState().attempts.find((attempt) => attempt.id === id);
}

export function useLocalAttempt(id: string): LocalAttempt | undefined {
  return useLocalAttemptStore(({ attempts }) => attempts.find((attempt) => attempt.id === id));
}

/** An attempt from an earlier launch is submitted without a request: the app was closed during the test. */
export function isAwaitingSubmission(attempt: LocalAttempt): boolean {
  return attempt.isSubmissionRequested || attempt.launchId !== LAUNCH_ID;
}

export function addLocalAttempt({ id, answers, deadline, answersDueAt }: TestAttemptDto): void {
  if (getLocalAttempt(id)) return;
  const attempt = {
    id,
    answers,
    deadline,
    answersDueAt,
    launchId: LAUNCH_ID,
    hasUnsentAnswers: false,
    isSubmissionRequested: false,
  };
  useLocalAttemptStore.setState(({ attempts }) => ({ attempts: [...attempts, attempt] }));
}

export function removeLocalAttempt(id: string): void {
  useLocalAttemptStore.setState(({ attempts }) => ({ attempts: attempts.filter((attempt) => attempt.id !== id) }));
}

function updateLocalAttempt(id: string, getChanges: (attempt: LocalAttempt) => Partial<LocalAttempt>): void {
  useLocalAttemptStore.setState(({ attempts }) => ({
    attempts: attempts.map((attempt) => (attempt.id === id ? { ...attempt, ...getChanges(attempt) } : attempt)),
  }));
}

export function selectAnswer(id: string, questionIndex: number, optionIndex: number): void {
  updateLocalAttempt(id, ({ answers }) => ({
    answers: answers.map((answer, index) => (index === questionIndex ? optionIndex : answer)),
    hasUnsentAnswers: true,
  }));
}

/** Answers selected while `sentAnswers` were in transit stay unsent. */
export function markAnswersSent(id: string, sentAnswers: LocalAttempt['answers']): void {
  updateLocalAttempt(id, ({ answers }) => ({ hasUnsentAnswers: answers !== sentAnswers }));
}

export function requestSubmission(id: string): void {
  updateLocalAttempt(id, () => ({ isSubmissionRequested: true }));
}
