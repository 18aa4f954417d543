import { TZDate } from '@date-fns/tz';
import { addDays, addMonths, format, startOfDay, startOfMonth } from 'date-fns';

export interface Period {
  start: Date;
  /** Exclusive. */
  end: Date;
}

export function getCalendarDay(instant: Date, timeZone: string): Period {
  const start = startOfDay(new TZDate(instant, timeZone));
  return { start: new Date(start), end: new Date(addDays(start, 1)) };
}

export function getCalendarMonth(instant: Date, timeZone: string): Period {
  const start = startOfMonth(new TZDate(instant, timeZone));
  return { start: new Date(start), end: new Date(addMonths(start, 1)) };
}

/** Returns the date of `instant` in `timeZone` as YYYY-MM-DD. */
export function formatCalendarDate(instant: Date, timeZone: string): string {
  return format(new TZDate(instant, timeZone), 'yyyy-MM-dd');
}

export function getCalendarYear(instant: Date, timeZone: string): number {
  return new TZDate(instant, timeZone).getFullYear();
}
