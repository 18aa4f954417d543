import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { createPage, decodeCursor, type PageQueryDto, timeAndIdCursorSchema } from '../common/pagination.js';
import { getLogoUrl } from '../companies/logo-url.js';
import { Company, HiddenCompany } from '../database/entities/index.js';
import type { HiddenCompanyPageDto } from './dto/moderation.dto.js';

type HiddenCompanyRow = Pick<Company, 'id' | 'name' | 'logoKey'> & { hiddenAt: Date };

@Injectable()
export class HiddenCompaniesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async hideCompany(candidateId: string, companyId: string): Promise<void> {
    const { manager } = this.dataSource;
    if (!(await manager.existsBy(Company, { id: companyId }))) throw new NotFoundError('Company', companyId);
    await manager.upsert(HiddenCompany, { candidateId, companyId, createdAt: this.clock.now() }, [
      'candidateId',
      'companyId',
    ]);
  }

  async unhideCompany(candidateId: string, companyId: string): Promise<void> {
    await this.dataSource.manager.delete(HiddenCompany, { candidateId, companyId });
  }

  /** Lists the most recently hidden company first. */
  async listCompanies(candidateId: string, { cursor, limit }: PageQueryDto): Promise<HiddenCompanyPageDto> {
    const [cursorTime, cursorId] = decodeCursor(cursor, timeAndIdCursorSchema) ?? [];
    const rows = await this.dataSource.query<HiddenCompanyRow[]>(
      `SELECT companies.id, companies.name, companies.logo_key AS "logoKey", hidden.created_at AS "hiddenAt"
       FROM hidden_companies hidden JOIN companies ON companies.id = hidden.company_id
       WHERE hidden.candidate_id = $1 AND ($2::timestamptz IS NULL OR (hidden.created_at, companies.id) < ($2, $3))
       ORDER BY hidden.created_at DESC, companies.id DESC LIMIT $4`,
      [candidateId, cursorTime, cursorId, limit + 1],
    );
    const { items, nextCursor } = createPage(rows, limit, (row) => [row.hiddenAt, row.id]);
    return { items: items.map(({ id, name, logoKey }) => ({ id, name, logoUrl: getLogoUrl(logoKey) })), nextCursor };
  }
}
