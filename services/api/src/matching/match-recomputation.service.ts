import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { MatchVersion } from '../database/entities/index.js';
import { NIL_UUID } from '../database/nil-uuid.js';
import { queryPrepared } from '../database/query-prepared.js';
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
    this.taskWorker.registerHandler('recompute-job-matches', ({ jobId }) =>
      this.recomputeMatches('job_id = $1', [jobId]),
    );
    this.taskWorker.registerHandler('recompute-candidate-matches', ({ candidateId }) =>
      this.recomputeMatches('candidate_id = $1', [candidateId]),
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
      await this.recomputeMatches('true', []);
    }
    await manager.upsert(MatchVersion, { id: 1, version: CURRENT_VERSION }, ['id']);
  }

  /** `condition` selects rows of `applications`, and `values` are its parameters. */
  private async recomputeMatches(condition: string, values: string[]): Promise<void> {
    let applicationIds: string[] = [];
    do {
      const applications = await queryPrepared<{ id: string }>(
        this.dataSource.manager,
        `SELECT id FROM applications WHERE ${condition} AND id > $${values.length + 1} ORDER BY id LIMIT ${BATCH_SIZE}`,
        [...values, applicationIds.at(-1) ?? NIL_UUID],
      );
      applicationIds = applications.map((application) => application.id);
      if (applicationIds.length > 0) await this.recomputeBatch(applicationIds);
    } while (applicationIds.length === BATCH_SIZE);
  }

  private async recomputeBatch(applicationIds: string[]): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      // Locked before the inputs are read; otherwise a slower task could overwrite a newer score with an older one.
      await this.matchingService.lockMatches(manager, applicationIds);
      await this.matchingService.storeMatches(manager, applicationIds);
    });
  }
}
