import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { type Plan, TRACKS } from '../common/enums.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';
import { Enrollment, TrainingPath } from '../database/entities/index.js';
import { PLAN_LIMITS } from '../plans/plan-limits.js';
import { RANK_POINTS } from '../rankings/rank-points.js';
import type { TrainingPathDto, TrainingPathPageDto } from './dto/training.dto.js';
import { findNextWeek, getTargetDate } from './schedule.js';

@Injectable()
export class TrainingPathsService {
  constructor(
    private readonly dataSource: DataSource,
    @InjectConfig() private readonly config: Config,
  ) {}

  async listPaths(user: SessionUser): Promise<TrainingPathPageDto> {
    const paths = await this.dataSource.manager.find(TrainingPath);
    const enrollments = await this.dataSource.manager.findBy(Enrollment, { candidateId: user.id });
    const items = paths
      .sort((first, second) => TRACKS.indexOf(first.track) - TRACKS.indexOf(second.track))
      .map((path) => this.toDto(path, enrollments.find(({ pathId }) => pathId === path.id) ?? null, user.plan));
    return { items, nextCursor: null };
  }

  async describePath(user: SessionUser, pathId: string): Promise<TrainingPathDto> {
    const path = await this.getPath(pathId);
    return this.toDto(
      path,
      await this.dataSource.manager.findOneBy(Enrollment, { candidateId: user.id, pathId }),
      user.plan,
    );
  }

  async getPath(id: string): Promise<TrainingPath> {
    const path = await this.dataSource.manager.findOneBy(TrainingPath, { id });
    if (!path) throw new NotFoundError('Training path', id);
    return path;
  }

  private toDto(path: TrainingPath, enrollment: Enrollment | null, plan: Plan): TrainingPathDto {
    const labsDone = enrollment?.labsDone ?? [];
    return {
      id: path.id,
      track: path.track,
      title: path.title,
      description: path.description,
      monthTitles: path.monthTitles,
      modules: path.modules.map(({ week, title, minutes, skills }) => ({
        week,
        title,
        minutes,
        skills,
        done: labsDone.includes(week),
        locked: week > PLAN_LIMITS.trainingWeeks[plan],
        targetDate: enrollment?.state === 'active' ? getTargetDate(enrollment, week, this.config.TIME_ZONE) : null,
      })),
      enrollment: enrollment && { state: enrollment.state, startedAt: enrollment.startedAt, labsDone },
      nextWeek: findNextWeek(labsDone),
      labPoints: RANK_POINTS.lab,
      completionPoints: RANK_POINTS.completedPath,
    };
  }
}
