import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { createStyles, radii, useTheme, type ColorName } from '@/theme';

export const STEP_MARKER_SIZE = 26;

export type StepState = 'done' | 'current' | 'upcoming' | 'ended';

/** A dot of the status track or the timeline. `color` fills a step that is done or ended. */
export function StepMarker({ state, color }: { state: StepState; color: ColorName }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, state === 'current' && styles.halo]}>
      {state === 'current' && <View style={styles.current} />}
      {state === 'upcoming' && <View style={styles.upcoming} />}
      {(state === 'done' || state === 'ended') && (
        <View style={[styles.filled, { backgroundColor: colors[color] }]}>
          <Icon name={state === 'done' ? 'checkmark' : 'close'} size={13} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { width: STEP_MARKER_SIZE, height: STEP_MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.pill, backgroundColor: colors.primarySoft },
  filled: { width: 18, height: 18, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  current: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 6,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  upcoming: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
