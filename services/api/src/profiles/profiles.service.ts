import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { getCalendarYear } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import { ValidationError } from '../common/errors/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';
import { CandidateProfile } from '../database/entities/index.js';
import { ReferralsService } from '../referrals/referrals.service.js';
import { canonicalizeCity, getCityKeys } from '../skills/city-vocabulary.js';
import { getSkillKey } from '../skills/skill-vocabulary.js';
import { TaskQueue } from '../tasks/task-queue.js';
import { recordCandidateChange } from '../users/candidate-changes.js';
import { UsersService } from '../users/users.service.js';
import type { ProfileDto, SaveProfileDto } from './dto/profile.dto.js';
import { getCompletionPercent, getGradYearOptions, getMissingFields } from './profile-rules.js';

const EMPTY_PROFILE: Omit<CandidateProfile, 'userId'> = {
  name: '',
  gradYear: null,
  degree: '',
  college: '',
  city: '',
  cityKeys: [],
  skills: [],
  skillKeys: [],
  bio: '',
  resumeKey: null,
  resumeFileName: null,
  resumeSizeBytes: null,
  complete: false,
  searchable: false,
};

@Injectable()
export class ProfilesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly referralsService: ReferralsService,
    private readonly taskQueue: TaskQueue,
    private readonly usersService: UsersService,
    @InjectConfig() private readonly config: Config,
  ) {}

  async getProfile(userId: string): Promise<ProfileDto> {
    return this.toProfileDto(await this.readProfile(this.dataSource.manager, userId));
  }

  saveProfile(userId: string, changes: SaveProfileDto): Promise<ProfileDto> {
    return this.dataSource.transaction(async (manager) => {
      const previousProfile = await this.lockProfile(manager, userId);
      if (changes.gradYear) this.assertValidGradYear(changes.gradYear, previousProfile.gradYear);

      const { city, skills } = { ...previousProfile, ...changes };
      const profile = await this.writeProfile(manager, {
        ...previousProfile,
        ...changes,
        city: canonicalizeCity(city),
        cityKeys: getCityKeys(city),
        skillKeys: skills.map(getSkillKey),
      });
      await recordCandidateChange(manager, userId);
      await this.taskQueue.enqueueUnique(manager, 'recompute-candidate-matches', { candidateId: userId });
      return this.toProfileDto(profile);
    });
  }

  /** Returns the profile, and serialises its writes until the transaction of `manager` ends. */
  async lockProfile(manager: EntityManager, userId: string): Promise<CandidateProfile> {
    await this.usersService.lockUser(manager, userId);
    return this.readProfile(manager, userId);
  }

  /** Stores `values` with their completeness. Call `lockProfile` first. */
  async writeProfile(manager: EntityManager, values: CandidateProfile): Promise<CandidateProfile> {
    const profile = { ...values, complete: getMissingFields(values).length === 0 };
    await manager.upsert(CandidateProfile, profile, ['userId']);
    if (profile.complete) await this.referralsService.qualifyReferral(manager, profile.userId);
    return profile;
  }

  private async readProfile(manager: EntityManager, userId: string): Promise<CandidateProfile> {
    return (await manager.findOneBy(CandidateProfile, { userId })) ?? { ...EMPTY_PROFILE, userId };
  }

  private getCurrentYear(): number {
    return getCalendarYear(this.clock.now(), this.config.TIME_ZONE);
  }

  private assertValidGradYear(gradYear: number, savedYear: number | null): void {
    const years = getGradYearOptions(this.getCurrentYear(), savedYear);
    if (!years.includes(gradYear)) throw new ValidationError({ gradYear: `Choose one of: ${years.join(', ')}.` });
  }

  private toProfileDto(profile: CandidateProfile): ProfileDto {
    const { name, gradYear, degree, college, city, skills, bio, searchable, complete } = profile;
    const { resumeFileName, resumeSizeBytes } = profile;
    const missingFields = getMissingFields(profile);
    return {
      name,
      gradYear,
      gradYearOptions: getGradYearOptions(this.getCurrentYear(), gradYear),
      degree,
      college,
      city,
      skills,
      bio,
      searchable,
      resume: resumeFileName && resumeSizeBytes ? { fileName: resumeFileName, sizeBytes: resumeSizeBytes } : null,
      complete,
      completionPercent: getCompletionPercent(missingFields),
      missingFields,
    };
  }
}
