import type { ReactElement } from 'react';
import { Column } from '@/components/layout';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { AssessmentCardSkeleton } from '@/features/assessment/assessment-card';

export function LearnSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <AssessmentCardSkeleton />
      <Skeleton width="35%" height={20} />
      <SkeletonRows count={5} />
    </Column>
  );
}
