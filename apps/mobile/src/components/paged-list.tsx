import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useContext, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getPageItems, type Page } from '@/lib/page';
import { spacing, useTheme } from '@/theme';
import { Button } from './button';
import { Column } from './layout';
import { getVisibleData, QueryView } from './query-view';
import { ContentBottomPaddingContext } from './screen';
import { useRefreshControl } from './use-refresh-control';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'extraData' | 'getItemType' | 'ItemSeparatorComponent'
> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list and stays visible in every state. */
  header?: ReactNode;
  /** Follows the last page. */
  footer?: ReactNode;
  /** Uses the small error and offline states, below a tall header. */
  compact?: boolean;
  /** Replaces the pull-to-refresh action when the screen has several queries. */
  onRefresh?: () => Promise<unknown>;
}

function CardGap(): ReactElement {
  return <View style={{ height: spacing.md }} />;
}

/** A cursor-paged list with every query state. Put it in a `Screen` with `scroll={false}`. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  skeleton,
  header,
  footer,
  compact,
  onRefresh = query.refetch,
  ItemSeparatorComponent = CardGap,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useContext(ContentBottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const data = getVisibleData(query);
  // An item that moved in the order between two page requests arrives twice.
  const items = useMemo(
    () => [...new Map(getPageItems(data).map((item) => [getKey(item), item])).values()],
    [data, getKey],
  );

  function loadNextPage(): void {
    // With cancelRefetch false, a refresh in progress finishes first, so the pages stay consistent.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter(): ReactNode {
    if (query.isFetchingNextPage) return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
    if (query.hasNextPage) return <Button variant="link" label="Show more" requiresNetwork onPress={loadNextPage} />;
    return footer;
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index, items)}
      ItemSeparatorComponent={ItemSeparatorComponent}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={{ paddingBottom: spacing.md }}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton} compact={compact}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={items.length > 0 ? <View style={{ paddingTop: spacing.md }}>{renderFooter()}</View> : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom }}
      {...listProps}
    />
  );
}
