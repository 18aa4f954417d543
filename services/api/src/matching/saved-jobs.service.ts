import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { createPage, decodeCursor, type PageQueryDto, timeAndIdCursorSchema } from '../common/pagination.js';
import { SavedJob } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { JOB_COLUMNS_SQL, type JobRow, toJobSummaryDto } from '../jobs/job-rows.js';
import { IS_APPLIED_SQL, IS_PUBLISHED_SQL } from './candidate-job-sql.js';
import type { SavedJobPageDto } from './dto/match.dto.js';
import { buildMatchCandidateSql } from './match-candidate-sql.js';
import { MatchingService } from './matching.service.js';
import type { MatchCandidate } from './scoring/match-inputs.js';

interface SavedJobRow extends JobRow {
  savedAt: Date;
  applied: boolean;
  candidate: MatchCandidate;
}

@Injectable()
export class SavedJobsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly matchingService: MatchingService,
  ) {}

  /** Lists the most recently saved job first. A closed job stays in the list. */
  async listSavedJobs(candidateId: string, { cursor, limit }: PageQueryDto): Promise<SavedJobPageDto> {
    const [afterSavedAt, afterJobId] = decodeCursor(cursor, timeAndIdCursorSchema) ?? [null, null];
    const rows = await queryPrepared<SavedJobRow>(
      this.dataSource.manager,
      `SELECT ${JOB_COLUMNS_SQL}, saved.created_at AS "savedAt", ${IS_APPLIED_SQL} AS applied,
         ${buildMatchCandidateSql('$1')} AS candidate
       FROM saved_jobs saved JOIN jobs ON jobs.id = saved.job_id JOIN companies ON companies.id = jobs.company_id
       WHERE saved.candidate_id = $1 AND ${IS_PUBLISHED_SQL}
         AND NOT EXISTS (SELECT FROM hidden_companies WHERE candidate_id = $1 AND company_id = jobs.company_id)
         AND ($2::timestamptz IS NULL OR (saved.created_at, saved.job_id) < ($2, $3))
       ORDER BY saved.created_at DESC, saved.job_id DESC LIMIT $4`,
      [candidateId, afterSavedAt, afterJobId, limit + 1],
    );
    const { items, nextCursor } = createPage(rows, limit, (row) => [row.savedAt, row.id]);
    const matches = items.length > 0 ? this.matchingService.scoreJobs(items[0].candidate, items) : [];
    return {
      items: items.map((row, index) => {
        const { score, reason } = matches[index];
        return { job: toJobSummaryDto(row), score, reason, applied: row.applied, saved: true };
      }),
      nextCursor,
    };
  }

  async saveJob(candidateId: string, jobId: string): Promise<void> {
    const [job] = await queryPrepared<unknown>(
      this.dataSource.manager,
      `SELECT id FROM jobs WHERE id = $1 AND ${IS_PUBLISHED_SQL}`,
      [jobId],
    );
    if (!job) throw new NotFoundError('Job', jobId);
    const savedJob = { candidateId, jobId, createdAt: this.clock.now() };
    await this.dataSource.createQueryBuilder().insert().into(SavedJob).values(savedJob).orIgnore().execute();
  }

  async unsaveJob(candidateId: string, jobId: string): Promise<void> {
    await this.dataSource.manager.delete(SavedJob, { candidateId, jobId });
  }
}
