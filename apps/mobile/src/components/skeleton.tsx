import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durations, radii, useTheme } from '@/theme';
import { Card } from './card';
import { Column, Row } from './layout';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 12, radius = radii.pill }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.5, { duration: durations.pulse / 2 }), -1, true));
  }, [opacity, isMotionReduced]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }, pulseStyle]}
    />
  );
}

/** The default loading state: cards shaped like a job or an application. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Column gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="lg">
          <Row gap="md">
            <Skeleton width={44} height={44} radius={radii.medium} />
            <Column flex gap="sm">
              <Skeleton width="80%" height={14} />
              <Skeleton width="55%" />
            </Column>
            <Skeleton width={56} height={56} />
          </Row>
          <Skeleton width="75%" />
          <Row justify="space-between">
            <Skeleton width="30%" height={18} />
            <Skeleton width="35%" />
          </Row>
        </Card>
      ))}
    </Column>
  );
}

/** A loading state shaped like a `ListCard`. */
export function SkeletonRows({ count = 6 }: { count?: number }): ReactElement {
  return (
    <Card gap="lg">
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={40} height={40} />
          <Column flex gap="sm">
            <Skeleton width="60%" height={14} />
            <Skeleton width="35%" />
          </Column>
          <Skeleton width={44} height={16} />
        </Row>
      ))}
    </Card>
  );
}

/** A loading state shaped like a page that opens with one large card. */
export function SkeletonPage({ cardHeight, rowCount = 4 }: { cardHeight: number; rowCount?: number }): ReactElement {
  return (
    <Column gap="md">
      <Skeleton height={cardHeight} radius={radii.card} />
      <SkeletonRows count={rowCount} />
    </Column>
  );
}

const FIELD_HEIGHTS = [52, 52, 52, 128];

/** A loading state shaped like labelled text fields. */
export function SkeletonForm(): ReactElement {
  return (
    <Card gap="lg">
      {FIELD_HEIGHTS.map((height, index) => (
        <Column key={index} gap="sm">
          <Skeleton width={96} />
          <Skeleton height={height} radius={radii.medium} />
        </Column>
      ))}
    </Card>
  );
}
