import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { JobDetailDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonPage } from '@/components/skeleton';
import { useJobQuery } from '@/features/discovery/queries';
import { openTab } from '@/navigation/navigation-ref';
import type { ScreenProps, StackNavigation } from '@/navigation/route-params';
import { ApplyForm } from './apply-form';

function ApplicationSent({ job, applicationId }: { job: JobDetailDto; applicationId: string }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Screen
      title="Apply"
      leading="close"
      hidesBell
      footer={
        <>
          <Button
            label="Track application"
            onPress={() => navigation.replace('ApplicationDetail', { applicationId })}
          />
          <Button label="See more jobs" variant="link" onPress={() => openTab('Home')} />
        </>
      }
    >
      <EmptyState
        icon="paper-plane-outline"
        badgeIcon="checkmark"
        tone="solidSuccess"
        title="Application sent"
        message={`${job.company.name} has your application for ${job.title}. You’ll see every step as it happens.`}
      />
    </Screen>
  );
}

export function ApplyScreen({ route }: ScreenProps<'Apply'>): ReactElement {
  const query = useJobQuery(route.params.jobId);
  const job = getVisibleData(query);
  const [sentApplicationId, setSentApplicationId] = useState<string>();
  // A request whose response was lost still counts: the refetched job then holds its application.
  const applicationId = sentApplicationId ?? job?.application?.id;

  if (job && applicationId) return <ApplicationSent job={job} applicationId={applicationId} />;
  if (job?.state === 'open') return <ApplyForm job={job} jobQuery={query} onSent={setSentApplicationId} />;
  return (
    <Screen title="Apply" query={query} hidesBell>
      <QueryView query={query} skeleton={<SkeletonPage cardHeight={80} />}>
        {({ company }) => (
          <EmptyState
            muted
            icon="lock-closed-outline"
            title="This job has closed"
            message={`${company.name} is no longer taking applications.`}
            action={{ label: 'See more jobs', onPress: () => openTab('Home') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
