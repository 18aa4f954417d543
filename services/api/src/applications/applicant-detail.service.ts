import { Injectable, type StreamableFile } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { queryPrepared } from '../database/query-prepared.js';
import { ResumesService } from '../profiles/resumes.service.js';
import { partitionJobSkills } from '../skills/skill-vocabulary.js';
import { buildCandidateProfileSql, CONTACT_SHARED_SQL } from './applicant-candidate-sql.js';
import type { ApplicantDetailDto, ApplicantMatchDto, ApplicantNoteDto } from './dto/applicant.dto.js';
import { buildOwnedJobSql } from '../jobs/job-ownership-sql.js';
import { StatusChangesService } from './status-changes.service.js';
import { createStatusEvent } from './status-event.js';
import { STATUS_TRANSITIONS } from './status-transitions.js';

interface ApplicantRow extends Omit<ApplicantDetailDto, 'match' | 'nextStatuses'> {
  jobSkills: string[];
  match: Pick<ApplicantMatchDto, 'score' | 'reason'> | null;
}

/** Takes the application's id as $1 and the recruiter's id as $2. */
const OWNED_APPLICATION_SQL = `applications.id = $1 AND jobs.id = applications.job_id AND ${buildOwnedJobSql('$2')}`;

function toApplicantDetailDto({ jobSkills, match, ...applicant }: ApplicantRow): ApplicantDetailDto {
  return {
    ...applicant,
    nextStatuses: STATUS_TRANSITIONS[applicant.status].recruiter,
    match: match && { ...match, ...partitionJobSkills(jobSkills, applicant.candidate?.skills ?? []) },
  };
}

/** One applicant, as the recruiter who owns the job sees them. */
@Injectable()
export class ApplicantDetailService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly resumesService: ResumesService,
    private readonly statusChangesService: StatusChangesService,
  ) {}

  async openApplicant(recruiterId: string, applicationId: string): Promise<ApplicantDetailDto> {
    const applicant = await this.getApplicant(recruiterId, applicationId);
    if (applicant.status !== 'applied') return applicant;

    await this.statusChangesService.advanceApplications(
      [applicationId],
      createStatusEvent({ status: 'viewed' }, this.clock.now()),
    );
    return this.getApplicant(recruiterId, applicationId);
  }

  async saveNote(recruiterId: string, applicationId: string, { note }: ApplicantNoteDto): Promise<ApplicantNoteDto> {
    // An anonymised application takes no note: the note could name its candidate.
    const [, updatedCount] = await this.dataSource.query<[unknown, number]>(
      `UPDATE applications SET recruiter_note = NULLIF($3, '') FROM jobs
       WHERE ${OWNED_APPLICATION_SQL} AND applications.candidate_id IS NOT NULL`,
      [applicationId, recruiterId, note],
    );
    if (updatedCount === 0) throw new NotFoundError('Application', applicationId);
    return { note };
  }

  async downloadResume(recruiterId: string, applicationId: string): Promise<StreamableFile> {
    const [application] = await queryPrepared<{ candidateId: string }>(
      this.dataSource.manager,
      `SELECT applications.candidate_id AS "candidateId" FROM applications, jobs
       WHERE ${OWNED_APPLICATION_SQL} AND ${CONTACT_SHARED_SQL} AND applications.candidate_id IS NOT NULL`,
      [applicationId, recruiterId],
    );
    if (!application) throw new NotFoundError('Résumé of application', applicationId);
    return this.resumesService.downloadResume(application.candidateId);
  }

  private async getApplicant(recruiterId: string, applicationId: string): Promise<ApplicantDetailDto> {
    const [row] = await queryPrepared<ApplicantRow>(
      this.dataSource.manager,
      `SELECT applications.id, applications.status, applications.history, applications.cover_note AS "coverNote",
         COALESCE(applications.recruiter_note, '') AS note,
         jobs.id AS "jobId", jobs.title AS "jobTitle", jobs.skills AS "jobSkills",
         (SELECT json_build_object('score', score, 'reason', reason) FROM matches WHERE application_id = applications.id) AS match,
         ${buildCandidateProfileSql('$3')} AS candidate
       FROM applications, jobs WHERE ${OWNED_APPLICATION_SQL}`,
      [applicationId, recruiterId, this.clock.now()],
    );
    if (!row) throw new NotFoundError('Application', applicationId);
    return toApplicantDetailDto(row);
  }
}
