import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard, ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton';
import { useProfileQuery } from '@/features/profile/queries';
import { SearchableSwitch } from '@/features/profile/searchable-switch';
import { useIsOffline } from '@/lib/use-is-offline';
import { useSetSearchable } from './queries';

export function PrivacySettings(): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = useProfileQuery();
  const setSearchable = useSetSearchable();

  return (
    <>
      <SectionHeader title="Privacy" />
      <QueryView query={query} skeleton={<SkeletonRows count={2} />} compact>
        {({ searchable }) => (
          <ListCard>
            <SearchableSwitch
              checked={setSearchable.isPending ? setSearchable.variables : searchable}
              disabled={isOffline}
              onChange={(checked) => setSearchable.mutate(checked)}
            />
            <ListRow
              title="Hidden companies"
              subtitle="Their jobs stay out of your matches"
              onPress={() => navigation.navigate('HiddenCompanies')}
            />
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
