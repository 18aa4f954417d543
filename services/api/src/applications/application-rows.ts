import type { ApplicationStatus } from '../common/enums.js';
import { getReplyCutoff, UNANSWERED_STATUSES } from '../common/reply-period.js';
import { getLogoUrl } from '../companies/logo-url.js';
import type { ApplicationEvent } from '../database/entities/application.entity.js';
import type { ApplicationDto, JobAvailability } from './dto/application.dto.js';
import { STATUS_TRANSITIONS } from './status-transitions.js';

export interface ApplicationJobRow {
  jobId: string;
  title: string;
  location: string;
  remote: boolean;
  availability: JobAvailability;
  companyId: string;
  companyName: string;
  logoKey: string | null;
}

export interface ApplicationRow extends ApplicationJobRow {
  id: string;
  status: ApplicationStatus;
  coverNote: string | null;
  history: ApplicationEvent[];
  createdAt: Date | string;
  updatedAt: Date | string;
}

/** The columns of an `ApplicationJobRow`, read from `jobs` and `companies`. */
export const APPLICATION_JOB_COLUMNS_SQL = `
  jobs.id AS "jobId", jobs.title, jobs.location, jobs.remote,
  CASE WHEN jobs.deleted_at IS NOT NULL THEN 'deleted' WHEN jobs.state = 'open' THEN 'open' ELSE 'closed' END AS availability,
  companies.id AS "companyId", companies.name AS "companyName", companies.logo_key AS "logoKey"`;

/** A query for `ApplicationRow`s, to be followed by a WHERE clause. */
export const SELECT_APPLICATIONS_SQL = `
  SELECT applications.id, applications.status, applications.cover_note AS "coverNote", applications.history,
    applications.created_at AS "createdAt", applications.updated_at AS "updatedAt", ${APPLICATION_JOB_COLUMNS_SQL}
  FROM applications JOIN jobs ON jobs.id = applications.job_id JOIN companies ON companies.id = jobs.company_id`;

export function toApplicationDto(row: ApplicationRow, now: Date): ApplicationDto {
  const { id, status, coverNote, history, title, location, remote, availability } = row;
  const createdAt = new Date(row.createdAt);
  const company = { id: row.companyId, name: row.companyName, logoUrl: getLogoUrl(row.logoKey) };
  return {
    id,
    status,
    nextStatuses: STATUS_TRANSITIONS[status].candidate,
    job: { id: row.jobId, title, location, remote, availability, company },
    coverNote,
    history,
    replyOverdue: UNANSWERED_STATUSES.includes(status) && createdAt <= getReplyCutoff(now),
    createdAt,
    updatedAt: new Date(row.updatedAt),
  };
}
