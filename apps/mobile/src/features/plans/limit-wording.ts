import type { PlanLimitName } from '@/api/generated/api.schemas';
import { formatCount } from '@/lib/format-number';

/** Text, or whether the plan includes the feature. */
export type ComparisonValue = string | boolean;

interface LimitWording {
  label: string;
  formatValue: (limit: number) => ComparisonValue;
  /** Why an action was blocked. */
  reasonTitle: string;
  formatReason: (planLabel: string, limit: number) => string;
}

function formatLimit(limit: number): string {
  return limit === Infinity ? 'Unlimited' : String(limit);
}

function formatWeeks(weekCount: number): string {
  if (weekCount === Infinity) return 'All weeks';
  return weekCount === 1 ? 'Week 1' : `Weeks 1–${weekCount}`;
}

export const LIMIT_WORDING: Record<PlanLimitName, LimitWording> = {
  applications: {
    label: 'Applications a month',
    formatValue: formatLimit,
    reasonTitle: 'No applications left this month',
    formatReason: (planLabel, limit) => `${planLabel} includes ${formatCount(limit, 'application')} a month.`,
  },
  testAttempts: {
    label: 'Attempts a day, per test',
    formatValue: formatLimit,
    reasonTitle: 'No attempts left today',
    formatReason: (planLabel, limit) => `${planLabel} includes ${formatCount(limit, 'attempt')} a day for each test.`,
  },
  trainingWeeks: {
    label: 'Training paths',
    formatValue: formatWeeks,
    reasonTitle: 'This week needs an upgrade',
    formatReason: (planLabel, limit) => `${planLabel} includes ${formatWeeks(limit).toLowerCase()} of each path.`,
  },
  openJobs: {
    label: 'Open jobs',
    formatValue: formatLimit,
    reasonTitle: 'You’ve reached your open job limit',
    formatReason: (planLabel, limit) =>
      `${planLabel} includes ${formatCount(limit, 'open job')}. Upgrade or close one to publish this job.`,
  },
  candidateSearch: {
    label: 'Candidate Search',
    formatValue: (limit) => limit > 0,
    reasonTitle: 'Candidate Search needs an upgrade',
    formatReason: (planLabel) => `${planLabel} doesn’t include searching for and inviting candidates.`,
  },
};
