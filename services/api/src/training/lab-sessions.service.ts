import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';
import { LabTokens } from '../lab-server/lab-tokens.js';
import { assertWithinPlanLimit } from '../plans/plan-limits.js';
import { RankingsService } from '../rankings/rankings.service.js';
import { TaskQueue } from '../tasks/task-queue.js';
import type { LabCompletionDto, LabSessionDto, ModuleParamsDto } from './dto/training.dto.js';
import { EnrollmentsService } from './enrollments.service.js';
import { TrainingPathsService } from './training-paths.service.js';

@Injectable()
export class LabSessionsService {
  private readonly labTokens: LabTokens;

  constructor(
    private readonly dataSource: DataSource,
    clock: Clock,
    @InjectConfig() private readonly config: Config,
    private readonly taskQueue: TaskQueue,
    private readonly rankingsService: RankingsService,
    private readonly pathsService: TrainingPathsService,
    private readonly enrollmentsService: EnrollmentsService,
  ) {
    this.labTokens = new LabTokens(config.LAB_SECRET_KEY, clock);
  }

  async createSession(user: SessionUser, { id, week }: ModuleParamsDto): Promise<LabSessionDto> {
    const path = await this.pathsService.getPath(id);
    assertWithinPlanLimit('trainingWeeks', user.plan, week - 1);
    const { labUrl } = path.modules[week - 1];
    const token = await this.labTokens.signToken('access', { candidateId: user.id, pathId: path.id, week, labUrl });
    return { url: new URL(labUrl, this.config.LAB_PUBLIC_URL).href, token };
  }

  /** The plan is not checked again, so a lab that was opened before the plan expired still counts. */
  async completeLab(user: SessionUser, { id, week }: ModuleParamsDto, completion: string): Promise<LabCompletionDto> {
    const claims = await this.labTokens.verifyToken('completion', completion);
    if (claims?.candidateId !== user.id || claims.pathId !== id || claims.week !== week) {
      throw new ApiError(
        'invalid_lab_completion',
        `The completion is invalid, expired or not for week ${week} of path "${id}"`,
      );
    }
    const { pointsGained, previousRank, rank } = await this.dataSource.transaction(async (manager) => {
      await this.enrollmentsService.recordLab(manager, user.id, id, week);
      await this.taskQueue.enqueueUnique(manager, 'recompute-candidate-matches', { candidateId: user.id });
      return this.rankingsService.refreshPoints(manager, user.id);
    });
    return { path: await this.pathsService.describePath(user, id), pointsGained, previousRank, rank };
  }
}
