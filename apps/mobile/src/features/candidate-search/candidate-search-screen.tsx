import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useCurrentUser } from '@/api/current-user';
import type { CandidateResultDto } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { useOwnJobsQuery } from '@/features/recruiter-jobs/queries';
import { getPageItems } from '@/lib/page';
import type { TabScreenProps } from '@/navigation/route-params';
import { CandidateCard } from './candidate-card';
import { InviteSheet } from './invite-sheet';
import { useCandidatesQuery } from './queries';
import { type CandidateFilters, SearchControls } from './search-controls';
import { SearchUpsell } from './search-upsell';

const NO_FILTERS: CandidateFilters = { skills: [] };

function CandidateSearch(): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Search'>['navigation']>();
  const requestedJobId = useRoute<TabScreenProps<'Search'>['route']>().params?.jobId;
  // A job that has since been closed or deleted is no longer in this list, so the results return to rank order.
  const matchedJob = getPageItems(useOwnJobsQuery('open').data).find(({ id }) => id === requestedJobId);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [invitee, setInvitee] = useState<CandidateResultDto>();
  const { skills, city, maxRank } = filters;
  const params = { skill: skills.join() || undefined, city, maxRank, jobId: matchedJob?.id };
  const query = useCandidatesQuery(params);
  const hasFilters = Boolean(params.skill ?? city ?? maxRank);

  return (
    <Screen
      title="Candidates"
      overline={matchedJob ? 'Best match first' : 'Highest rank first'}
      leading="none"
      query={query}
      scroll={false}
      toolbar={
        <SearchControls
          filters={filters}
          onFiltersChange={setFilters}
          matchedJob={matchedJob}
          onMatchedJobChange={(jobId) => navigation.setParams({ jobId })}
        />
      }
    >
      <PagedList
        key={JSON.stringify(params)}
        query={query}
        getKey={(candidate) => candidate.id}
        renderItem={(candidate) => (
          <CandidateCard
            candidate={candidate}
            matchedJobId={matchedJob?.id}
            relevantSkills={[...skills, ...(matchedJob?.skills ?? [])]}
            onInvitePress={() => setInvitee(candidate)}
          />
        )}
        empty={
          hasFilters ? (
            <EmptyState
              icon="person-outline"
              badgeIcon="search"
              title="Nobody fits all of that"
              message="Try fewer skills, another city or a wider rank."
              action={{ label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }}
            />
          ) : (
            <EmptyState
              icon="person-outline"
              badgeIcon="search"
              title="No candidates yet"
              message="Graduates appear here when they choose to be found by recruiters. Check back soon."
            />
          )
        }
      />
      {invitee && (
        <InviteSheet candidate={invitee} matchedJobId={matchedJob?.id} onClose={() => setInvitee(undefined)} />
      )}
    </Screen>
  );
}

export function CandidateSearchScreen(): ReactElement {
  return useCurrentUser().plan === 'pro' ? <CandidateSearch /> : <SearchUpsell />;
}
