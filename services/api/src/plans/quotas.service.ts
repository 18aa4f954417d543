import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { getCalendarDay, getCalendarMonth } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import { type Track, TRACKS } from '../common/enums.js';
import { type Config, InjectConfig } from '../config/config.js';
import type { QuotaDto } from './dto/quota.dto.js';
import { PLAN_LIMITS } from './plan-limits.js';

type PlanHolder = Pick<SessionUser, 'id' | 'plan'>;

export function createQuota(limit: number, used: number, resetsAt: Date | null): QuotaDto {
  if (limit === Infinity) return { used, limit: null, remaining: null, resetsAt };
  return { used, limit, remaining: Math.max(0, limit - used), resetsAt };
}

/** Counts usage against plan limits. To enforce one, lock the user first, then call `assertWithinPlanLimit`. */
@Injectable()
export class QuotasService {
  constructor(
    private readonly clock: Clock,
    @InjectConfig() private readonly config: Config,
  ) {}

  async getApplicationQuota(manager: EntityManager, candidate: PlanHolder): Promise<QuotaDto> {
    const month = getCalendarMonth(this.clock.now(), this.config.TIME_ZONE);
    const [{ used }] = await manager.query<{ used: number }[]>(
      'SELECT count(*)::int AS used FROM applications WHERE candidate_id = $1 AND created_at >= $2',
      [candidate.id, month.start],
    );
    return createQuota(PLAN_LIMITS.applications[candidate.plan], used, month.end);
  }

  async getTestQuotas(manager: EntityManager, candidate: PlanHolder): Promise<Record<Track, QuotaDto>> {
    const day = getCalendarDay(this.clock.now(), this.config.TIME_ZONE);
    const attempts = await manager.query<{ track: Track }[]>(
      'SELECT track FROM test_attempts WHERE candidate_id = $1 AND started_at >= $2',
      [candidate.id, day.start],
    );
    const entries = TRACKS.map((track) => {
      const used = attempts.filter((attempt) => attempt.track === track).length;
      return [track, createQuota(PLAN_LIMITS.testAttempts[candidate.plan], used, day.end)];
    });
    return Object.fromEntries(entries) as Record<Track, QuotaDto>;
  }

  async getOpenJobQuota(manager: EntityManager, recruiter: PlanHolder): Promise<QuotaDto> {
    const [{ used }] = await manager.query<{ used: number }[]>(
      `SELECT count(*)::int AS used FROM jobs JOIN companies ON companies.id = jobs.company_id
       WHERE companies.owner_id = $1 AND jobs.state = 'open'`,
      [recruiter.id],
    );
    return createQuota(PLAN_LIMITS.openJobs[recruiter.plan], used, null);
  }
}
