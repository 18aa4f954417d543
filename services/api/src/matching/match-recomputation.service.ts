import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type FindOptionsWhere, In, MoreThan } from 'typeorm';
import { Application, Match, MatchVersion } from '../database/entities/index.js';
import { ProfileKeysService } from '../skills/profile-keys.service.js';
import { computeVocabularyHash } from '../skills/vocabulary-files.js';
import { TaskWorker } from '../tasks/task-worker.js';
import { MatchingService } from './matching.service.js';
import { FIT_FUNCTION_VERSION } from './scoring/fit-function.js';

const BATCH_SIZE = 100;
const CURRENT_VERSION = `${FIT_FUNCTION_VERSION}:${computeVocabularyHash()}`;

/** Keeps the stored `Match` rows equal to what the feed would compute. */
@Injectable()
export class MatchRecomputationService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly matchingService: MatchingService,
    private readonly profileKeysService: ProfileKeysService,
    private readonly taskWorker: TaskWorker,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerHandler('recompute-job-matches', ({ jobId }) => this.recomputeMatches({ jobId }));
    this.taskWorker.registerHandler('recompute-candidate-matches', ({ candidateId }) =>
      this.recomputeMatches({ candidateId }),
    );
    this.taskWorker.registerCronHandler('recompute-outdated-matches', '*/10 * * * *', () =>
      this.recomputeOutdatedMatches(),
    );
  }

  private async recomputeOutdatedMatches(): Promise<void> {
    const { manager } = this.dataSource;
    const stored = await manager.findOneBy(MatchVersion, { id: 1 });
    if (stored?.version === CURRENT_VERSION) return;
    // Without a stored version the database is new, and every match is current.
    if (stored) {
      await this.profileKeysService.refreshProfileKeys();
      await this.recomputeMatches({});
    }
    await manager.upsert(MatchVersion, { id: 1, version: CURRENT_VERSION }, ['id']);
  }

  private async recomputeMatches(where: FindOptionsWhere<Application>): Promise<void> {
    let applicationIds: string[] = [];
    do {
      const lastId = applicationIds.at(-1);
      const applications = await this.dataSource.manager.find(Application, {
        select: { id: true },
        where: lastId ? { ...where, id: MoreThan(lastId) } : where,
        order: { id: 'ASC' },
        take: BATCH_SIZE,
      });
      applicationIds = applications.map((application) => application.id);
      await this.recomputeBatch(applicationIds);
    } while (applicationIds.length === BATCH_SIZE);
  }

  private async recomputeBatch(applicationIds: string[]): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      // Locked before the inputs are read; otherwise a slower task could overwrite a newer score with an older one.
      await manager.find(Match, {
        where: { applicationId: In(applicationIds) },
        order: { applicationId: 'ASC' },
        lock: { mode: 'pessimistic_write' },
      });
      await this.matchingService.storeMatches(manager, applicationIds);
    });
  }
}
