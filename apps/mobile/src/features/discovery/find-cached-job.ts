import type { InfiniteData } from '@tanstack/react-query';
import type { JobSummaryDto } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/query-client';
import type { Page } from '@/lib/page';

/** An item of any list of jobs: the feed, saved jobs, a company's jobs or applications. */
interface JobListItem {
  job: JobSummaryDto;
  score?: number;
  reason?: string;
}

export interface CachedJob extends JobListItem {
  updatedAt: number;
}

/** Returns the most recent copy of a job in the cached lists, which is all that Job Detail may have while offline. */
export function findCachedJob(jobId: string): CachedJob | undefined {
  const copies = queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ state }) => {
      const pages =
        (state.data as Partial<InfiniteData<Page<JobListItem | { job?: undefined }>>> | undefined)?.pages ?? [];
      return pages
        .flatMap((page) => page.items)
        .filter((item): item is JobListItem => item.job?.id === jobId)
        .map((item) => ({ ...item, updatedAt: state.dataUpdatedAt }));
    });
  return copies.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}
