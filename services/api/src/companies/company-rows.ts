import type { Company } from '../database/entities/index.js';
import type { CompanyDto, ReplyStatisticsDto } from './dto/company.dto.js';
import { getLogoUrl } from './logo-url.js';
import { buildReplyStatisticsSql } from './reply-statistics-sql.js';
import { getVerifiedDomain } from './verified-domain.js';

export interface CompanyRow extends Pick<Company, 'id' | 'name' | 'website' | 'sizeBand' | 'logoKey'> {
  ownerEmail: string | null;
  replyStatistics: ReplyStatisticsDto | null;
}

/** Returns an SQL expression for a `CompanyRow` as JSON, in a query that reads `companies`. `now` is an SQL expression. */
export function buildCompanyRowSql(now: string): string {
  return `json_build_object(
    'id', companies.id, 'name', companies.name, 'website', companies.website,
    'sizeBand', companies.size_band, 'logoKey', companies.logo_key,
    'ownerEmail', (SELECT email FROM users WHERE users.id = companies.owner_id),
    'replyStatistics', ${buildReplyStatisticsSql('companies.id', now)}
  )`;
}

export function toCompanyDto({ logoKey, ownerEmail, ...company }: CompanyRow): CompanyDto {
  return { ...company, logoUrl: getLogoUrl(logoKey), verifiedDomain: getVerifiedDomain(ownerEmail, company.website) };
}
