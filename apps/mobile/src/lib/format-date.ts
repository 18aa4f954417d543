import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { formatCount } from './format-number';

type DateInput = Date | string | number;

/** "8 Jan", with the year when it is not the current one. */
export function formatDate(date: DateInput, now: DateInput = new Date()): string {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "9:12 am" */
export function formatTime(date: DateInput): string {
  return format(date, 'h:mm aaa');
}

/** "Today, 9:38 am" or "4 Jan, 9:12 am" */
export function formatDateTime(date: DateInput, now: DateInput = new Date()): string {
  return `${isSameDay(date, now) ? 'Today' : formatDate(date, now)}, ${formatTime(date)}`;
}

/** When a quota resets: "at midnight" or "at 6:30 pm" within a day, otherwise "on 1 Feb". */
export function formatResetTime(date: DateInput, now: DateInput = new Date()): string {
  if (differenceInMinutes(date, now) > 24 * 60) return `on ${formatDate(date, now)}`;
  return `at ${format(date, 'HH:mm') === '00:00' ? 'midnight' : formatTime(date)}`;
}

/** "Today", "Yesterday", "8 days ago", "2 weeks ago" or "3 months ago" */
export function formatDaysAgo(date: DateInput, now: DateInput = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 14) return `${dayCount} days ago`;
  if (dayCount < 60) return `${Math.floor(dayCount / 7)} weeks ago`;
  return `${Math.floor(dayCount / 30)} months ago`;
}

/** "Just now", "12 min ago", "3 hours ago", then as `formatDaysAgo`. */
export function formatTimeAgo(date: DateInput, now: DateInput = new Date()): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  return formatDaysAgo(date, now);
}
