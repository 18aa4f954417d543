import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { SessionUser } from '../common/access.js';
import { getCalendarDay, getCalendarMonth, type Period } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import { type Plan, type Track, TRACKS } from '../common/enums.js';
import { type Config, InjectConfig } from '../config/config.js';
import { queryPrepared } from '../database/query-prepared.js';
import type { QuotaDto } from './dto/quota.dto.js';
import { PLAN_LIMITS } from './plan-limits.js';

type PlanHolder = Pick<SessionUser, 'id' | 'plan'>;

export function createQuota(limit: number, used: number, resetsAt: Date | null): QuotaDto {
  if (limit === Infinity) return { used, limit: null, remaining: null, resetsAt };
  return { used, limit, remaining: Math.max(0, limit - used), resetsAt };
}

/** Returns an SQL expression for the applications used in a period. Both arguments are SQL expressions. */
export function buildApplicationCountSql(candidateId: string, periodStart: string): string {
  return `(SELECT count(*)::int FROM applications WHERE candidate_id = ${candidateId} AND created_at >= ${periodStart})`;
}

export function createApplicationQuota(plan: Plan, used: number, period: Period): QuotaDto {
  return createQuota(PLAN_LIMITS.applications[plan], used, period.end);
}

/** Counts usage against plan limits. To enforce one, lock the user first, then call `assertWithinPlanLimit`. */
@Injectable()
export class QuotasService {
  constructor(
    private readonly clock: Clock,
    @InjectConfig() private readonly config: Config,
  ) {}

  /** Returns the period whose applications count against the plan. */
  getApplicationPeriod(): Period {
    return getCalendarMonth(this.clock.now(), this.config.TIME_ZONE);
  }

  async getApplicationQuota(manager: EntityManager, candidate: PlanHolder): Promise<QuotaDto> {
    const period = this.getApplicationPeriod();
    const [{ used }] = await queryPrepared<{ used: number }>(
      manager,
      `SELECT ${buildApplicationCountSql('$1', '$2')} AS used`,
      [candidate.id, period.start],
    );
    return createApplicationQuota(candidate.plan, used, period);
  }

  async getTestQuotas(manager: EntityManager, candidate: PlanHolder): Promise<Record<Track, QuotaDto>> {
    const day = getCalendarDay(this.clock.now(), this.config.TIME_ZONE);
    const attempts = await queryPrepared<{ track: Track }>(
      manager,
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
    const [{ used }] = await queryPrepared<{ used: number }>(
      manager,
      `SELECT count(*)::int AS used FROM jobs JOIN companies ON companies.id = jobs.company_id
       WHERE companies.owner_id = $1 AND jobs.state = 'open'`,
      [recruiter.id],
    );
    return createQuota(PLAN_LIMITS.openJobs[recruiter.plan], used, null);
  }
}
