import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { Clock } from '../common/clock.js';
import { type Config, InjectConfig } from '../config/config.js';
import { Enrollment } from '../database/entities/index.js';
import { UsersService } from '../users/users.service.js';
import type { TrainingPathDto } from './dto/training.dto.js';
import { findNextWeek, getResumedOffsetDays } from './schedule.js';
import { TrainingPathsService } from './training-paths.service.js';

@Injectable()
export class EnrollmentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    @InjectConfig() private readonly config: Config,
    private readonly usersService: UsersService,
    private readonly pathsService: TrainingPathsService,
  ) {}

  /** Starts the path, or resumes it if it was dropped. */
  async enrollInPath(user: SessionUser, pathId: string): Promise<TrainingPathDto> {
    await this.pathsService.getPath(pathId);
    await this.dataSource.transaction(async (manager) => {
      await manager.save(this.activateEnrollment(await this.lockEnrollment(manager, user.id, pathId)));
    });
    return this.pathsService.describePath(user, pathId);
  }

  async dropPath(user: SessionUser, pathId: string): Promise<TrainingPathDto> {
    await this.dataSource.manager.update(
      Enrollment,
      { candidateId: user.id, pathId, state: 'active' },
      { state: 'dropped' },
    );
    return this.pathsService.describePath(user, pathId);
  }

  /** Also starts or resumes the path. Does nothing if the week is already done. */
  async recordLab(manager: EntityManager, candidateId: string, pathId: string, week: number): Promise<void> {
    const enrollment = await this.lockEnrollment(manager, candidateId, pathId);
    if (enrollment.labsDone.includes(week)) return;
    this.activateEnrollment(enrollment);
    enrollment.labsDone = [...enrollment.labsDone, week].sort((first, second) => first - second);
    if (findNextWeek(enrollment.labsDone) === null) enrollment.state = 'completed';
    await manager.save(enrollment);
  }

  /** Returns the stored enrollment, or a new unsaved one. */
  private async lockEnrollment(manager: EntityManager, candidateId: string, pathId: string): Promise<Enrollment> {
    await this.usersService.lockUser(manager, candidateId);
    const enrollment = await manager.findOneBy(Enrollment, { candidateId, pathId });
    return (
      enrollment ??
      manager.create(Enrollment, {
        candidateId,
        pathId,
        state: 'active',
        labsDone: [],
        startedAt: this.clock.now(),
        scheduleOffsetDays: 0,
      })
    );
  }

  private activateEnrollment(enrollment: Enrollment): Enrollment {
    if (enrollment.state === 'dropped') {
      enrollment.state = 'active';
      enrollment.scheduleOffsetDays = getResumedOffsetDays(enrollment, this.clock.now(), this.config.TIME_ZONE);
    }
    return enrollment;
  }
}
