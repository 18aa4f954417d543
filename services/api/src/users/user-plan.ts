import type { Plan } from '../common/enums.js';

/** Candidates on this plan get a badge and a border. It never changes a score or an order. */
export const HIGHLIGHTED_PLAN: Plan = 'pro';

/** Returns an SQL expression for the user's plan: the highest unexpired entitlement. Both arguments are SQL expressions. */
export function buildPlanSql(userId: string, now: string): string {
  return `COALESCE((
    SELECT plan FROM entitlements
    WHERE entitlements.user_id = ${userId} AND (entitlements.expires_at IS NULL OR entitlements.expires_at > ${now})
    ORDER BY plan = 'pro' DESC LIMIT 1
  ), 'free')`;
}
