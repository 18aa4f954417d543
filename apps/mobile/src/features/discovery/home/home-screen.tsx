import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { useCurrentUser } from '@/api/current-user';
import { refetchActiveQueries } from '@/api/query-client';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SectionHeader } from '@/components/section-header';
import { useProfileQuery } from '@/features/profile/queries';
import { formatCount } from '@/lib/format-number';
import { getFirstName } from '@/lib/get-first-name';
import { useNow } from '@/lib/use-now';
import { JobList } from '../job-list';
import { useMatchesQuery } from '../queries';
import { EmptyFeed } from './empty-feed';
import { FeedFilterSheet } from './feed-filter-sheet';
import { hasActiveFilter, type FeedFilters } from './feed-filters';
import { FilterChips } from './filter-chips';
import { RankBadge } from './rank-badge';
import { Shortcuts } from './shortcuts';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;
const GREETING_REFRESH_MS = 10 * 60 * 1000;

function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning,';
  return hour < 17 ? 'Good afternoon,' : 'Good evening,';
}

export function HomeScreen(): ReactElement {
  const { displayName } = useCurrentUser();
  const hour = new Date(useNow(GREETING_REFRESH_MS)).getHours();
  const [searchText, setSearchText] = useState('');
  const [searchQuery] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const [filters, setFilters] = useState<FeedFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const query = useMatchesQuery({ ...filters, query: searchQuery || undefined });
  // Without skills the feed is empty under every filter.
  const lacksSkills = useProfileQuery().data?.skills.length === 0;
  const totalCount = query.data?.pages[0].totalCount;

  function clearSearch(): void {
    setSearchText('');
    setFilters({});
  }

  const searchControls = (
    <>
      <SearchField
        placeholder="Search roles, skills or companies"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
        hasActiveFilters={hasActiveFilter(filters)}
        onFilterPress={() => setIsFilterSheetOpen(true)}
      />
      <FilterChips filters={filters} onChange={setFilters} />
      {(query.isLoading || Boolean(totalCount)) && (
        <SectionHeader
          title={filters.sort === 'date' ? 'Newest jobs' : 'Best matches'}
          trailing={totalCount ? formatCount(totalCount, 'job') : undefined}
        />
      )}
    </>
  );

  return (
    <Screen
      leading="none"
      overline={getGreeting(hour)}
      title={getFirstName(displayName ?? '')}
      headerRight={<RankBadge />}
      query={query}
      scroll={false}
    >
      <JobList
        compact
        query={query}
        header={
          <>
            <Shortcuts />
            {!lacksSkills && searchControls}
          </>
        }
        empty={
          <EmptyFeed
            lacksSkills={lacksSkills}
            isFiltered={searchQuery !== '' || hasActiveFilter(filters)}
            onClear={clearSearch}
          />
        }
        onRefresh={refetchActiveQueries}
      />
      {isFilterSheetOpen && (
        <FeedFilterSheet filters={filters} onChange={setFilters} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  );
}
