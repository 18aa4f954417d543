import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isRejectedRequest, NetworkError } from '@/lib/errors';
import { useIsOffline } from '@/lib/use-is-offline';
import { ErrorState, OfflineState } from './empty-state';
import { SkeletonCards } from './skeleton';

export type QueryState<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetching'
> & { refetch: () => Promise<unknown> };

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Uses the small error and offline states, for a section of a page. */
  compact?: boolean;
  /** Omitted where the caller renders a different screen once the data has loaded. */
  children?: (data: Data) => ReactNode;
}

/** Returns the cached data, unless the server has since refused the request (a deleted job, a lost permission). */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isRejectedRequest(query.error) ? undefined : query.data;
}

/** Renders a query's loaded, empty, offline, error or loading state. Cached data outlives a failed refresh. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonCards />,
  isEmpty,
  empty,
  compact,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOffline = useIsOffline();
  const data = getVisibleData(query);

  if (data !== undefined) return isEmpty?.(data) ? empty : children?.(data);
  if (isOffline || (query.error instanceof NetworkError && !query.isFetching))
    return <OfflineState compact={compact} />;
  if (query.error && !query.isFetching)
    return <ErrorState compact={compact} error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      {skeleton}
    </View>
  );
}
