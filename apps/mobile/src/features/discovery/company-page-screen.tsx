import type { ReactElement } from 'react';
import type { CompanyDto } from '@/api/generated/api.schemas';
import { CompanyAvatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { AdaptiveRow, Column } from '@/components/layout';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { SkeletonPage } from '@/components/skeleton';
import { Text } from '@/components/text';
import { formatCount } from '@/lib/format-number';
import { formatSizeBand } from '@/lib/labels';
import { openLink } from '@/lib/open-link';
import type { ScreenProps } from '@/navigation/route-params';
import { CompanySignals } from './company-signals';
import { JobList } from './job-list';
import { useCompanyJobsQuery, useCompanyQuery, useHideCompany } from './queries';

function CompanyCard({ company }: { company: CompanyDto }): ReactElement {
  const hideMutation = useHideCompany(company);
  const { name, logoUrl, sizeBand, website } = company;
  return (
    <Card>
      <AdaptiveRow gap="md">
        <CompanyAvatar name={name} logoUrl={logoUrl} size={56} />
        <Column flex gap="xxs">
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text color="textSecondary">{formatSizeBand(sizeBand)} people</Text>
        </Column>
      </AdaptiveRow>
      <CompanySignals {...company} />
      <AdaptiveRow>
        {website && (
          <Button
            flex
            variant="secondary"
            size="medium"
            icon="open-outline"
            label="Website"
            onPress={() => openLink(website)}
          />
        )}
        <Button
          flex
          variant="secondary"
          size="medium"
          icon="eye-off-outline"
          label="Hide its jobs"
          requiresNetwork
          loading={hideMutation.isPending}
          onPress={() => hideMutation.mutate()}
        />
      </AdaptiveRow>
    </Card>
  );
}

export function CompanyPageScreen({ route }: ScreenProps<'CompanyPage'>): ReactElement {
  const companyQuery = useCompanyQuery(route.params.companyId);
  const jobsQuery = useCompanyJobsQuery(route.params.companyId);
  const totalCount = jobsQuery.data?.pages[0].totalCount;
  const isLoaded = getVisibleData(companyQuery) !== undefined;

  return (
    <Screen title="Company" query={companyQuery} scroll={!isLoaded}>
      <QueryView query={companyQuery} skeleton={<SkeletonPage cardHeight={180} />}>
        {(company) => (
          <JobList
            compact
            query={jobsQuery}
            onRefresh={() => Promise.all([companyQuery.refetch(), jobsQuery.refetch()])}
            header={
              <>
                <CompanyCard company={company} />
                <SectionHeader title="Open jobs" trailing={totalCount ? formatCount(totalCount, 'job') : undefined} />
              </>
            }
            empty={
              <EmptyState
                compact
                icon="briefcase-outline"
                title="No open jobs"
                message="New jobs from this company will appear here."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
