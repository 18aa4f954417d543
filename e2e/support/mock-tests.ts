import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type {
  AssessmentDto,
  TestAttemptDto,
  TestReviewDto,
  Track,
} from '../../apps/mobile/src/api/generated/api.schemas';
import { ROOT_DIRECTORY } from './paths';
import type { TestUser } from './users';

interface BankQuestion {
  text: string;
  code: string | null;
  options: string[];
  correct: number;
}

/** Returns the index of each question's correct option, in the order that the attempt shows. */
export async function readAnswerKey({ track, questions }: TestAttemptDto): Promise<number[]> {
  const bankPath = join(ROOT_DIRECTORY, 'services/api/content/questions', `${track}.json`);
  const bank: BankQuestion[] = JSON.parse(await readFile(bankPath, 'utf8'));
  return questions.map(({ text, code, options }) => {
    const question = bank.find((entry) => entry.text === text && entry.code === code);
    if (!question) throw new Error(`Question "${text}" is not in ${bankPath}`);
    return options.indexOf(question.options[question.correct]);
  });
}

/** Submits a test through the API, with the first `correctCount` answers right and the rest wrong. */
export async function takeTest(user: TestUser, track: Track, correctCount: number): Promise<TestReviewDto> {
  const attempt = await user.api.post<TestAttemptDto>('/test-attempts', { track });
  const answers = (await readAnswerKey(attempt)).map((correct, index) =>
    index < correctCount ? correct : (correct + 1) % 4,
  );
  return user.api.post(`/test-attempts/${attempt.id}/submit`, { answers });
}

/** Presses "Start test" on a test's intro, and returns the attempt. */
export async function pressStartTest(page: Page): Promise<TestAttemptDto> {
  const [response] = await Promise.all([
    page.waitForResponse('**/test-attempts'),
    page.getByRole('button', { name: 'Start test' }).click(),
  ]);
  await page.getByText('Question 1 of 20').waitFor();
  return response.json();
}

/** Chooses each option in turn, moving to the next question after each. */
export async function chooseOptions(page: Page, optionIndexes: number[]): Promise<void> {
  for (const optionIndex of optionIndexes) {
    await page.getByRole('radio').nth(optionIndex).click();
    await page.getByRole('button', { name: 'Next', exact: true }).click();
  }
}

export async function answerAssessment(user: TestUser, itemCount: number): Promise<void> {
  const { items } = await user.api.get<AssessmentDto>('/assessment');
  const answers = items.slice(0, itemCount).map(({ id }, index) => ({ itemId: id, value: 1 + ((index * index) % 5) }));
  await user.api.patch('/assessment/answers', { answers });
}

export async function finishAssessment(user: TestUser): Promise<void> {
  await answerAssessment(user, 30);
  await user.api.post('/assessment/submit');
}
