import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { RadioRow } from '@/components/selection';
import { ShowMoreButton } from '@/components/show-more-button';
import { SkeletonRows } from '@/components/skeleton';
import { useOwnJobsQuery } from '@/features/recruiter-jobs/queries';
import { formatJobLocation, JOB_TYPE_LABELS, joinDetails } from '@/lib/labels';
import { getPageItems } from '@/lib/page';
import { navigationRef } from '@/navigation/navigation-ref';

interface OpenJobPickerProps {
  jobId: string | undefined;
  onChange: (jobId: string) => void;
  /** Returns why a job cannot be picked, if it cannot. */
  getUnavailableReason?: (jobId: string) => string | undefined;
  /** Closes the sheet that holds the picker. */
  onClose: () => void;
}

export function OpenJobPicker({ jobId, onChange, getUnavailableReason, onClose }: OpenJobPickerProps): ReactElement {
  const query = useOwnJobsQuery('open');

  function openEditor(): void {
    onClose();
    navigationRef.navigate('JobEditor');
  }

  return (
    <QueryView
      compact
      query={query}
      skeleton={<SkeletonRows count={2} />}
      isEmpty={(data) => getPageItems(data).length === 0}
      empty={
        <EmptyState
          compact
          icon="briefcase-outline"
          title="No open jobs"
          message="Publish a job to match candidates to it and invite them."
          action={{ label: 'Post a job', icon: 'add', onPress: openEditor }}
        />
      }
    >
      {(data) => (
        <View role="radiogroup">
          {getPageItems(data).map((job) => {
            const unavailableReason = getUnavailableReason?.(job.id);
            if (unavailableReason)
              return <ListRow key={job.id} title={job.title} titleColor="textSecondary" subtitle={unavailableReason} />;
            return (
              <RadioRow
                key={job.id}
                title={job.title}
                subtitle={joinDetails(formatJobLocation(job), JOB_TYPE_LABELS[job.type])}
                checked={job.id === jobId}
                onChange={() => onChange(job.id)}
              />
            );
          })}
          <ShowMoreButton query={query} />
        </View>
      )}
    </QueryView>
  );
}
