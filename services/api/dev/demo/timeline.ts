import { subHours } from 'date-fns';
import type { AdjustableClock } from '../adjustable-clock.js';

export const HOURS_PER_DAY = 24;

interface TimelineEvent {
  hoursAgo: number;
  action: () => Promise<unknown>;
}

/** Replays actions at past times, so that the real services write the demo's history. */
export class Timeline {
  private readonly events: TimelineEvent[] = [];

  /** An action that would fall in the future is dropped. Actions at the same time run in the order scheduled. */
  scheduleAction(hoursAgo: number, action: TimelineEvent['action']): void {
    if (hoursAgo > 0) this.events.push({ hoursAgo, action });
  }

  async replayActions(clock: AdjustableClock): Promise<void> {
    const startTime = new Date();
    for (const { hoursAgo, action } of this.events.toSorted((left, right) => right.hoursAgo - left.hoursAgo)) {
      clock.setTime(subHours(startTime, hoursAgo));
      await action();
    }
    clock.setTime(new Date());
  }
}
