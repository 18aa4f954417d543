import { useMemo, type ReactElement } from 'react';
import type { JobDetailDto } from '@/api/generated/api.schemas';
import { Callout } from '@/components/callout';
import { IconButton } from '@/components/icon-button';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonPage, SkeletonRows } from '@/components/skeleton';
import { isRejectedRequest } from '@/lib/errors';
import { useIsOffline } from '@/lib/use-is-offline';
import type { ScreenProps } from '@/navigation/route-params';
import { findCachedJob, type CachedJob } from '../find-cached-job';
import { useJobQuery, useSetJobSaved } from '../queries';
import { ApplyButton, getApplyNote } from './apply-footer';
import { JobContent } from './job-content';
import { JobHeaderCard } from './job-header-card';
import { MatchCard } from './match-card';

function SaveButton({ job }: { job: JobDetailDto }): ReactElement {
  const mutation = useSetJobSaved(job.id);
  const isSaved = mutation.isPending ? mutation.variables : job.saved;
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'primary' : 'text'}
      label={isSaved ? 'Remove from saved jobs' : 'Save job'}
      requiresNetwork
      onPress={() => mutation.mutate(!isSaved)}
    />
  );
}

function JobPreview({ job, score, reason }: CachedJob): ReactElement {
  return (
    <>
      <JobHeaderCard job={job} />
      {score !== undefined && reason !== undefined && <MatchCard score={score} reason={reason} />}
    </>
  );
}

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const { jobId } = route.params;
  const isOffline = useIsOffline();
  const query = useJobQuery(jobId);
  const cachedJob = useMemo(() => findCachedJob(jobId), [jobId]);
  const detail = getVisibleData(query);
  const preview = detail || isRejectedRequest(query.error) ? undefined : cachedJob;
  const job = detail ?? preview?.job;

  return (
    <Screen
      title="Job details"
      headerRight={detail && <SaveButton job={detail} />}
      query={preview && isOffline ? { ...query, dataUpdatedAt: preview.updatedAt } : query}
      footer={job && <ApplyButton job={job} />}
      footerNote={job && getApplyNote(job, isOffline)}
    >
      {preview && <JobPreview {...preview} />}
      {preview && isOffline ? (
        <Callout icon="cloud-offline-outline" tone="neutral" title="The description loads when you reconnect" />
      ) : (
        <QueryView
          query={query}
          compact={Boolean(preview)}
          skeleton={preview ? <SkeletonRows count={2} /> : <SkeletonPage cardHeight={150} />}
        >
          {(loadedJob) => <JobContent job={loadedJob} />}
        </QueryView>
      )}
    </Screen>
  );
}
