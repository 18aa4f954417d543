import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LeaderboardEntryDto } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { useRefreshControl } from '@/components/use-refresh-control';
import { spacing, useIsTextLarge } from '@/theme';
import { LeaderCardEnd, LeaderCardStart, LeaderRow } from './leader-row';
import { Podium, PODIUM_SIZE } from './podium';

interface LeaderListProps {
  entries: LeaderboardEntryDto[];
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function LeaderList({ entries, header, onRefresh }: LeaderListProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<LeaderboardEntryDto>>(null);
  useScrollToTop(listRef);
  const podiumSize = useIsTextLarge() ? 0 : PODIUM_SIZE;
  const cardTop = podiumSize > 0 ? <Podium entries={entries.slice(0, podiumSize)} /> : <LeaderCardStart />;

  return (
    <FlashList
      ref={listRef}
      data={entries.slice(podiumSize)}
      keyExtractor={({ rank }) => String(rank)}
      renderItem={({ item, index }) => <LeaderRow entry={item} hasDivider={index > 0} />}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          {entries.length > 0 ? (
            cardTop
          ) : (
            <EmptyState
              icon="podium-outline"
              badgeIcon="trophy"
              title="First place is open"
              message="Nobody has points here yet."
            />
          )}
        </Column>
      }
      ListFooterComponent={entries.length > 0 ? <LeaderCardEnd /> : null}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
