import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from './button';

/** Loads the next page of a list inside a scrolling page or a sheet, where a `PagedList` cannot be used. */
export function ShowMoreButton({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label="Show more"
      requiresNetwork
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
