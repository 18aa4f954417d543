import { getLogoUrl } from '../companies/logo-url.js';
import type { JobDto, JobSummaryDto } from './dto/job.dto.js';

/** Selects a `JobSummaryRow` from `jobs JOIN companies`. */
export const JOB_SUMMARY_COLUMNS_SQL = `
  jobs.id, jobs.title, jobs.location, jobs.remote, jobs.type, jobs.salary_min AS "salaryMin",
  jobs.salary_max AS "salaryMax", jobs.state, jobs.published_at AS "publishedAt",
  companies.id AS "companyId", companies.name AS "companyName", companies.logo_key AS "companyLogoKey"`;

/** Selects a `JobRow` from `jobs JOIN companies`. */
export const JOB_COLUMNS_SQL = `${JOB_SUMMARY_COLUMNS_SQL}, jobs.description, to_json(jobs.skills) AS skills, jobs.created_at AS "createdAt"`;

interface CompanyColumns {
  companyId: string;
  companyName: string;
  companyLogoKey: string | null;
}

export type JobSummaryRow = Omit<JobSummaryDto, 'company'> & CompanyColumns;
export type JobRow = Omit<JobDto, 'company'> & CompanyColumns;

export function toJobSummaryDto(row: JobSummaryRow): JobSummaryDto {
  const { id, title, location, remote, type, salaryMin, salaryMax, state, publishedAt } = row;
  const company = { id: row.companyId, name: row.companyName, logoUrl: getLogoUrl(row.companyLogoKey) };
  return { id, title, company, location, remote, type, salaryMin, salaryMax, state, publishedAt };
}

export function toJobDto(row: JobRow): JobDto {
  return { ...toJobSummaryDto(row), description: row.description, skills: row.skills, createdAt: row.createdAt };
}
