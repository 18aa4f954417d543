import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 250;

interface ServerClock {
  /** The server's time minus `performance.now()`, which a change of the phone's clock does not move. */
  offsetMs: number | null;
  /** The time spent in deep sleep since the last response. `performance.now()` does not count it. */
  sleepMs: number;
}

const clock: ServerClock = { offsetMs: null, sleepMs: 0 };

export function setServerTime(serverTime: string): void {
  clock.offsetMs = Date.parse(serverTime) - performance.now();
  clock.sleepMs = 0;
}

/** Measures deep sleep as the gap that opens between the two clocks in the background. Returns a stop function. */
export function monitorSleep(): () => void {
  const getClockGapMs = (): number => Date.now() - performance.now();
  let gapInBackgroundMs: number | null = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      gapInBackgroundMs ??= getClockGapMs();
    } else if (gapInBackgroundMs !== null) {
      clock.sleepMs += Math.max(0, getClockGapMs() - gapInBackgroundMs);
      gapInBackgroundMs = null;
    }
  });
  return () => subscription.remove();
}

interface Countdown {
  remainingSeconds: number;
  /** Ignores measured sleep, which looks the same as a clock set forward: only the server can confirm it. */
  isExpired: boolean;
}

function getCountdown(deadline: string): Countdown {
  const { offsetMs, sleepMs } = clock;
  const remainingMs = offsetMs === null ? Infinity : Date.parse(deadline) - (performance.now() + offsetMs);
  return { remainingSeconds: Math.max(0, Math.ceil((remainingMs - sleepMs) / 1000)), isExpired: remainingMs <= 0 };
}

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down to `deadline` on the server's clock. */
export function useCountdown(deadline: string): Countdown {
  const remainingSeconds = useSyncExternalStore(subscribeToTicks, () => getCountdown(deadline).remainingSeconds);
  const isExpired = useSyncExternalStore(subscribeToTicks, () => getCountdown(deadline).isExpired);
  return { remainingSeconds, isExpired };
}
