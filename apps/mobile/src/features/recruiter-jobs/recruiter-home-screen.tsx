import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useCurrentUser } from '@/api/current-user';
import type { JobState, OwnJobPageDto, OwnJobSummaryDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Row } from '@/components/layout';
import type { SheetAction } from '@/components/option-sheet';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { formatCount } from '@/lib/format-number';
import { PLAN_LABELS } from '@/lib/labels';
import { openPlans, openTab } from '@/navigation/navigation-ref';
import type { TabScreenProps } from '@/navigation/route-params';
import { spacing } from '@/theme';
import { EmptySegment, FirstJobPrompt } from './empty-jobs';
import { JobMenu } from './job-menu';
import { OwnJobCard } from './own-job-card';
import { useOpenJob, useOwnJobsQuery } from './queries';

const SEGMENTS: { value: JobState; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'draft', label: 'Draft' },
  { value: 'closed', label: 'Closed' },
];

function QuotaLine({ summary: { plan, openJobQuota } }: { summary: OwnJobPageDto }): ReactElement {
  const { used, limit } = openJobQuota;
  return (
    <Row style={{ paddingHorizontal: spacing.xs, marginTop: limit === null ? 0 : -spacing.md }}>
      <Text flex variant="caption" color="textSecondary">
        {limit === null ? 'Unlimited' : `${used} of ${limit}`} open jobs on {PLAN_LABELS[plan]}
      </Text>
      {limit !== null && <Button variant="link" label="See plans" onPress={() => openPlans()} />}
    </Row>
  );
}

interface WaitingNoticeProps {
  summary: OwnJobPageDto;
  state: JobState;
  onStateChange: (state: JobState) => void;
}

function WaitingNotice({ summary: { waitingCounts }, state, onStateChange }: WaitingNoticeProps): ReactElement {
  const totalCount = waitingCounts.open + waitingCounts.closed;
  const otherState = state === 'open' ? 'closed' : 'open';
  const isElsewhere = waitingCounts[state] === 0;
  return (
    <Callout
      icon="time-outline"
      title={`${formatCount(totalCount, 'applicant has', 'applicants have')} waited 14 days`}
      message={
        isElsewhere ? `See your ${otherState} jobs to reply` : 'Even a no helps. Candidates see how often you reply.'
      }
      onPress={isElsewhere ? () => onStateChange(otherState) : undefined}
    />
  );
}

export function RecruiterHomeScreen(): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Jobs'>['navigation']>();
  const { displayName } = useCurrentUser();
  const state = useRoute<TabScreenProps<'Jobs'>['route']>().params?.state ?? 'open';
  const query = useOwnJobsQuery(state);
  // The counts come from one list that stays mounted, so they hold still while another segment loads.
  const openJobsQuery = useOwnJobsQuery('open');
  const summary = openJobsQuery.data?.pages[0];
  const opening = useOpenJob(() => selectState('open'));
  const [menuJob, setMenuJob] = useState<OwnJobSummaryDto>();
  const hasNoJobs = summary !== undefined && SEGMENTS.every(({ value }) => summary.stateCounts[value] === 0);
  const hasWaitingApplicants = summary !== undefined && summary.waitingCounts.open + summary.waitingCounts.closed > 0;

  function selectState(value: JobState): void {
    navigation.setParams({ state: value });
  }

  function getMenuActions({ id: jobId, ...job }: OwnJobSummaryDto): SheetAction[] {
    const actions: SheetAction[] = [];
    if (job.takedownReason === null) {
      actions.push({
        icon: 'create-outline',
        label: 'Edit job',
        onPress: () => navigation.navigate('JobEditor', { jobId }),
      });
    }
    if (job.state === 'open') {
      actions.push({
        icon: 'search-outline',
        label: 'Find matching candidates',
        onPress: () => openTab('Search', { jobId }),
      });
    }
    if (job.nextStates.includes('open')) {
      const label = job.state === 'draft' ? 'Publish job' : 'Reopen job';
      actions.push({ icon: 'megaphone-outline', label, requiresNetwork: true, onPress: () => opening.mutate(jobId) });
    }
    return actions;
  }

  return (
    <Screen
      title="Jobs"
      overline={displayName ?? undefined}
      leading="none"
      query={query}
      scroll={false}
      headerRight={
        !hasNoJobs && (
          <Button label="Post a job" icon="add" size="medium" onPress={() => navigation.navigate('JobEditor')} />
        )
      }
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
          hasWaitingApplicants &&
          state !== 'draft' && <WaitingNotice summary={summary} state={state} onStateChange={selectState} />
        }
        footer={summary && <QuotaLine summary={summary} />}
        empty={hasNoJobs ? <FirstJobPrompt summary={summary} /> : <EmptySegment state={state} />}
      />
      <JobMenu
        job={menuJob}
        leadingActions={menuJob && getMenuActions(menuJob)}
        onClose={() => setMenuJob(undefined)}
      />
    </Screen>
  );
}
