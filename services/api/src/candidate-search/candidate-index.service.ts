import { Injectable, Logger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { queryPrepared } from '../database/query-prepared.js';
import { buildMatchCandidateSql } from '../matching/match-candidate-sql.js';
import { findCandidateChanges } from '../users/candidate-changes.js';
import { CandidateIndex, type IndexedCandidate } from './candidate-index.js';
import { IS_SEARCHABLE_SQL } from './candidate-sql.js';

const BATCH_SIZE = 500;

/** Keeps this replica's index of searchable candidates current, by loading those who changed since its last read. */
@Injectable()
export class CandidateIndexService {
  private readonly logger = new Logger(CandidateIndexService.name);
  private readonly index = new CandidateIndex((error) => this.logger.error(error));
  private snapshot: string | null = null;
  private latestLoad: Promise<void> = Promise.resolve();
  private isLoadQueued = false;

  constructor(private readonly dataSource: DataSource) {}

  /** Returns the index once it holds every change committed before this call. It may change at the caller's next `await`. */
  async getIndex(): Promise<CandidateIndex> {
    // A running load may have read its changes before this call, so callers share the load that follows it.
    if (!this.isLoadQueued) this.latestLoad = this.loadChangesAfter(this.latestLoad);
    await this.latestLoad;
    return this.index;
  }

  private async loadChangesAfter(previousLoad: Promise<void>): Promise<void> {
    this.isLoadQueued = true;
    await Promise.allSettled([previousLoad]);
    this.isLoadQueued = false;

    const { candidateIds, hasPurge, snapshot } = await findCandidateChanges(this.dataSource.manager, this.snapshot);
    if (hasPurge) this.index.rows.retainRows(new Set(await this.findOptedInIds()));
    const outdatedIds = this.snapshot ? candidateIds : await this.findOptedInIds();
    for (let start = 0; start < outdatedIds.length; start += BATCH_SIZE)
      await this.loadCandidates(outdatedIds.slice(start, start + BATCH_SIZE));
    this.snapshot = snapshot;
  }

  private async findOptedInIds(): Promise<string[]> {
    const [{ ids }] = await this.dataSource.query<{ ids: string[] }[]>(
      'SELECT to_json(ARRAY(SELECT user_id FROM candidate_profiles WHERE searchable)) AS ids',
    );
    return ids;
  }

  private async loadCandidates(candidateIds: string[]): Promise<void> {
    const rows = await queryPrepared<IndexedCandidate>(
      this.dataSource.manager,
      `SELECT profile.user_id AS id, ${buildMatchCandidateSql('profile.user_id')} AS candidate,
         points, floor(extract(epoch FROM reached_at) * 1000)::float8 AS "reachedAtMs"
       FROM candidate_profiles profile LEFT JOIN rank_standings ON candidate_id = profile.user_id AND track = 'overall'
       WHERE profile.user_id = ANY ($1) AND ${IS_SEARCHABLE_SQL}`,
      [candidateIds],
    );
    const searchableIds = new Set(rows.map(({ id }) => id));
    for (const id of candidateIds) if (!searchableIds.has(id)) this.index.rows.removeRow(id);
    for (const row of rows) this.index.setCandidate(row);
  }
}
