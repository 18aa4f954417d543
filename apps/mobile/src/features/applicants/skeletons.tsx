import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Skeleton } from '@/components/skeleton';
import { radii } from '@/theme';
import { useTableStyles } from './table-layout';

const CHIP_WIDTHS = [64, 76, 96];
const TABLE_ROW_COUNT = 8;
const SCORE_CARD_LINE_COUNTS = [3, 5];

export function ChipsSkeleton(): ReactElement {
  return (
    <Row>
      {CHIP_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={36} />
      ))}
    </Row>
  );
}

export function TableSkeleton(): ReactElement {
  const styles = useTableStyles();
  return (
    <>
      {Array.from({ length: TABLE_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.row, styles.bodyRow, index === TABLE_ROW_COUNT - 1 && styles.lastRow]}>
          <View style={styles.checkboxCell}>
            <Skeleton width={22} height={22} radius={radii.small} />
          </View>
          <Column flex gap="sm" justify="center">
            <Skeleton width="85%" height={14} />
            <Skeleton width="60%" />
          </Column>
          {[styles.rank, styles.testScore].map((style) => (
            <Column key={style.width} justify="center" style={style}>
              <Skeleton width={32} />
            </Column>
          ))}
          <Column align="center" justify="center" style={styles.match}>
            <Skeleton width={40} height={40} />
          </Column>
        </View>
      ))}
    </>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <Card>
        <Row gap="md">
          <Skeleton width={48} height={48} />
          <Column flex gap="sm">
            <Skeleton width="55%" height={18} />
            <Skeleton width="70%" />
          </Column>
        </Row>
        <Skeleton height={80} radius={radii.medium} />
      </Card>
      {SCORE_CARD_LINE_COUNTS.map((lineCount) => (
        <Card key={lineCount} gap="lg">
          <Skeleton width="35%" height={16} />
          {Array.from({ length: lineCount }, (_, index) => (
            <Row key={index} justify="space-between">
              <Skeleton width="28%" />
              <Skeleton width="55%" />
            </Row>
          ))}
        </Card>
      ))}
    </Column>
  );
}
