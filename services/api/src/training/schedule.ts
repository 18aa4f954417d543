import { tz } from '@date-fns/tz';
import { addDays, differenceInCalendarDays } from 'date-fns';
import { formatCalendarDate } from '../common/calendar.js';
import type { Enrollment } from '../database/entities/index.js';
import { WEEKS_PER_PATH } from '../rankings/rank-points.js';

const DAYS_PER_WEEK = 7;

export function findNextWeek(labsDone: number[]): number | null {
  return (
    Array.from({ length: WEEKS_PER_PATH }, (_, index) => index + 1).find((week) => !labsDone.includes(week)) ?? null
  );
}

export function getTargetDate({ startedAt, scheduleOffsetDays }: Enrollment, week: number, timeZone: string): string {
  return formatCalendarDate(
    addDays(startedAt, scheduleOffsetDays + week * DAYS_PER_WEEK, { in: tz(timeZone) }),
    timeZone,
  );
}

/** The offset that gives a returning candidate a full week for the next lab. Target dates never move earlier. */
export function getResumedOffsetDays(enrollment: Enrollment, now: Date, timeZone: string): number {
  const elapsedDays = differenceInCalendarDays(now, enrollment.startedAt, { in: tz(timeZone) });
  const nextWeek = findNextWeek(enrollment.labsDone) ?? WEEKS_PER_PATH;
  return Math.max(enrollment.scheduleOffsetDays, elapsedDays - (nextWeek - 1) * DAYS_PER_WEEK);
}
