import { Injectable } from '@nestjs/common';
import { DataSource, IsNull } from 'typeorm';
import { z } from 'zod';
import type { SessionUser } from '../common/access.js';
import { TRACKS } from '../common/enums.js';
import { createPage, decodeCursor, type Page } from '../common/pagination.js';
import { TestAttempt, TrackScore } from '../database/entities/index.js';
import { PLAN_LIMITS } from '../plans/plan-limits.js';
import { QuotasService } from '../plans/quotas.service.js';
import type { TestOverviewDto, TestResultDto, TestResultsQueryDto } from './dto/test-overview.dto.js';
import { DURATION_MINUTES, POINTS_PER_QUESTION, QUESTION_COUNT } from './test-rules.js';
import { TestSubmissionsService } from './test-submissions.service.js';

@Injectable()
export class TestOverviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly quotasService: QuotasService,
    private readonly submissionsService: TestSubmissionsService,
  ) {}

  async getOverview(candidate: SessionUser): Promise<TestOverviewDto> {
    await this.submissionsService.submitOverdueAttempts(candidate.id);
    const { manager } = this.dataSource;
    const [trackScores, openAttempts, quotas] = await Promise.all([
      manager.findBy(TrackScore, { candidateId: candidate.id }),
      manager.findBy(TestAttempt, { candidateId: candidate.id, submittedAt: IsNull() }),
      this.quotasService.getTestQuotas(manager, candidate),
    ]);
    const items = TRACKS.map((track) => {
      const trackScore = trackScores.find((score) => score.track === track);
      return {
        track,
        bestScore: trackScore?.bestScore ?? null,
        attemptCount: trackScore?.attemptCount ?? 0,
        quota: quotas[track],
        openAttemptId: openAttempts.find((attempt) => attempt.track === track)?.id ?? null,
      };
    });
    const limits = PLAN_LIMITS.testAttempts;
    return {
      items,
      questionCount: QUESTION_COUNT,
      pointsPerQuestion: POINTS_PER_QUESTION,
      durationMinutes: DURATION_MINUTES,
      upgradeLimit: limits.premium > limits[candidate.plan] ? limits.premium : null,
    };
  }

  /** Lists the submitted attempts on a track, newest first. */
  async listResults(candidateId: string, { track, cursor, limit }: TestResultsQueryDto): Promise<Page<TestResultDto>> {
    const lastAttemptId = decodeCursor(cursor, z.uuid());
    await this.submissionsService.submitOverdueAttempts(candidateId);
    const rows = await this.dataSource.query<TestResultDto[]>(
      `SELECT id, score, points_gained AS "pointsGained", submitted_at AS "submittedAt" FROM test_attempts
       WHERE candidate_id = $1 AND track = $2 AND submitted_at IS NOT NULL
         AND ($3::uuid IS NULL OR (started_at, id) < (SELECT started_at, id FROM test_attempts WHERE id = $3 AND candidate_id = $1))
       ORDER BY started_at DESC, id DESC LIMIT $4`,
      [candidateId, track, lastAttemptId ?? null, limit + 1],
    );
    return createPage(rows, limit, (row) => row.id);
  }
}
