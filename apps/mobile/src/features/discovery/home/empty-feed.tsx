import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { openTab } from '@/navigation/navigation-ref';

interface EmptyFeedProps {
  lacksSkills: boolean;
  isFiltered: boolean;
  onClear: () => void;
}

export function EmptyFeed({ lacksSkills, isFiltered, onClear }: EmptyFeedProps): ReactElement {
  const navigation = useNavigation();

  if (lacksSkills) {
    return (
      <EmptyState
        icon="sparkles-outline"
        badgeIcon="add"
        title="Add skills to see matches"
        message="Tell us what you know, and we’ll show the jobs that fit you best."
        action={{ label: 'Add skills', icon: 'add', onPress: () => navigation.navigate('ProfileEdit') }}
      />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        compact
        icon="search-outline"
        title="No jobs found"
        message="Try fewer words, or remove a filter."
        action={{ label: 'Clear search and filters', variant: 'secondary', onPress: onClear }}
      />
    );
  }
  return (
    <EmptyState
      compact
      icon="briefcase-outline"
      title="No open jobs right now"
      message="Take a test meanwhile, so you stand out when the next one is posted."
      action={{ label: 'Take a test', onPress: () => openTab('Learn') }}
    />
  );
}
