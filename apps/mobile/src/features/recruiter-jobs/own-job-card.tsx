import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OwnJobSummaryDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { IconText } from '@/components/icon-text';
import { AdaptiveRow, Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatDaysAgo } from '@/lib/format-date';
import { formatCount, formatNumber } from '@/lib/format-number';
import { formatSalary } from '@/lib/format-salary';
import { formatJobLocation, JOB_TYPE_LABELS, joinDetails } from '@/lib/labels';
import { openTab } from '@/navigation/navigation-ref';
import { createStyles, radii, spacing } from '@/theme';
import { ApplicantFunnel, describeFunnel } from './applicant-funnel';
import { useOpenJob } from './queries';

interface JobProps {
  job: OwnJobSummaryDto;
}

function OwnJobHeading({ job }: JobProps): ReactElement {
  const age = formatDaysAgo(job.publishedAt ?? job.createdAt).toLowerCase();
  return (
    <Column gap="xxs">
      <Text variant="subheading" numberOfLines={3} style={useStyles().title}>
        {job.title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={3}>
        {joinDetails(
          formatJobLocation(job),
          JOB_TYPE_LABELS[job.type],
          `${job.publishedAt ? 'Posted' : 'Created'} ${age}`,
        )}
      </Text>
    </Column>
  );
}

function DraftCard({ job }: JobProps): ReactElement {
  const navigation = useNavigation();
  const opening = useOpenJob(() => openTab('Jobs', { state: 'open' }));
  return (
    <Card>
      <OwnJobHeading job={job} />
      <Text variant="heading">{formatSalary(job)}</Text>
      <AdaptiveRow>
        <Button
          flex
          label="Edit"
          accessibilityLabel={`Edit ${job.title}`}
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
        />
        <Button
          flex
          requiresNetwork
          label="Publish"
          accessibilityLabel={`Publish ${job.title}`}
          variant="primary"
          size="medium"
          loading={opening.isPending && opening.variables === job.id}
          onPress={() => opening.mutate(job.id)}
        />
      </AdaptiveRow>
    </Card>
  );
}

function ApplicantTotal({ job: { applicantCount, funnel } }: JobProps): ReactElement {
  return (
    <Row wrap justify="space-between">
      <Row align="baseline">
        <Text variant="title">{formatNumber(applicantCount)}</Text>
        <Text color="textSecondary">{applicantCount === 1 ? 'applicant' : 'applicants'}</Text>
      </Row>
      {funnel.applied > 0 && <Tag tone="solidPrimary" label={`${formatNumber(funnel.applied)} new`} />}
      {funnel.applied === 0 && applicantCount > 0 && (
        <Text variant="caption" color="textSecondary">
          All reviewed
        </Text>
      )}
    </Row>
  );
}

function describeEmptyFunnel({ state, applicantCount }: OwnJobSummaryDto): string {
  if (applicantCount > 0) return 'Everyone was rejected or withdrew';
  return state === 'open' ? 'New applicants show up here' : 'Nobody applied for this job';
}

function PublishedJobCard({ job }: JobProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOpen = job.state === 'open';
  const hasFunnel = Object.values(job.funnel).some((count) => count > 0);
  const hasApplicantList = isOpen || job.applicantCount > 0;
  const waitingText = job.waitingCount > 0 && `${formatNumber(job.waitingCount)} waiting 14 days or more for a reply`;
  const takedownText = job.takedownReason && `Taken down: ${job.takedownReason}`;
  return (
    <Card
      background={isOpen ? 'jobCard' : 'surface'}
      gap="sm"
      style={styles.card}
      aria-label={joinDetails(
        job.title,
        formatCount(job.applicantCount, 'applicant'),
        describeFunnel(job.funnel),
        waitingText,
        takedownText,
      )}
      onPress={hasApplicantList ? () => navigation.navigate('Applicants', { jobId: job.id }) : undefined}
    >
      <OwnJobHeading job={job} />
      <ApplicantTotal job={job} />
      {waitingText && (
        <IconText icon="time-outline" color="danger">
          {waitingText}
        </IconText>
      )}
      <View style={styles.inset}>
        {job.takedownReason ? (
          <Callout icon="ban-outline" tone="danger" title="Taken down by Firstrung" message={job.takedownReason} />
        ) : (
          <Column gap="sm" style={[styles.panel, !isOpen && styles.closedPanel]}>
            {hasFunnel ? (
              <ApplicantFunnel funnel={job.funnel} />
            ) : (
              <IconText icon="people-outline">{describeEmptyFunnel(job)}</IconText>
            )}
          </Column>
        )}
      </View>
    </Card>
  );
}

export function OwnJobCard({ job, onMenuPress }: JobProps & { onMenuPress: () => void }): ReactElement {
  return (
    <View>
      {job.state === 'draft' ? <DraftCard job={job} /> : <PublishedJobCard job={job} />}
      <View style={useStyles().menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${job.title}`}
          color="textSecondary"
          background="none"
          onPress={onMenuPress}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingBottom: spacing.sm },
  title: { marginRight: spacing.xxxl },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  inset: { marginHorizontal: -spacing.sm, marginTop: spacing.xs },
  panel: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colors.jobCardRaised,
  },
  closedPanel: { backgroundColor: colors.background },
}));
