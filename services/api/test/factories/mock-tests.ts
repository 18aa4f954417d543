import type { Track } from '../../src/common/enums.js';
import { ContentImporters } from '../../src/content/content-importers.js';
import type { TestAttemptDto } from '../../src/mock-tests/dto/test-attempt.dto.js';
import { QuestionBankService } from '../../src/mock-tests/question-bank/question-bank.service.js';
import type { TestServer } from '../support/test-server.js';
import type { createUser } from './users.js';

type Candidate = Awaited<ReturnType<typeof createUser>>;

export async function importContent(server: TestServer) {
  await server.app.get(ContentImporters).importContent();
}

export async function startTest(candidate: Candidate, track: Track = 'java'): Promise<TestAttemptDto> {
  return (await candidate.client.post('/test-attempts').send({ track }).expect(201)).body;
}

export async function submitTest(candidate: Candidate, attempt: { id: string }, answers?: (number | null)[]) {
  return (await candidate.client.post(`/test-attempts/${attempt.id}/submit`).send({ answers }).expect(200)).body;
}

/** Returns the bank's entry for each question of the attempt. */
export async function findBankQuestions(server: TestServer, attempt: TestAttemptDto) {
  const bank = await server.app.get(QuestionBankService).listQuestions(attempt.track);
  return attempt.questions.map(({ text, code }) => bank.find((entry) => entry.text === text && entry.code === code)!);
}

/** Answers the first `correctCount` questions correctly and leaves the rest unanswered. */
export async function buildAnswers(server: TestServer, attempt: TestAttemptDto, correctCount: number) {
  return (await findBankQuestions(server, attempt)).map(({ options, correct }, index) =>
    index < correctCount ? attempt.questions[index].options.indexOf(options[correct]) : null,
  );
}

/** Starts and submits a test, and returns its review. */
export async function takeTest(server: TestServer, candidate: Candidate, correctCount: number, track: Track = 'java') {
  const attempt = await startTest(candidate, track);
  return submitTest(candidate, attempt, await buildAnswers(server, attempt, correctCount));
}
