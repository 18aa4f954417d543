import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MatchedJobDto } from '@/api/generated/api.schemas';
import { CompanyAvatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Column, Row } from '@/components/layout';
import { ScoreRing } from '@/components/score-ring';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatSalary } from '@/lib/format-salary';
import { formatJobLocation, joinDetails, MIN_PARTIAL_MATCH_SCORE } from '@/lib/labels';
import type { StackNavigation } from '@/navigation/route-params';
import { formatJobTerms } from './job-labels';

export function JobCard({ item: { job, score, reason, applied, saved } }: { item: MatchedJobDto }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const isOpen = job.state === 'open';
  const isLowMatch = score < MIN_PARTIAL_MATCH_SCORE;
  return (
    <Card
      background={isOpen ? 'jobCard' : 'surface'}
      gap="sm"
      onPress={() => navigation.push('JobDetail', { jobId: job.id })}
    >
      <Row gap="md">
        <CompanyAvatar name={job.company.name} logoUrl={job.company.logoUrl} />
        <Column flex gap="xxs">
          <Text variant="subheading" numberOfLines={2}>
            {job.title}
          </Text>
          <Text color="textSecondary" numberOfLines={1}>
            {joinDetails(job.company.name, formatJobLocation(job))}
          </Text>
        </Column>
        <ScoreRing
          value={score}
          label={`${score}% match`}
          showsPercent
          trackColor={isOpen ? 'jobCardRaised' : 'surfaceMuted'}
        />
      </Row>
      <IconText
        icon={isLowMatch ? 'information-circle-outline' : 'sparkles'}
        variant="label"
        color={isLowMatch ? 'textSecondary' : 'success'}
        numberOfLines={2}
      >
        {reason}
      </IconText>
      <Row wrap justify="space-between">
        <Text variant="heading">{formatSalary(job)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatJobTerms(job)}
        </Text>
      </Row>
      {(applied || saved || !isOpen) && (
        <Row wrap>
          {applied && <Tag tone="solidPrimary" icon="checkmark" label="Applied" />}
          {saved && <Tag icon="bookmark" label="Saved" />}
          {!isOpen && <Tag tone="neutral" icon="lock-closed-outline" label="Closed" />}
        </Row>
      )}
    </Card>
  );
}
