import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { Company } from '../database/entities/index.js';
import { queryPrepared } from '../database/query-prepared.js';
import { TaskQueue } from '../tasks/task-queue.js';
import { UsersService } from '../users/users.service.js';
import { buildCompanyRowSql, type CompanyRow, toCompanyDto } from './company-rows.js';
import type { CompanyDto, SaveCompanyDto } from './dto/company.dto.js';

const DELETED_COMPANY_NAME = 'Deleted company';

@Injectable()
export class CompaniesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly taskQueue: TaskQueue,
    private readonly usersService: UsersService,
  ) {}

  getCompany(companyId: string): Promise<CompanyDto> {
    return this.getCompanyBy('id', companyId);
  }

  getOwnCompany(ownerId: string): Promise<CompanyDto> {
    return this.getCompanyBy('owner_id', ownerId);
  }

  async saveCompany(ownerId: string, { name, website = null, sizeBand }: SaveCompanyDto): Promise<CompanyDto> {
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockUser(manager, ownerId);
      const company = await manager.findOneBy(Company, { ownerId });
      if (company) await manager.update(Company, company.id, { name, website, sizeBand });
      else await manager.insert(Company, { ownerId, name, website, sizeBand, createdAt: this.clock.now() });
      if (company && company.name !== name) {
        await this.taskQueue.enqueue(manager, 'reindex-company-jobs', { recruiterId: ownerId });
      }
    });
    return this.getOwnCompany(ownerId);
  }

  /** Keeps the row, because applicants' timelines refer to it. */
  async anonymizeCompany(manager: EntityManager, ownerId: string): Promise<void> {
    const company = await manager.findOneBy(Company, { ownerId });
    if (!company) return;
    await manager.update(Company, company.id, { name: DELETED_COMPANY_NAME, website: null, logoKey: null });
    if (company.logoKey) await this.taskQueue.enqueue(manager, 'delete-files', { keys: [company.logoKey] });
  }

  private async getCompanyBy(column: 'id' | 'owner_id', id: string): Promise<CompanyDto> {
    const [row] = await queryPrepared<{ company: CompanyRow }>(
      this.dataSource.manager,
      `SELECT ${buildCompanyRowSql('$2')} AS company FROM companies WHERE companies.${column} = $1`,
      [id, this.clock.now()],
    );
    if (!row) throw new NotFoundError(`Company with ${column}`, id);
    return toCompanyDto(row.company);
  }
}
