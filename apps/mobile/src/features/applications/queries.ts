import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ApplicationDto,
  ApplicationPageDto,
  ApplicationStatus,
  ApplicationStatusDto,
} from '@/api/generated/api.schemas';
import { changeApplicationStatus, getApplication, listApplications } from '@/api/generated/applications';
import { queryClient } from '@/api/query-client';
import type { ServerEvents } from '@/api/server-events';
import { usePollingInterval } from '@/api/socket';
import { CURSOR_PAGING, getPageItems } from '@/lib/page';

type ApplicationPages = InfiniteData<ApplicationPageDto>;

const LIST_KEY = ['applications', 'list'];
const DETAIL_KEY = ['applications', 'detail'];

export function useApplicationsQuery(status: ApplicationStatus | undefined): UseInfiniteQueryResult<ApplicationPages> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...LIST_KEY, status],
    queryFn: ({ pageParam }) => listApplications({ status, cursor: pageParam }),
    refetchInterval: usePollingInterval(),
  });
}

/** Returns the newest copy of an application in the cached lists, and when that list was read. */
function findListedApplication(applicationId: string): { application: ApplicationDto; readAt: number } | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LIST_KEY })
    .flatMap(({ state }) =>
      getPageItems(state.data as ApplicationPages | undefined)
        .filter(({ id }) => id === applicationId)
        .map((application) => ({ application, readAt: state.dataUpdatedAt })),
    )
    .sort((first, second) => second.readAt - first.readAt)
    .at(0);
}

/** Starts from the listed copy, so that any listed application opens at once, and offline. */
export function useApplicationQuery(applicationId: string): UseQueryResult<ApplicationDto> {
  return useQuery({
    queryKey: [...DETAIL_KEY, applicationId],
    queryFn: () => getApplication(applicationId),
    initialData: () => findListedApplication(applicationId)?.application,
    initialDataUpdatedAt: () => findListedApplication(applicationId)?.readAt,
    refetchInterval: usePollingInterval(),
  });
}

export function useWithdrawApplication(applicationId: string): UseMutationResult<ApplicationStatusDto, Error, void> {
  return useMutation({ mutationFn: () => changeApplicationStatus(applicationId, { status: 'withdrawn' }) });
}

/** Shows the event's status in every cached copy at once, then refetches what it lacks: messages, counts and order. */
export function mergeStatusEvent({ applicationId, status, at }: ServerEvents['application:status']): void {
  function mergeInto(application: ApplicationDto): ApplicationDto {
    if (application.id !== applicationId || application.updatedAt >= at || application.status === status)
      return application;
    return { ...application, status, updatedAt: at, history: [...application.history, { status, at }] };
  }

  queryClient.setQueryData<ApplicationDto>(
    [...DETAIL_KEY, applicationId],
    (application) => application && mergeInto(application),
  );
  queryClient.setQueriesData<ApplicationPages>(
    { queryKey: LIST_KEY },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(mergeInto) })) },
  );
  void queryClient.invalidateQueries();
}
