import { Clock } from '../src/common/clock.js';

/** A running clock that can be moved. */
export class AdjustableClock extends Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceSeconds(seconds: number): void {
    this.offsetMs += seconds * 1000;
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }
}
