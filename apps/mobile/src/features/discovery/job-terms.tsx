import type { ReactElement } from 'react';
import type { JobSummaryDto } from '@/api/generated/api.schemas';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatDaysAgo } from '@/lib/format-date';
import { formatSalary } from '@/lib/format-salary';
import { JOB_TYPE_LABELS, joinDetails } from '@/lib/labels';

/** The salary, beside the job's type and age. */
export function JobTerms({ job, variant }: { job: JobSummaryDto; variant: 'title' | 'heading' }): ReactElement {
  const isSalaryStated = job.salaryMin !== null || job.salaryMax !== null;
  return (
    <Row wrap justify="space-between">
      <Text variant={isSalaryStated ? variant : 'subheading'} color={isSalaryStated ? 'text' : 'textSecondary'}>
        {formatSalary(job)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(JOB_TYPE_LABELS[job.type], job.publishedAt && formatDaysAgo(job.publishedAt))}
      </Text>
    </Row>
  );
}
