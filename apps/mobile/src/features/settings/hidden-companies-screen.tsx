import type { ReactElement } from 'react';
import { CompanyAvatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListCardItem, ListRow } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SkeletonRows } from '@/components/skeleton';
import { useHiddenCompaniesQuery, useUnhideCompany } from './queries';

export function HiddenCompaniesScreen(): ReactElement {
  const query = useHiddenCompaniesQuery();
  const unhide = useUnhideCompany();
  const pendingId = unhide.isPending ? unhide.variables.id : undefined;

  return (
    <Screen title="Hidden companies" query={query} scroll={false}>
      <PagedList
        query={query}
        extraData={pendingId}
        getKey={({ id }) => id}
        renderItem={(company, index, companies) => (
          <ListCardItem index={index} count={companies.length}>
            <ListRow
              title={company.name}
              leading={<CompanyAvatar name={company.name} logoUrl={company.logoUrl} size={40} />}
              action={
                <Button
                  variant="secondary"
                  size="small"
                  label="Unhide"
                  accessibilityLabel={`Unhide ${company.name}`}
                  loading={company.id === pendingId}
                  requiresNetwork
                  onPress={() => unhide.mutate(company)}
                />
              }
            />
          </ListCardItem>
        )}
        ItemSeparatorComponent={null}
        skeleton={<SkeletonRows count={3} />}
        empty={
          <EmptyState
            icon="eye-off-outline"
            title="No hidden companies"
            message="Hide a company from one of its jobs, and you won’t see it in your matches."
          />
        }
      />
    </Screen>
  );
}
