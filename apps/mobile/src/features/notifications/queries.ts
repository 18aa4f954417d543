import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { NotificationPageDto } from '@/api/generated/api.schemas';
import {
  getUnreadNotificationCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/api/generated/notifications';
import { queryClient } from '@/api/query-client';
import { usePollingInterval } from '@/api/socket';
import { CURSOR_PAGING } from '@/lib/page';

const NOTIFICATIONS_KEY = ['notifications'];

export const UNREAD_COUNT_QUERY = {
  queryKey: [...NOTIFICATIONS_KEY, 'unread-count'],
  queryFn: () => getUnreadNotificationCount(),
  meta: { isSilent: true },
};

export async function refreshNotifications(): Promise<void> {
  // Invalidation alone does not restart a first load, whose response can predate the change.
  await queryClient.cancelQueries({ queryKey: NOTIFICATIONS_KEY });
  await queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}

/** Reads the count that `NotificationListener` keeps current, so that opening a screen sends no request for it. */
export function useUnreadCount(): number {
  return useQuery({ ...UNREAD_COUNT_QUERY, refetchOnMount: false }).data?.unreadCount ?? 0;
}

export function useNotificationsQuery(): UseInfiniteQueryResult<InfiniteData<NotificationPageDto>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...NOTIFICATIONS_KEY, 'list'],
    queryFn: ({ pageParam }) => listNotifications({ cursor: pageParam }),
    refetchInterval: usePollingInterval(),
  });
}

const BACKGROUND_READ_OPTIONS = {
  onSuccess: refreshNotifications,
  // What is opened offline is marked once the API is reachable again.
  networkMode: 'online',
  meta: { isSilent: true, skipsInvalidation: true },
} as const;

export function useMarkRead(): UseMutationResult<void, Error, string> {
  return useMutation({ ...BACKGROUND_READ_OPTIONS, mutationFn: (id: string) => markNotificationRead(id) });
}

export function useMarkJobRead(): UseMutationResult<void, Error, string> {
  return useMutation({
    ...BACKGROUND_READ_OPTIONS,
    mutationFn: (jobId: string) => markAllNotificationsRead({ jobId }),
  });
}

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => markAllNotificationsRead() });
}
