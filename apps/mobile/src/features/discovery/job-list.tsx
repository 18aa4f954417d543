import type { ComponentProps, ReactElement } from 'react';
import type { MatchedJobDto } from '@/api/generated/api.schemas';
import { PagedList } from '@/components/paged-list';
import { JobCard } from './job-card';

type JobListProps = Omit<ComponentProps<typeof PagedList<MatchedJobDto>>, 'getKey' | 'renderItem'> & {
  hidesSavedTags?: boolean;
};

export function JobList({ hidesSavedTags, ...props }: JobListProps): ReactElement {
  return (
    <PagedList
      getKey={(item) => item.job.id}
      renderItem={(item) => <JobCard item={item} hidesSavedTag={hidesSavedTags} />}
      {...props}
    />
  );
}
