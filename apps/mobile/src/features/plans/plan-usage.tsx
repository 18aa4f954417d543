import type { ReactElement } from 'react';
import type { PlanLimitName, PlanUsageDto } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { AdaptiveRow, Column } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { formatResetTime } from '@/lib/format-date';

const USAGE_LABELS: Partial<Record<PlanLimitName, string>> = {
  applications: 'Applications this month',
  testAttempts: 'Test attempts today',
  openJobs: 'Jobs open now',
};

function UsageMeter({ name, used, limit, resetsAt }: PlanUsageDto): ReactElement {
  const label = USAGE_LABELS[name] ?? '';
  return (
    <Column gap="sm">
      <AdaptiveRow>
        <Text variant="label" flex>
          {label}
        </Text>
        <Text variant="label">{limit === null ? 'Unlimited' : `${used} of ${limit}`}</Text>
      </AdaptiveRow>
      {limit !== null && <ProgressBar label={label} value={used} max={limit} />}
      {limit !== null && resetsAt !== null && (
        <Text variant="caption" color="textSecondary">
          {name === 'testAttempts' && 'For each test · '}Resets {formatResetTime(resetsAt)}
        </Text>
      )}
    </Column>
  );
}

export function PlanUsage({ usage }: { usage: PlanUsageDto[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Your usage" />
      <Card gap="lg">
        {usage.map((quota) => (
          <UsageMeter key={quota.name} {...quota} />
        ))}
      </Card>
    </>
  );
}
