import type { ReactElement, ReactNode } from 'react';
import type { AppliedJobDto } from '@/api/generated/api.schemas';
import { CompanyAvatar } from '@/components/avatar';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatJobLocation, joinDetails } from '@/lib/labels';
import { useIsTextLarge } from '@/theme';

interface JobHeadingProps {
  job: Pick<AppliedJobDto, 'title' | 'company' | 'location' | 'remote'>;
  /** `subheading` is for a card of a list, and truncates long text. */
  variant: 'heading' | 'subheading';
  trailing?: ReactNode;
}

export function JobHeading({ job, variant, trailing }: JobHeadingProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isTruncated = variant === 'subheading' && !isTextLarge;
  const avatar = <CompanyAvatar name={job.company.name} logoUrl={job.company.logoUrl} />;
  const titles = (
    <Column flex={!isTextLarge} gap="xxs">
      <Text variant={variant} numberOfLines={isTruncated ? 2 : undefined}>
        {job.title}
      </Text>
      <Text color="textSecondary" numberOfLines={isTruncated ? 1 : undefined}>
        {joinDetails(job.company.name, formatJobLocation(job))}
      </Text>
    </Column>
  );

  if (isTextLarge) {
    return (
      <Column gap="sm">
        <Row justify="space-between">
          {avatar}
          {trailing}
        </Row>
        {titles}
      </Column>
    );
  }
  return (
    <Row gap="md" align={isTruncated ? 'center' : 'flex-start'}>
      {avatar}
      {titles}
      {trailing}
    </Row>
  );
}
