import { Injectable } from '@nestjs/common';
import { DataSource, Not } from 'typeorm';
import type { SessionUser } from '../../common/access.js';
import { Device, MutedPushCategory } from '../../database/entities/index.js';
import { UsersService } from '../../users/users.service.js';
import type { PushSettingDto, PushSettingsDto, RegisterDeviceDto } from '../dto/push.dto.js';
import { PUSH_CATEGORIES_BY_ROLE } from './push-rules.js';

@Injectable()
export class PushSettingsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
  ) {}

  /** Takes the token from any session that held it, and replaces the earlier token of this session. */
  async registerDevice({ id, sessionId }: SessionUser, { token, platform }: RegisterDeviceDto): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockUser(manager, id);
      await manager.delete(Device, { sessionId, token: Not(token) });
      await manager.upsert(Device, { token, platform, sessionId }, ['token']);
    });
  }

  async getSettings(user: SessionUser): Promise<PushSettingsDto> {
    const mutedRows = await this.dataSource.manager.findBy(MutedPushCategory, { userId: user.id });
    const categories = user.role ? PUSH_CATEGORIES_BY_ROLE[user.role] : [];
    return {
      items: categories.map((category) => ({ category, enabled: !mutedRows.some((row) => row.category === category) })),
    };
  }

  async updateSetting(user: SessionUser, { category, enabled }: PushSettingDto): Promise<PushSettingsDto> {
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockUser(manager, user.id);
      await manager.delete(MutedPushCategory, { userId: user.id, category });
      if (!enabled) await manager.insert(MutedPushCategory, { userId: user.id, category });
    });
    return this.getSettings(user);
  }
}
