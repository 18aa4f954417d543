import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durations, radii, spacing, useEasedValue, useIsTextLarge, useTheme, type ColorName } from '@/theme';
import { Column, Row } from './layout';
import { Text } from './text';

interface ProgressBarProps {
  value: number;
  max?: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  value,
  max = 100,
  label,
  color = 'primary',
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = useEasedValue(max > 0 ? Math.min(100, (value / max) * 100) : 0, durations.reveal);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.round(value)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

interface ScoreBarProps extends ProgressBarProps {
  /** Replaces the number at the end, such as "4/5". */
  valueText?: string;
  labelWidth?: DimensionValue;
}

/** A row of label, bar and value. */
export function ScoreBar({ valueText, labelWidth = '35%', ...props }: ScoreBarProps): ReactElement {
  const value = (
    <Text variant="label" align="right" style={styles.scoreValue}>
      {valueText ?? props.value}
    </Text>
  );
  if (useIsTextLarge()) {
    return (
      <Column gap="xs">
        <Row>
          <Text variant="label" flex>
            {props.label}
          </Text>
          {value}
        </Row>
        <ProgressBar {...props} />
      </Column>
    );
  }
  return (
    <Row gap="md">
      <Text variant="label" style={{ width: labelWidth }}>
        {props.label}
      </Text>
      <View style={styles.flex}>
        <ProgressBar {...props} />
      </View>
      {value}
    </Row>
  );
}

interface SegmentedProgressProps {
  /** One colour per segment. */
  segments: ColorName[];
  /** The text alternative, such as "6 of 24 weeks done". */
  label: string;
  /** Adds a wider gap after every `groupSize` segments. */
  groupSize?: number;
}

export function SegmentedProgress({ segments, label, groupSize }: SegmentedProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.segments, { gap: groupSize ? spacing.xxs : spacing.xs }]}
    >
      {segments.map((color, index) => {
        const startsGroup = groupSize !== undefined && index > 0 && index % groupSize === 0;
        return (
          <View
            key={index}
            style={[styles.bar, styles.flex, startsGroup && styles.groupStart, { backgroundColor: colors[color] }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
  flex: { flex: 1 },
  scoreValue: { minWidth: 28, flexShrink: 0 },
  segments: { flexDirection: 'row' },
  groupStart: { marginLeft: spacing.xs },
});
