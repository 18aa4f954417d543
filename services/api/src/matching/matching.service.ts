import { Injectable, Logger } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { Match } from '../database/entities/index.js';
import { buildMatchCandidateSql } from './match-candidate-sql.js';
import type { JobTable } from './scoring/job-table.js';
import type { MatchCandidate, MatchJob } from './scoring/match-inputs.js';
import { createJobTable, type MatchResult, MatchScorer } from './scoring/match-scorer.js';

interface ApplicationInputs extends MatchJob {
  applicationId: string;
  candidate: MatchCandidate;
}

@Injectable()
export class MatchingService {
  private readonly logger = new Logger(MatchingService.name);

  constructor(private readonly clock: Clock) {}

  createScorer(candidate: MatchCandidate, jobs: JobTable): MatchScorer {
    return new MatchScorer(candidate, jobs, { onFitError: (error) => this.logger.error(error) });
  }

  /** Returns the candidate's match for each of `jobs`, in their order. */
  scoreJobs(candidate: MatchCandidate, jobs: MatchJob[]): MatchResult[] {
    const scorer = this.createScorer(candidate, createJobTable(jobs));
    return jobs.map((_, row) => scorer.getResult(row));
  }

  /** Returns the match of each of `candidates` for the job, in their order. */
  scoreCandidates(candidates: MatchCandidate[], job: MatchJob): MatchResult[] {
    const jobs = createJobTable([job]);
    return candidates.map((candidate) => this.createScorer(candidate, jobs).getResult(0));
  }

  /** Computes the `Match` rows of the applications from the current job and profile, and inserts or replaces them. */
  async storeMatches(manager: EntityManager, applicationIds: string[]): Promise<void> {
    const applications = await manager.query<ApplicationInputs[]>(
      `SELECT applications.id AS "applicationId", jobs.title, jobs.description, jobs.location, jobs.remote, jobs.skills,
         ${buildMatchCandidateSql('applications.candidate_id')} AS candidate
       FROM applications JOIN jobs ON jobs.id = applications.job_id
       WHERE applications.id = ANY($1) AND applications.candidate_id IS NOT NULL`,
      [applicationIds],
    );
    const computedAt = this.clock.now();
    const matches = applications.map(({ applicationId, candidate, ...job }) => {
      const [{ score, recruiterReason }] = this.scoreJobs(candidate, [job]);
      return { applicationId, score, reason: recruiterReason, computedAt };
    });
    await manager.upsert(Match, matches, ['applicationId']);
  }
}
