import type { ReactElement } from 'react';
import type { PlanLimitName, PlanUsageDto } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { formatDateTime } from '@/lib/format-date';

const USAGE_LABELS: Partial<Record<PlanLimitName, string>> = {
  applications: 'Applications this month',
  testAttempts: 'Attempts today at one test',
  openJobs: 'Jobs open now',
};

function UsageMeter({ name, used, limit, resetsAt }: PlanUsageDto): ReactElement {
  const label = USAGE_LABELS[name] ?? '';
  return (
    <Column gap="sm">
      <Row>
        <Text variant="label" flex>
          {label}
        </Text>
        <Text variant="label">{limit === null ? `${used} used, no limit` : `${used} of ${limit}`}</Text>
      </Row>
      {limit !== null && <ProgressBar label={label} value={used} max={limit} />}
      {limit !== null && resetsAt !== null && (
        <Text variant="caption" color="textSecondary">
          Resets {formatDateTime(resetsAt)}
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
