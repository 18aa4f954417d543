import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { AssessmentAttempt } from '../database/entities/index.js';
import { RANK_POINTS } from '../rankings/rank-points.js';
import { RankingsService } from '../rankings/rankings.service.js';
import { UsersService } from '../users/users.service.js';
import { ASSESSMENT_ITEMS } from './assessment-content.js';
import type {
  AssessmentAnswerDto,
  AssessmentDto,
  AssessmentResultDto,
  AssessmentSubmissionDto,
} from './dto/assessment.dto.js';
import { computeTraitScores, describeTraitScores } from './trait-scores.js';

const RETAKE_INTERVAL_DAYS = 30;

interface AssessmentProgress {
  openAttempt?: AssessmentAttempt;
  result: AssessmentResultDto | null;
  retakeAt: Date | null;
}

@Injectable()
export class AssessmentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly rankingsService: RankingsService,
    private readonly usersService: UsersService,
  ) {}

  async getAssessment(candidateId: string): Promise<AssessmentDto> {
    const { openAttempt, result, retakeAt } = await this.getProgress(this.dataSource.manager, candidateId);
    const items = ASSESSMENT_ITEMS.map(({ id, situation, response }) => ({
      id,
      situation,
      response,
      answer: openAttempt?.answers[id] ?? null,
    }));
    return { items, result, retakeAt, availablePoints: result ? 0 : RANK_POINTS.assessment };
  }

  /** Merges `answers` into the open attempt, starting one if needed. Sending the same answers again is harmless. */
  async saveAnswers(candidateId: string, answers: AssessmentAnswerDto[]): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const attempt = await this.lockOpenAttempt(manager, candidateId);
      for (const { itemId, value } of answers) attempt.answers[itemId] = value;
      await manager.save(attempt);
    });
  }

  async submitAssessment(candidateId: string): Promise<AssessmentSubmissionDto> {
    const { pointsGained } = await this.dataSource.transaction(async (manager) => {
      const attempt = await this.lockOpenAttempt(manager, candidateId);
      const unansweredCount = ASSESSMENT_ITEMS.filter(({ id }) => !(id in attempt.answers)).length;
      if (unansweredCount > 0) throw new ApiError('assessment_incomplete', `${unansweredCount} items have no answer`);

      await manager.update(AssessmentAttempt, attempt.id, {
        traits: computeTraitScores(attempt.answers),
        finishedAt: this.clock.now(),
      });
      return this.rankingsService.refreshPoints(manager, candidateId);
    });
    return { ...(await this.getAssessment(candidateId)), pointsGained };
  }

  /** Returns the unfinished attempt, or a new unsaved one. */
  private async lockOpenAttempt(manager: EntityManager, candidateId: string): Promise<AssessmentAttempt> {
    await this.usersService.lockUser(manager, candidateId);
    const { openAttempt, retakeAt } = await this.getProgress(manager, candidateId);
    if (retakeAt)
      throw new ApiError('assessment_already_finished', `The assessment can be retaken from ${retakeAt.toISOString()}`);
    return openAttempt ?? manager.create(AssessmentAttempt, { candidateId, answers: {}, startedAt: this.clock.now() });
  }

  private async getProgress(manager: EntityManager, candidateId: string): Promise<AssessmentProgress> {
    // Descending order puts the open attempt, whose finishedAt is null, before the latest finished one.
    const attempts = await manager.find(AssessmentAttempt, {
      where: { candidateId },
      order: { finishedAt: 'DESC' },
      take: 2,
    });
    const openAttempt = attempts.find((attempt) => !attempt.finishedAt);
    const { traits, finishedAt } = attempts.find((attempt) => attempt.finishedAt) ?? {};
    if (!traits || !finishedAt) return { openAttempt, result: null, retakeAt: null };

    const retakeAt = addDays(finishedAt, RETAKE_INTERVAL_DAYS);
    return {
      openAttempt,
      result: { ...describeTraitScores(traits), finishedAt },
      retakeAt: retakeAt > this.clock.now() ? retakeAt : null,
    };
  }
}
