import type { PropsWithChildren, ReactElement } from 'react';
import type { JobSummaryDto } from '@/api/generated/api.schemas';
import { CompanyAvatar } from '@/components/avatar';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { AdaptiveRow, Column } from '@/components/layout';
import { Text } from '@/components/text';
import { joinDetails } from '@/lib/labels';
import { JobTerms } from '../job-terms';

export function JobHeaderCard({ job, children }: PropsWithChildren<{ job: JobSummaryDto }>): ReactElement {
  const isOpen = job.state === 'open';
  const isRemoteUnstated = job.remote && !/remote/i.test(job.location);
  return (
    <Card background={isOpen ? 'jobCard' : 'surface'}>
      <AdaptiveRow gap="md" align="flex-start">
        <CompanyAvatar name={job.company.name} logoUrl={job.company.logoUrl} />
        <Column flex gap="xxs">
          <Text variant="heading" role="heading">
            {job.title}
          </Text>
          <Text color="textSecondary">{joinDetails(job.company.name, job.location, isRemoteUnstated && 'Remote')}</Text>
        </Column>
      </AdaptiveRow>
      <JobTerms job={job} variant="title" />
      {!isOpen && <Callout icon="lock-closed-outline" tone="neutral" title="This job has closed" />}
      {children}
    </Card>
  );
}
