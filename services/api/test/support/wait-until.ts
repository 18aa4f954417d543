import { vi } from 'vitest';

/** Repeats `assertion` until it passes. The timeout only bounds a failing test. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, { timeout: 60_000, interval: 100 });
}
