import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Skeleton } from '@/components/skeleton';
import { radii } from '@/theme';

const CARD_COUNT = 3;

export function OwnJobSkeletons(): ReactElement {
  return (
    <Column gap="md">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton width="60%" height={16} />
          <Skeleton width="75%" />
          <Row justify="space-between">
            <Skeleton width="35%" height={24} />
            <Skeleton width={64} height={24} />
          </Row>
          <Skeleton height={48} radius={radii.medium} />
        </Card>
      ))}
    </Column>
  );
}
