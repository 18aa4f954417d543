import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { RewardSetting } from '../database/entities/index.js';

const DEFAULT_REFERRAL_POINTS = 100;
const SETTING_ID = 1;

@Injectable()
export class RewardSettingsService {
  async getReferralPoints(manager: EntityManager): Promise<number> {
    const setting = await manager.findOneBy(RewardSetting, { id: SETTING_ID });
    return setting?.referralPoints ?? DEFAULT_REFERRAL_POINTS;
  }

  async setReferralPoints(manager: EntityManager, referralPoints: number): Promise<void> {
    await manager.upsert(RewardSetting, { id: SETTING_ID, referralPoints }, ['id']);
  }
}
