import { isDeepStrictEqual } from 'node:util';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ArrayOverlap, DataSource, type EntityManager } from 'typeorm';
import { type Track, TRACKS } from '../common/enums.js';
import { ContentImporters } from '../content/content-importers.js';
import { Enrollment, TrainingPath } from '../database/entities/index.js';
import { TaskQueue } from '../tasks/task-queue.js';
import { buildPathRecord, loadShippedDefinition, type PathDefinition, toDefinition } from './path-definition.js';

/** The operator's view of the paths. */
@Injectable()
export class PathEditorService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly contentImporters: ContentImporters,
    private readonly taskQueue: TaskQueue,
  ) {}

  onModuleInit(): void {
    this.contentImporters.registerImporter('training paths', () => this.insertShippedPaths());
  }

  async listDefinitions(): Promise<PathDefinition[]> {
    return (await this.dataSource.manager.find(TrainingPath, { order: { track: 'ASC' } })).map(toDefinition);
  }

  async getDefinition(track: string): Promise<PathDefinition> {
    const definition = (await this.listDefinitions()).find((candidate) => candidate.track === track);
    if (!definition) throw new Error(`No path has the track "${track}". Run "paths list" to see the tracks.`);
    return definition;
  }

  /** Validates `definition`, then creates or replaces its track's path. Enrollments keep their weeks. */
  async saveDefinition(definition: unknown): Promise<Track> {
    const record = buildPathRecord(definition);
    await this.dataSource.transaction(async (manager) => {
      const previousPath = await manager.findOneBy(TrainingPath, { track: record.track });
      await manager.upsert(TrainingPath, record, ['track']);
      if (previousPath) await this.refreshAffectedMatches(manager, previousPath, record.modules);
    });
    return record.track;
  }

  private async refreshAffectedMatches(
    manager: EntityManager,
    previousPath: TrainingPath,
    modules: TrainingPath['modules'],
  ): Promise<void> {
    const changedWeeks = modules
      .filter(({ skills }, index) => !isDeepStrictEqual(skills, previousPath.modules[index].skills))
      .map(({ week }) => week);
    for (const { candidateId } of await manager.findBy(Enrollment, {
      pathId: previousPath.id,
      labsDone: ArrayOverlap(changedWeeks),
    })) {
      await this.taskQueue.enqueue(manager, 'recompute-candidate-matches', { candidateId });
    }
  }

  private async insertShippedPaths(): Promise<number> {
    const records = TRACKS.map((track) => buildPathRecord(loadShippedDefinition(track)));
    const { raw } = await this.dataSource
      .createQueryBuilder()
      .insert()
      .into(TrainingPath)
      .values(records)
      .orIgnore()
      .execute();
    return raw.length;
  }
}
