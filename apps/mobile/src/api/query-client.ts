import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { getErrorMessage } from '@/lib/error-messages';
import { ApiError, hasErrorCode, isRejectedRequest, isTransientError, NetworkError } from '@/lib/errors';
import { showToast } from '@/lib/toast';
import { openPlans } from '@/navigation/navigation-ref';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result out of the offline cache: suggestions, short-lived tokens. */
      isMemoryOnly?: boolean;
      /** Shows no toast when it fails. */
      isSilent?: boolean;
    };
    mutationMeta: {
      /** The caller shows 4xx errors itself. */
      showsRejections?: boolean;
      /** Shows no toast for any error: background synchronisation. */
      isSilent?: boolean;
      /** Skips the refetch of every query after it. */
      skipsInvalidation?: boolean;
    };
  }
}

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

const STALE_SCREEN_STATUSES = [404, 409];

function showRetryToast(error: unknown, retry: () => Promise<unknown>): void {
  // A failed retry reports itself through the same cache callbacks.
  const onPress = (): void => void retry().catch(() => undefined);
  showToast(getErrorMessage(error), { type: 'error', action: { label: 'Retry', onPress } });
}

const queryCache = new QueryCache({
  onError(error, query) {
    if (query.meta?.isSilent || !isTransientError(error)) return;
    showRetryToast(error, () =>
      queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' }),
    );
  },
});

const mutationCache = new MutationCache({
  // One write changes counts, quotas and ranks on many screens, so every write refreshes whatever is mounted.
  onSettled(_data, error, _variables, _result, mutation) {
    const isScreenStale = error instanceof ApiError && STALE_SCREEN_STATUSES.includes(error.statusCode);
    if (!mutation.meta?.skipsInvalidation && (!error || isScreenStale)) void queryClient.invalidateQueries();
  },
  onError(error, variables, _result, mutation) {
    if (isCancel(error) || mutation.meta?.isSilent) return;
    if (hasErrorCode(error, 'plan_limit_reached')) openPlans(error.limit);
    else if (isTransientError(error)) showRetryToast(error, () => mutation.execute(variables));
    else if (!(isRejectedRequest(error) && mutation.meta?.showsRejections))
      showToast(getErrorMessage(error), { type: 'error' });
  },
});

export const queryClient: QueryClient = new QueryClient({
  queryCache,
  mutationCache,
  defaultOptions: {
    // A retry after a network error waits, paused, until the API is reachable again.
    queries: { gcTime: CACHE_MAX_AGE_MS, retry: (_failureCount, error) => error instanceof NetworkError },
    // A write fails at once while offline, instead of running later when the user no longer expects it.
    mutations: { networkMode: 'always' },
  },
});

/** The pull-to-refresh action of a screen whose sections each have a query. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}
