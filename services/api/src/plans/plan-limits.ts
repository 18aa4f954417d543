import type { Plan, PlanLimitName, Role } from '../common/enums.js';
import { ApiError } from '../common/errors/api-error.js';

/** The one table behind both enforcement and the Plans screen. */
export const PLAN_LIMITS: Record<PlanLimitName, Record<Plan, number>> = {
  /** Each calendar month. */
  applications: { free: 10, premium: Infinity, pro: Infinity },
  /** Each calendar day, for each track. */
  testAttempts: { free: 1, premium: 5, pro: 5 },
  /** The first weeks of each path. */
  trainingWeeks: { free: 1, premium: Infinity, pro: Infinity },
  openJobs: { free: 2, premium: 10, pro: Infinity },
  candidateSearch: { free: 0, premium: 0, pro: Infinity },
};

export const PLAN_LIMIT_NAMES_BY_ROLE: Record<Role, PlanLimitName[]> = {
  candidate: ['applications', 'testAttempts', 'trainingWeeks'],
  recruiter: ['openJobs', 'candidateSearch'],
};

/** Throws unless `plan` allows one more after `usedCount`. */
export function assertWithinPlanLimit(limitName: PlanLimitName, plan: Plan, usedCount: number): void {
  const limit = PLAN_LIMITS[limitName][plan];
  if (usedCount >= limit) {
    throw new ApiError('plan_limit_reached', `Plan "${plan}" limits "${limitName}" to ${limit}`, { limit: limitName });
  }
}
