import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { PLAN_LABELS } from '@/lib/labels';
import { radii } from '@/theme';

export function PlansSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <Skeleton width="55%" height={32} />
      <Skeleton width="85%" />
      <Row>
        {Object.keys(PLAN_LABELS).map((plan) => (
          <Column key={plan} flex>
            <Skeleton height={106} radius={radii.card} />
          </Column>
        ))}
      </Row>
      <SkeletonRows count={5} />
    </Column>
  );
}
