import { useEffect } from 'react';
import { Easing, useReducedMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

export const durations = { transition: 220, reveal: 600, pulse: 1200 } as const;

export const PRESSED_SCALE = 0.98;

/** Eases from 0 to `target` on mount, and to each later `target`. With Reduce Motion on, it jumps to `target`. */
export function useEasedValue(target: number, duration: number): SharedValue<number> {
  const value = useSharedValue(useReducedMotion() ? target : 0);
  useEffect(() => {
    value.set(withTiming(target, { duration, easing: Easing.out(Easing.cubic) }));
  }, [value, target, duration]);
  return value;
}
