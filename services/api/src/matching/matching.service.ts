import { Injectable, Logger } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { queryPrepared } from '../database/query-prepared.js';
import { buildMatchCandidateSql } from './match-candidate-sql.js';
import type { CandidateTable } from './scoring/candidate-analysis.js';
import type { Features } from './scoring/feature-table.js';
import type { JobAttributes, JobTable } from './scoring/job-analysis.js';
import type { MatchCandidate, MatchJob } from './scoring/match-inputs.js';
import type { MatchResult } from './scoring/match-reason.js';
import { createJobTable, MatchScorer } from './scoring/match-scorer.js';
import { RowScorer, type ScorerOptions } from './scoring/row-scorer.js';

export interface MatchInputs {
  job: MatchJob;
  candidate: MatchCandidate;
}

/** An SQL expression for a `MatchJob` as JSON, in a query that reads `jobs`. */
export const MATCH_JOB_SQL = `json_build_object(
  'title', jobs.title, 'description', jobs.description, 'location', jobs.location, 'remote', jobs.remote, 'skills', jobs.skills
)`;

/** Selects `MatchInputs` in a query that reads `jobs`. `candidateId` is an SQL expression. */
export function buildMatchInputsSql(candidateId: string): string {
  return `${MATCH_JOB_SQL} AS job, ${buildMatchCandidateSql(candidateId)} AS candidate`;
}

@Injectable()
export class MatchingService {
  private readonly logger = new Logger(MatchingService.name);
  private readonly scorerOptions: ScorerOptions = { onFitError: (error) => this.logger.error(error) };

  constructor(private readonly clock: Clock) {}

  createScorer(candidate: MatchCandidate, jobs: JobTable): MatchScorer {
    return new MatchScorer(candidate, jobs, this.scorerOptions);
  }

  createCandidatesScorer(job: Features<JobAttributes>, candidates: CandidateTable): RowScorer {
    return RowScorer.createForCandidates(job, candidates, this.scorerOptions);
  }

  /** Returns the candidate's match for each of `jobs`, in their order. */
  scoreJobs(candidate: MatchCandidate, jobs: MatchJob[]): MatchResult[] {
    const scorer = this.createScorer(candidate, createJobTable(jobs));
    return jobs.map((_, row) => scorer.getResult(row));
  }

  /** Computes the `Match` rows of the applications from the current job and profile, and inserts or replaces them. */
  async storeMatches(manager: EntityManager, applicationIds: string[]): Promise<void> {
    const applications = await queryPrepared<MatchInputs & { id: string }>(
      manager,
      `SELECT applications.id, ${buildMatchInputsSql('applications.candidate_id')}
       FROM applications JOIN jobs ON jobs.id = applications.job_id
       WHERE applications.id = ANY($1) AND applications.candidate_id IS NOT NULL`,
      [applicationIds],
    );
    await this.storeMatchesFromInputs(manager, applications);
  }

  /** Does the same for a caller that has read the inputs of each application `id` in this transaction. */
  async storeMatchesFromInputs(manager: EntityManager, applications: (MatchInputs & { id: string })[]): Promise<void> {
    const matches = applications.map(({ id, candidate, job }) => {
      const [{ score, recruiterReason }] = this.scoreJobs(candidate, [job]);
      return { id, score, reason: recruiterReason };
    });
    await queryPrepared(
      manager,
      `INSERT INTO matches (application_id, score, reason, job_id, computed_at)
       SELECT input.*, (SELECT job_id FROM applications WHERE id = input.id), $2
       FROM json_to_recordset($1) AS input (id uuid, score int, reason text)
       ON CONFLICT (application_id) DO UPDATE SET score = excluded.score, reason = excluded.reason, computed_at = excluded.computed_at`,
      [JSON.stringify(matches), this.clock.now()],
    );
  }

  /** Every writer of several matches locks them in this order, so that two cannot deadlock. */
  async lockMatches(manager: EntityManager, applicationIds: string[]): Promise<void> {
    await queryPrepared(
      manager,
      'SELECT FROM matches WHERE application_id = ANY ($1) ORDER BY application_id FOR UPDATE',
      [applicationIds],
    );
  }

  async deleteMatches(manager: EntityManager, applicationIds: string[]): Promise<void> {
    await this.lockMatches(manager, applicationIds);
    await manager.query('DELETE FROM matches WHERE application_id = ANY ($1)', [applicationIds]);
  }
}
