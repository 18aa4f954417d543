import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ApplicationStatus } from '@/api/generated/api.schemas';
import { Text } from '@/components/text';
import { STATUS_LABELS } from '@/lib/labels';
import { createStyles, durations, spacing, useEasedValue, useIsTextLarge, useTheme } from '@/theme';
import { PROGRESS_STATUSES } from './statuses';
import { STEP_MARKER_SIZE, StepMarker, type StepState } from './step-marker';

const LINE_HEIGHT = 4;
const LAST_INDEX = PROGRESS_STATUSES.length - 1;

function getStepState(index: number, currentIndex: number): StepState {
  if (index > currentIndex) return 'upcoming';
  return index === currentIndex && index < LAST_INDEX ? 'current' : 'done';
}

/** `status` is one of `PROGRESS_STATUSES`. */
export function StatusTrack({ status }: { status: ApplicationStatus }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // Five large labels do not fit side by side, so only the current status is then named.
  const hasStepLabels = !useIsTextLarge();
  const currentIndex = PROGRESS_STATUSES.indexOf(status);
  const color = status === 'offered' ? 'success' : 'primary';
  const percent = useEasedValue((100 * currentIndex) / LAST_INDEX, durations.reveal);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  return (
    <View accessible role="img" aria-label={`Status: ${STATUS_LABELS[status]}`}>
      <View style={styles.track}>
        <View style={styles.line}>
          <Animated.View style={[{ height: LINE_HEIGHT, backgroundColor: colors[color] }, fillStyle]} />
        </View>
        {PROGRESS_STATUSES.map((step, index) => (
          <View key={step} style={styles.step}>
            <StepMarker state={getStepState(index, currentIndex)} color={color} />
            {hasStepLabels && (
              <Text
                variant="caption"
                color={step === status ? color : 'textSecondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {STATUS_LABELS[step]}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!hasStepLabels && (
        <Text variant="label" color={color}>
          {STATUS_LABELS[status]}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', marginHorizontal: -10, marginBottom: spacing.xxs },
  line: {
    position: 'absolute',
    top: (STEP_MARKER_SIZE - LINE_HEIGHT) / 2,
    left: '10%',
    right: '10%',
    backgroundColor: colors.surfaceMuted,
  },
  step: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  label: { width: 72, maxWidth: 72, letterSpacing: -0.2 },
}));
