import { TZDate } from '@date-fns/tz';
import { addDays, addMonths, startOfDay, startOfMonth } from 'date-fns';

export interface Period {
  start: Date;
  /** Exclusive. */
  end: Date;
}

type FindPeriod = (instant: Date, timeZone: string) => Period;

/** Zoned date arithmetic takes a large part of a short request, and nearly every call falls in the previous result. */
function reuseLatestPeriod(findPeriod: FindPeriod): FindPeriod {
  const periodsByTimeZone = new Map<string, Period>();
  return (instant, timeZone) => {
    const latest = periodsByTimeZone.get(timeZone);
    const period = latest && latest.start <= instant && instant < latest.end ? latest : findPeriod(instant, timeZone);
    periodsByTimeZone.set(timeZone, period);
    return period;
  };
}

export const getCalendarDay: FindPeriod = reuseLatestPeriod((instant, timeZone) => {
  const start = startOfDay(new TZDate(instant, timeZone));
  return { start: new Date(start), end: new Date(addDays(start, 1)) };
});

export const getCalendarMonth: FindPeriod = reuseLatestPeriod((instant, timeZone) => {
  const start = startOfMonth(new TZDate(instant, timeZone));
  return { start: new Date(start), end: new Date(addMonths(start, 1)) };
});

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the date of `instant` in `timeZone` as YYYY-MM-DD. */
export function formatCalendarDate(instant: Date, timeZone: string): string {
  // Swedish dates are in ISO 8601. A reused formatter is far faster than date-fns with a TZDate.
  const dateFormat = dateFormatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  return dateFormat.format(instant);
}

export function getCalendarYear(instant: Date, timeZone: string): number {
  return new TZDate(instant, timeZone).getFullYear();
}
