import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useCurrentUser } from '@/api/current-user';
import type { JobState, OwnJobPageDto, OwnJobSummaryDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { PLAN_LABELS } from '@/lib/labels';
import { openPlans } from '@/navigation/navigation-ref';
import type { TabScreenProps } from '@/navigation/route-params';
import { spacing, useIsTextLarge } from '@/theme';
import { EmptySegment, FirstJobPrompt } from './empty-jobs';
import { JobCardMenu } from './job-card-menu';
import { OwnJobCard } from './own-job-card';
import { OwnJobSkeletons } from './own-job-skeletons';
import { useOwnJobsQuery } from './queries';
import { WaitingNotice } from './waiting-notice';

const SEGMENTS: { value: JobState; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'draft', label: 'Draft' },
  { value: 'closed', label: 'Closed' },
];

function QuotaLine({ summary: { plan, openJobQuota } }: { summary: OwnJobPageDto }): ReactElement {
  const { used, limit } = openJobQuota;
  return (
    <Row
      wrap
      justify="space-between"
      style={{ paddingHorizontal: spacing.xs, marginTop: limit === null ? 0 : -spacing.md }}
    >
      <Text variant="caption" color="textSecondary">
        {limit === null ? 'Unlimited' : `${used} of ${limit}`} open jobs on {PLAN_LABELS[plan]}
      </Text>
      {limit !== null && <Button variant="link" label="See plans" onPress={() => openPlans()} />}
    </Row>
  );
}

export function RecruiterHomeScreen(): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Jobs'>['navigation']>();
  const isTextLarge = useIsTextLarge();
  const { displayName } = useCurrentUser();
  const state = useRoute<TabScreenProps<'Jobs'>['route']>().params?.state ?? 'open';
  const query = useOwnJobsQuery(state);
  // The counts come from one list that stays mounted, so they hold still while another segment loads.
  const openJobsQuery = useOwnJobsQuery('open');
  const summary = openJobsQuery.data?.pages[0];
  const [menuJob, setMenuJob] = useState<OwnJobSummaryDto>();
  const hasNoJobs = summary !== undefined && SEGMENTS.every(({ value }) => summary.stateCounts[value] === 0);
  const hasWaitingApplicants = summary !== undefined && summary.waitingCounts.open + summary.waitingCounts.closed > 0;

  function selectState(value: JobState): void {
    navigation.setParams({ state: value });
  }

  // With large text the button scrolls with the list, because the pinned header would fill a third of the screen.
  const postButton = !hasNoJobs && (
    <Button label="Post a job" icon="add" size="medium" onPress={() => navigation.navigate('JobEditor')} />
  );
  const waitingNotice = hasWaitingApplicants && state !== 'draft' && (
    <WaitingNotice waitingCounts={summary.waitingCounts} state={state} onStateChange={selectState} />
  );
  const hasListHeader = Boolean(waitingNotice || (isTextLarge && postButton));

  return (
    <Screen
      title="Jobs"
      overline={displayName ?? undefined}
      leading="none"
      query={query}
      scroll={false}
      headerRight={!isTextLarge && postButton}
      toolbar={
        !hasNoJobs && (
          <SegmentedControl
            options={SEGMENTS.map((segment) => ({ ...segment, count: summary?.stateCounts[segment.value] }))}
            value={state}
            onChange={selectState}
          />
        )
      }
    >
      <PagedList
        key={state}
        query={query}
        onRefresh={() => Promise.all([query.refetch(), openJobsQuery.refetch({ cancelRefetch: false })])}
        getKey={(job) => job.id}
        renderItem={(job) => <OwnJobCard job={job} onMenuPress={() => setMenuJob(job)} />}
        header={
          hasListHeader && (
            <>
              {isTextLarge && postButton}
              {waitingNotice}
            </>
          )
        }
        skeleton={<OwnJobSkeletons />}
        footer={summary && <QuotaLine summary={summary} />}
        empty={hasNoJobs ? <FirstJobPrompt summary={summary} /> : <EmptySegment state={state} />}
      />
      <JobCardMenu job={menuJob} onClose={() => setMenuJob(undefined)} />
    </Screen>
  );
}
