import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { DataSource, Equal, MoreThan } from 'typeorm';
import { CandidateProfile } from '../database/entities/index.js';
import { getCityKeys } from './city-vocabulary.js';
import { getSkillKey } from './skill-vocabulary.js';

const BATCH_SIZE = 1000;

/** Profiles store the comparison keys of their skills and city for filters; a vocabulary change can alter those. */
@Injectable()
export class ProfileKeysService {
  constructor(private readonly dataSource: DataSource) {}

  async refreshProfileKeys(): Promise<void> {
    let profiles: CandidateProfile[] = [];
    do {
      const lastId = profiles.at(-1)?.userId;
      profiles = await this.dataSource.manager.find(CandidateProfile, {
        where: lastId ? { userId: MoreThan(lastId) } : {},
        order: { userId: 'ASC' },
        take: BATCH_SIZE,
      });
      for (const profile of profiles) await this.refreshKeys(profile);
    } while (profiles.length === BATCH_SIZE);
  }

  private async refreshKeys({ userId, skills, city, skillKeys, cityKeys }: CandidateProfile): Promise<void> {
    const currentKeys = { skillKeys: skills.map(getSkillKey), cityKeys: getCityKeys(city) };
    if (isDeepStrictEqual(currentKeys, { skillKeys, cityKeys })) return;
    // A profile that was edited meanwhile already has current keys, and does not match this condition.
    await this.dataSource.manager.update(CandidateProfile, { userId, city, skills: Equal(skills) }, currentKeys);
  }
}
