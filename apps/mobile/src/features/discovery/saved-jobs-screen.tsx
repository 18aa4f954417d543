import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { openTab } from '@/navigation/navigation-ref';
import { JobList } from './job-list';
import { useSavedJobsQuery } from './queries';

export function SavedJobsScreen(): ReactElement {
  const query = useSavedJobsQuery();
  return (
    <Screen title="Saved jobs" query={query} scroll={false}>
      <JobList
        hidesSavedTags
        query={query}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title="Nothing saved yet"
            message="Tap the bookmark on a job to keep it here for later."
            action={{ label: 'See my matches', onPress: () => openTab('Home') }}
          />
        }
      />
    </Screen>
  );
}
