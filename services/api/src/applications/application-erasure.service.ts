import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { MatchingService } from '../matching/matching.service.js';
import { lockApplications } from './application-locks.js';
import { type StatusChange, StatusChangesService } from './status-changes.service.js';

const HISTORY_WITHOUT_TEXT_SQL = `(
  SELECT jsonb_agg(event - 'message' - 'interview' ORDER BY index)
  FROM jsonb_array_elements(history) WITH ORDINALITY AS events (event, index)
)`;

/** Removes a deleted account's personal data from applications, which outlive the account. */
@Injectable()
export class ApplicationErasureService {
  constructor(
    private readonly matchingService: MatchingService,
    private readonly statusChangesService: StatusChangesService,
  ) {}

  /** Also withdraws the active applications. The caller emits the returned changes after the commit. */
  async anonymizeCandidateApplications(manager: EntityManager, candidateId: string): Promise<StatusChange[]> {
    await lockApplications(manager, 'candidate_id', [candidateId]);
    const changes = await this.statusChangesService.withdrawCandidateApplications(manager, candidateId);
    const [applications] = await manager.query<[{ id: string }[], number]>(
      `UPDATE applications
       SET candidate_id = NULL, cover_note = NULL, recruiter_note = NULL, history = ${HISTORY_WITHOUT_TEXT_SQL}
       WHERE candidate_id = $1 RETURNING id`,
      [candidateId],
    );
    await this.matchingService.deleteMatches(
      manager,
      applications.map(({ id }) => id),
    );
    return changes;
  }

  /** Erases the recruiter's notes, messages and interview details from the applications to `jobIds`. */
  async eraseRecruiterText(manager: EntityManager, jobIds: string[]): Promise<void> {
    await lockApplications(manager, 'job_id', jobIds);
    await manager.query(
      `UPDATE applications SET recruiter_note = NULL, history = ${HISTORY_WITHOUT_TEXT_SQL} WHERE job_id = ANY ($1)`,
      [jobIds],
    );
  }
}
