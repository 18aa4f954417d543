import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Disk } from 'flydrive';
import { DataSource, type EntityManager } from 'typeorm';
import { NotFoundError } from '../common/errors/api-error.js';
import { Company } from '../database/entities/index.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { StoredFilesService } from '../storage/stored-files.service.js';
import { TaskQueue } from '../tasks/task-queue.js';
import { UsersService } from '../users/users.service.js';
import { CompaniesService } from './companies.service.js';
import type { CompanyDto } from './dto/company.dto.js';
import { createLogoImage } from './logo-image.js';
import { getLogoKey } from './logo-url.js';

@Injectable()
export class LogosService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly disk: Disk,
    private readonly companiesService: CompaniesService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly storedFilesService: StoredFilesService,
    private readonly taskQueue: TaskQueue,
    private readonly usersService: UsersService,
  ) {}

  async uploadLogo(ownerId: string, upload: Buffer): Promise<CompanyDto> {
    await this.rateLimitsService.countRequest('uploadsPerUser', ownerId);
    const image = await createLogoImage(upload);
    const logoKey = getLogoKey(randomUUID());
    await this.storedFilesService.replaceFile(logoKey, image, (manager) => this.swapLogoKey(manager, ownerId, logoKey));
    return this.companiesService.getOwnCompany(ownerId);
  }

  async deleteLogo(ownerId: string): Promise<CompanyDto> {
    await this.dataSource.transaction(async (manager) => {
      const previousKey = await this.swapLogoKey(manager, ownerId, null);
      if (previousKey) await this.taskQueue.enqueue(manager, 'delete-files', { keys: [previousKey] });
    });
    return this.companiesService.getOwnCompany(ownerId);
  }

  async readLogo(logoId: string): Promise<Uint8Array> {
    const logoKey = getLogoKey(logoId);
    if (!(await this.disk.exists(logoKey))) throw new NotFoundError('Logo', logoId);
    return this.disk.getBytes(logoKey);
  }

  /** Returns the previous key. */
  private async swapLogoKey(manager: EntityManager, ownerId: string, logoKey: string | null): Promise<string | null> {
    await this.usersService.lockUser(manager, ownerId);
    const company = await manager.findOneBy(Company, { ownerId });
    if (!company) throw new NotFoundError('Company with owner_id', ownerId);
    await manager.update(Company, company.id, { logoKey });
    return company.logoKey;
  }
}
