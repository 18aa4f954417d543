import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ApplicationDto, ApplicationEventDto, CompanySummaryDto } from '@/api/generated/api.schemas';
import { CompanyAvatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { useConfirm } from '@/components/confirm-dialog';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonPage } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { JobHeading } from '@/features/discovery/job-heading';
import { formatDateTime } from '@/lib/format-date';
import { joinDetails } from '@/lib/labels';
import { showToast } from '@/lib/toast';
import { openTab } from '@/navigation/navigation-ref';
import type { ScreenProps } from '@/navigation/route-params';
import { spacing } from '@/theme';
import { getApplicationNotice } from './application-notice';
import { getCurrentInterview } from './interview';
import { InterviewCard } from './interview-card';
import { OfferCard } from './offer-card';
import { useApplicationQuery, useWithdrawApplication } from './queries';
import { TextCard } from './text-card';
import { Timeline } from './timeline';

function JobLink({ job }: Pick<ApplicationDto, 'job'>): ReactElement {
  const navigation = useNavigation();
  if (job.availability === 'deleted') {
    return (
      <View style={styles.job}>
        <JobHeading job={job} variant="heading" />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint="Opens the job"
      style={styles.job}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    >
      <JobHeading
        job={job}
        variant="heading"
        trailing={
          <View style={styles.chevron}>
            <Icon name="chevron-forward" color="primary" />
          </View>
        }
      />
    </Touchable>
  );
}

function MessageCard({ company, event }: { company: CompanySummaryDto; event: ApplicationEventDto }): ReactElement {
  return (
    <Card gap="sm">
      <Row gap="md">
        <CompanyAvatar name={company.name} logoUrl={company.logoUrl} size={40} />
        <Column flex gap="xxs">
          <Text variant="subheading">{company.name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails('Hiring team', formatDateTime(event.at))}
          </Text>
        </Column>
      </Row>
      <Text selectable>{event.message}</Text>
    </Card>
  );
}

function WithdrawButton({ application }: { application: ApplicationDto }): ReactElement {
  const confirm = useConfirm();
  const withdrawal = useWithdrawApplication(application.id);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Withdraw this application?',
      message: `You can’t undo this or apply for this job again. ${application.job.company.name} will no longer see your email or résumé.`,
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) withdrawal.mutate(undefined, { onSuccess: () => showToast('Application withdrawn') });
  }

  return (
    <Button
      label="Withdraw application"
      variant="danger"
      requiresNetwork
      loading={withdrawal.isPending}
      onPress={confirmWithdrawal}
    />
  );
}

function ApplicationDetail({ application }: { application: ApplicationDto }): ReactElement {
  const { job, status, history, coverNote, nextStatuses } = application;
  const interview = getCurrentInterview(history);
  const notice = getApplicationNotice(application);
  const messageEvent = history.slice(-1).find(({ message }) => message);

  return (
    <>
      <JobLink job={job} />
      {notice && (notice.tone === 'success' ? <OfferCard {...notice} /> : <Callout {...notice} />)}
      {interview && <InterviewCard interview={interview} />}
      {messageEvent && <MessageCard company={job.company} event={messageEvent} />}
      <Timeline history={history} featuredEvent={messageEvent} />
      {coverNote ? <TextCard title="Your cover note" text={coverNote} /> : null}
      {nextStatuses.includes('withdrawn') && <WithdrawButton application={application} />}
      {(status === 'rejected' || status === 'withdrawn') && (
        <Button label="See more jobs" onPress={() => openTab('Home')} />
      )}
    </>
  );
}

export function ApplicationDetailScreen({ route }: ScreenProps<'ApplicationDetail'>): ReactElement {
  const query = useApplicationQuery(route.params.applicationId);
  return (
    <Screen title="Application" query={query}>
      <QueryView query={query} skeleton={<SkeletonPage cardHeight={150} />}>
        {(application) => <ApplicationDetail application={application} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ job: { padding: spacing.xs }, chevron: { alignSelf: 'center' } });
