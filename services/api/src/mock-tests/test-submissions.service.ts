import { Injectable, type OnModuleInit } from '@nestjs/common';
import { min, subSeconds } from 'date-fns';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import type { TestAttempt } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { RankingsService } from '../rankings/rankings.service.js';
import { ReferralsService } from '../referrals/referrals.service.js';
import { TaskQueue } from '../tasks/task-queue.js';
import { TaskWorker } from '../tasks/task-worker.js';
import { UsersService } from '../users/users.service.js';
import {
  type AttemptQuestion,
  getOwnAttempt,
  loadAttemptQuestions,
  lockOwnAttempt,
  updateAttempt,
} from './attempt-store.js';
import type { TestReviewDto } from './dto/test-review.dto.js';
import { computeScore, createReview } from './test-review.js';
import {
  acceptsAnswers,
  type Answers,
  findUnsavedAnswers,
  getAnswersDueAt,
  GRACE_PERIOD_SECONDS,
  isTimedOut,
  mergeAnswers,
} from './test-rules.js';

@Injectable()
export class TestSubmissionsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly rankingsService: RankingsService,
    private readonly referralsService: ReferralsService,
    private readonly taskQueue: TaskQueue,
    private readonly taskWorker: TaskWorker,
    private readonly usersService: UsersService,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerCronHandler('submit-overdue-tests', '* * * * *', () => this.submitOverdueAttempts());
  }

  /** Scores the attempt once. A repeated call returns the same result. */
  submitAttempt(candidateId: string, attemptId: string, answers: Answers = []): Promise<TestReviewDto> {
    // Read before waiting for a connection or a lock, so that a busy server does not make answers late.
    const receivedAt = this.clock.now();
    return this.dataSource.transaction(async (manager) => {
      await this.usersService.lockUser(manager, candidateId);
      const attempt = await lockOwnAttempt(manager, candidateId, attemptId);
      const questions = await loadAttemptQuestions(manager, attempt);

      if (acceptsAnswers(attempt, receivedAt)) attempt.answers = mergeAnswers(attempt.answers, answers);
      if (!attempt.submittedAt) {
        attempt.submittedAt = min([receivedAt, getAnswersDueAt(attempt)]);
        await this.scoreAttempt(manager, attempt, questions);
      }
      await this.recordLateAnswers(manager, attempt, answers);
      return createReview(attempt, attempt.submittedAt, questions);
    });
  }

  async getReview(candidateId: string, attemptId: string): Promise<TestReviewDto> {
    await this.submitOverdueAttempts(candidateId);
    const { manager } = this.dataSource;
    const attempt = await getOwnAttempt(manager, candidateId, attemptId);
    if (!attempt.submittedAt) throw new ApiError('test_not_submitted', `Test attempt "${attemptId}" is still open`);
    return createReview(attempt, attempt.submittedAt, await loadAttemptQuestions(manager, attempt));
  }

  /** Submits the attempts whose grace period has ended: those of `candidateId`, or everyone's. */
  async submitOverdueAttempts(candidateId?: string): Promise<void> {
    const attempts = await queryPrepared<Pick<TestAttempt, 'id' | 'candidateId'>>(
      this.dataSource.manager,
      `SELECT test_attempts.id, candidate_id AS "candidateId"
       FROM test_attempts JOIN users ON users.id = candidate_id AND users.deleted_at IS NULL
       WHERE submitted_at IS NULL AND deadline < $1 AND ($2::uuid IS NULL OR candidate_id = $2)`,
      [subSeconds(this.clock.now(), GRACE_PERIOD_SECONDS), candidateId ?? null],
    );
    for (const attempt of attempts) await this.submitAttempt(attempt.candidateId, attempt.id);
  }

  private async scoreAttempt(
    manager: EntityManager,
    attempt: TestAttempt,
    questions: AttemptQuestion[],
  ): Promise<void> {
    const { candidateId, answers, submittedAt } = attempt;
    const score = computeScore(questions, answers);
    const previousBestScore = await this.updateTrackScore(manager, attempt, score);
    await updateAttempt(manager, attempt, { answers, submittedAt, score, previousBestScore });
    // Matches, referrals and ranks depend only on the best score.
    if (previousBestScore !== null && score <= previousBestScore) return;

    await this.taskQueue.enqueueUnique(manager, 'recompute-candidate-matches', { candidateId });
    await this.referralsService.qualifyReferral(manager, candidateId);
    await updateAttempt(manager, attempt, await this.rankingsService.refreshPoints(manager, candidateId));
  }

  /** Returns the previous best score, or null for the first attempt on the track. */
  private async updateTrackScore(manager: EntityManager, attempt: TestAttempt, score: number): Promise<number | null> {
    // The SELECT reads the snapshot from before the INSERT.
    const [previous] = await queryPrepared<{ bestScore: number }>(
      manager,
      `WITH stored AS (
         INSERT INTO track_scores (candidate_id, track, best_score, first_score, attempt_count) VALUES ($1, $2, $3, $3, 1)
         ON CONFLICT (candidate_id, track) DO UPDATE
         SET best_score = GREATEST(track_scores.best_score, $3), attempt_count = track_scores.attempt_count + 1
       )
       SELECT best_score AS "bestScore" FROM track_scores WHERE candidate_id = $1 AND track = $2`,
      [attempt.candidateId, attempt.track, score],
    );
    return previous?.bestScore ?? null;
  }

  private async recordLateAnswers(manager: EntityManager, attempt: TestAttempt, answers: Answers): Promise<void> {
    const lateAnswers = findUnsavedAnswers(attempt.answers, answers);
    if (!lateAnswers || !isTimedOut(attempt) || attempt.lateAnswers) return;
    await updateAttempt(manager, attempt, { lateAnswers });
  }
}
