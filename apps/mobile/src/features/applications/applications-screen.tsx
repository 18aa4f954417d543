import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { ApplicationStatus } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { STATUS_LABELS } from '@/lib/labels';
import { useLastDefined } from '@/lib/use-last-defined';
import { useNow } from '@/lib/use-now';
import { openTab } from '@/navigation/navigation-ref';
import { ApplicationCard } from './application-card';
import { useApplicationsQuery } from './queries';
import { StatusChips } from './status-chips';

const CHIP_STATUSES: ApplicationStatus[] = [
  'interview',
  'offered',
  'shortlisted',
  'viewed',
  'applied',
  'rejected',
  'withdrawn',
];
const AGE_REFRESH_INTERVAL_MS = 60_000;

export function ApplicationsScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const [status, setStatus] = useState<ApplicationStatus>();
  const query = useApplicationsQuery(status);
  const statusCounts = useLastDefined(query.data?.pages[0].statusCounts) ?? [];

  const emptyState = status ? (
    <EmptyState
      icon="document-text-outline"
      title="Nothing here right now"
      message="Your applications have moved on from this step."
      action={{ label: 'Show all', variant: 'secondary', onPress: () => setStatus(undefined) }}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      badgeIcon="paper-plane"
      title="No applications yet"
      message="Apply to a job that matches your skills, and follow every step here as it happens."
      action={{ label: 'See my matches', onPress: () => openTab('Home') }}
    />
  );

  return (
    <Screen
      title="Applications"
      leading="none"
      query={query}
      scroll={false}
      toolbar={
        statusCounts.length > 0 && (
          <StatusChips
            statuses={CHIP_STATUSES}
            labels={STATUS_LABELS}
            statusCounts={statusCounts}
            value={status}
            onChange={setStatus}
          />
        )
      }
    >
      <PagedList
        key={status}
        query={query}
        extraData={now}
        getKey={({ id }) => id}
        renderItem={(application) => (
          <ApplicationCard
            application={application}
            now={now}
            onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}
