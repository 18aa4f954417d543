import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import type { Track } from '../common/enums.js';
import { ApiError } from '../common/errors/api-error.js';
import { TestAttempt } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { assertWithinPlanLimit } from '../plans/plan-limits.js';
import { QuotasService } from '../plans/quotas.service.js';
import { UsersService } from '../users/users.service.js';
import { getOwnAttempt, loadAttemptQuestions, lockOwnAttempt, updateAttempt } from './attempt-store.js';
import type { ServerTimeDto, TestAttemptDto } from './dto/test-attempt.dto.js';
import { generateOptionOrder, type SelectableQuestion, selectQuestions } from './question-selection.js';
import { acceptsAnswers, type Answers, DURATION_MINUTES, getAnswersDueAt, mergeAnswers } from './test-rules.js';
import { TestSubmissionsService } from './test-submissions.service.js';

/** Serves attempts while they are being taken. No response of this service holds an answer key. */
@Injectable()
export class TestAttemptsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly quotasService: QuotasService,
    private readonly submissionsService: TestSubmissionsService,
    private readonly usersService: UsersService,
  ) {}

  /** Returns the candidate's open attempt on `track`, or starts one. */
  async startAttempt(candidate: SessionUser, track: Track): Promise<TestAttemptDto> {
    await this.submissionsService.submitOverdueAttempts(candidate.id);
    const attempt = await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockUser(manager, candidate.id);
      const openAttempt = await manager.findOneBy(TestAttempt, {
        candidateId: candidate.id,
        track,
        submittedAt: IsNull(),
      });
      if (openAttempt) return openAttempt;

      const quotas = await this.quotasService.getTestQuotas(manager, candidate);
      assertWithinPlanLimit('testAttempts', candidate.plan, quotas[track].used);
      return this.createAttempt(manager, candidate.id, track);
    });
    return this.createAttemptDto(attempt);
  }

  async getAttempt(candidateId: string, attemptId: string): Promise<TestAttemptDto> {
    await this.submissionsService.submitOverdueAttempts(candidateId);
    return this.createAttemptDto(await getOwnAttempt(this.dataSource.manager, candidateId, attemptId));
  }

  async saveAnswers(candidateId: string, attemptId: string, answers: Answers): Promise<ServerTimeDto> {
    const receivedAt = this.clock.now();
    await this.dataSource.transaction(async (manager) => {
      const attempt = await lockOwnAttempt(manager, candidateId, attemptId);
      if (!acceptsAnswers(attempt, receivedAt)) {
        throw new ApiError('test_closed', `Test attempt "${attemptId}" is submitted or past its grace period`);
      }
      await updateAttempt(manager, attempt, { answers: mergeAnswers(attempt.answers, answers) });
    });
    return { serverTime: this.clock.now() };
  }

  private async createAttempt(manager: EntityManager, candidateId: string, track: Track): Promise<TestAttempt> {
    const bank = await queryPrepared<SelectableQuestion>(
      manager,
      `WITH seen AS (
         SELECT question_id, count(*)::int AS seen_count
         FROM test_attempts, unnest(question_version_ids) AS version_id
         JOIN question_versions ON question_versions.id = version_id
         WHERE candidate_id = $1 AND test_attempts.track = $2 GROUP BY question_id
       )
       SELECT version_id AS "versionId", difficulty, topic, COALESCE(seen_count, 0) AS "seenCount"
       FROM questions JOIN question_versions ON question_versions.id = version_id LEFT JOIN seen USING (question_id)
       WHERE track = $2 AND NOT retired`,
      [candidateId, track],
    );
    const questions = selectQuestions(bank);
    if (!questions) {
      throw new ApiError('test_unavailable', `Track "${track}" has too few questions; run "console content import"`);
    }

    const startedAt = this.clock.now();
    return manager.save(
      manager.create(TestAttempt, {
        candidateId,
        track,
        questionVersionIds: questions.map(({ versionId }) => versionId),
        optionOrders: questions.map(generateOptionOrder),
        answers: questions.map(() => null),
        startedAt,
        deadline: addMinutes(startedAt, DURATION_MINUTES),
      }),
    );
  }

  private async createAttemptDto(attempt: TestAttempt): Promise<TestAttemptDto> {
    const questions = await loadAttemptQuestions(this.dataSource.manager, attempt);
    return {
      id: attempt.id,
      track: attempt.track,
      questions: questions.map(({ topic, text, code, options }) => ({ topic, text, code, options })),
      answers: attempt.answers,
      startedAt: attempt.startedAt,
      deadline: attempt.deadline,
      answersDueAt: getAnswersDueAt(attempt),
      submitted: attempt.submittedAt !== null,
      serverTime: this.clock.now(),
    };
  }
}
