import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { IconText } from '@/components/icon-text';
import { Column } from '@/components/layout';
import { ListCardItem } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { PointsBadge } from '@/components/tag';
import { formatCount } from '@/lib/format-number';
import { radii } from '@/theme';
import { InviteCard } from './invite-card';
import { useReferralsQuery, useReferralSummaryQuery } from './queries';
import { ReferralRow } from './referral-row';

function ReferralsSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <Skeleton height={222} radius={radii.card} />
      <Skeleton height={52} />
      <SkeletonRows count={3} />
    </Column>
  );
}

export function ReferralsScreen(): ReactElement {
  const summaryQuery = useReferralSummaryQuery();
  const listQuery = useReferralsQuery();
  const summary = summaryQuery.data;

  return (
    <Screen title="Refer friends" query={summaryQuery} scroll={!summary}>
      <QueryView query={summaryQuery} skeleton={<ReferralsSkeleton />}>
        {(loadedSummary) => (
          <PagedList
            query={listQuery}
            onRefresh={() => Promise.all([summaryQuery.refetch(), listQuery.refetch()])}
            header={
              <>
                <InviteCard summary={loadedSummary} />
                <SectionHeader
                  title="Your friends"
                  trailing={<PointsBadge quiet label={`${formatCount(loadedSummary.earnedPoints, 'point')} earned`} />}
                />
              </>
            }
            getKey={({ id }) => id}
            renderItem={(referral, index, referrals) => (
              <ListCardItem index={index} count={referrals.length}>
                <ReferralRow referral={referral} />
              </ListCardItem>
            )}
            footer={
              loadedSummary.earnedPoints > 0 && (
                <IconText icon="information-circle-outline" centered>
                  Referral points don’t count toward your rank
                </IconText>
              )
            }
            ItemSeparatorComponent={null}
            skeleton={<SkeletonRows count={3} />}
            compact
            empty={
              <EmptyState
                compact
                icon="people-outline"
                title="No friends have joined yet"
                message="Share your code with your batch. You’ll see their progress here."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
