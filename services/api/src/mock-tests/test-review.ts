import { differenceInSeconds, min } from 'date-fns';
import type { TestAttempt } from '../database/entities/index.js';
import type { AttemptQuestion } from './attempt-store.js';
import type { ReviewedQuestionDto, TestReviewDto, TopicResultDto } from './dto/test-review.dto.js';
import { type Answers, isTimedOut, POINTS_PER_QUESTION } from './test-rules.js';

function countCorrectAnswers(questions: AttemptQuestion[], answers: Answers): number {
  return questions.filter(({ correct }, index) => answers[index] === correct).length;
}

export function computeScore(questions: AttemptQuestion[], answers: Answers): number {
  return countCorrectAnswers(questions, answers) * POINTS_PER_QUESTION;
}

function summarizeTopics(questions: ReviewedQuestionDto[]): TopicResultDto[] {
  const results = new Map<string, TopicResultDto>();
  for (const { topic, answer, correct } of questions) {
    const result = results.get(topic) ?? { topic, correctCount: 0, questionCount: 0 };
    result.questionCount++;
    if (answer === correct) result.correctCount++;
    results.set(topic, result);
  }
  const getAccuracy = (result: TopicResultDto): number => result.correctCount / result.questionCount;
  return [...results.values()].sort((left, right) => getAccuracy(right) - getAccuracy(left));
}

export function createReview(attempt: TestAttempt, submittedAt: Date, questions: AttemptQuestion[]): TestReviewDto {
  const { id, track, answers, lateAnswers, previousBestScore, pointsGained, previousRank, rank } = attempt;
  const reviewedQuestions = questions.map((question, index) => ({
    ...question,
    answer: answers[index],
    lateAnswer: lateAnswers?.[index] ?? null,
  }));
  return {
    id,
    track,
    score: computeScore(questions, answers),
    correctCount: countCorrectAnswers(questions, answers),
    previousBestScore,
    pointsGained,
    rank,
    rankGain: previousRank !== null && rank !== null ? Math.max(0, previousRank - rank) : 0,
    durationSeconds: differenceInSeconds(min([submittedAt, attempt.deadline]), attempt.startedAt),
    timedOut: isTimedOut(attempt),
    submittedAt,
    topics: summarizeTopics(reviewedQuestions),
    questions: reviewedQuestions,
  };
}
