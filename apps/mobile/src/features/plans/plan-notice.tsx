import type { ReactElement } from 'react';
import type { PlanLimitName } from '@/api/generated/api.schemas';
import { Callout } from '@/components/callout';
import { formatDate } from '@/lib/format-date';
import { PLAN_LABELS } from '@/lib/labels';
import { LIMIT_WORDING } from './limit-wording';
import { getLimit, getOffer } from './plan-offers';
import type { PlanOverview } from './queries';

interface PlanNoticeProps {
  overview: PlanOverview;
  /** The limit that blocked the user's action. */
  limitName?: PlanLimitName;
}

/** Says why the screen opened, or else until when a paid plan lasts. */
export function PlanNotice({ overview: { offers, entitlement }, limitName }: PlanNoticeProps): ReactElement | null {
  const { plan, expiresAt } = entitlement;
  const planLabel = PLAN_LABELS[plan];
  if (limitName) {
    const { reasonTitle, formatReason } = LIMIT_WORDING[limitName];
    const message = formatReason(planLabel, getLimit(getOffer(offers, plan), limitName));
    return <Callout icon="lock-closed-outline" title={reasonTitle} message={message} />;
  }
  if (plan === 'free') return null;
  return (
    <Callout
      icon="checkmark-circle"
      tone="success"
      title={`You’re on ${planLabel}${expiresAt ? ` until ${formatDate(expiresAt)}` : ''}`}
    />
  );
}
