import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { type Track, TRACKS } from '../common/enums.js';
import { ContentImporters } from '../content/content-importers.js';
import { TrainingPath } from '../database/entities/index.js';
import { buildPathRecord, loadShippedDefinition, type PathDefinition, toDefinition } from './path-definition.js';

/** The operator's view of the paths. */
@Injectable()
export class PathEditorService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly contentImporters: ContentImporters,
  ) {}

  onModuleInit(): void {
    this.contentImporters.registerImporter('training paths', () => this.insertShippedPaths());
  }

  async listDefinitions(): Promise<PathDefinition[]> {
    return (await this.dataSource.manager.find(TrainingPath, { order: { track: 'ASC' } })).map(toDefinition);
  }

  async getDefinition(track: string): Promise<PathDefinition> {
    const definition = (await this.listDefinitions()).find((path) => path.track === track);
    if (!definition) throw new Error(`No path has the track "${track}". Run "paths list" to see the tracks.`);
    return definition;
  }

  /** Validates `definition`, then creates or replaces its track's path. Enrollments keep their weeks. */
  async saveDefinition(definition: unknown): Promise<Track> {
    const record = buildPathRecord(definition);
    await this.dataSource.manager.upsert(TrainingPath, record, ['track']);
    return record.track;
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
