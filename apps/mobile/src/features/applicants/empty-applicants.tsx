import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { openTab } from '@/navigation/navigation-ref';

export function NoApplicants({ jobId }: { jobId: string }): ReactElement {
  return (
    <EmptyState
      icon="people-outline"
      badgeIcon="time"
      title="No applicants yet"
      message="They appear here the moment they apply, best match first."
      action={{
        label: 'Find matching candidates',
        variant: 'secondary',
        icon: 'search-outline',
        onPress: () => openTab('Search', { jobId }),
      }}
    />
  );
}

export function NoFilterResults({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      compact
      icon="people-outline"
      title="No applicants here"
      message="Nobody fits what you’ve chosen above."
      action={{ label: 'Show everyone', variant: 'secondary', onPress: onClear }}
    />
  );
}
