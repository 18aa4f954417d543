import { formatDate, formatDateTime, formatDaysAgo, formatResetTime, formatTimeAgo } from './format-date';
import { formatCount, formatFileSize, formatNumber } from './format-number';
import { formatSalary } from './format-salary';

describe('formatSalary', () => {
  it.each([
    ['full-time', 450_000, 600_000, '₹4.5–6 LPA'],
    ['full-time', 325_000, 325_000, '₹3.25 LPA'],
    ['contract', 350_000, null, 'From ₹3.5 LPA'],
    ['full-time', null, 12_000_000, 'Up to ₹120 LPA'],
    ['full-time', 60_000, 90_000, '₹60,000–90,000/year'],
    ['internship', 15_000, 15_000, '₹15,000/month'],
    ['internship', 80_000, 120_000, '₹80,000–1,20,000/month'],
    ['internship', 0, 0, 'Unpaid'],
    ['full-time', null, null, 'Not disclosed'],
  ])('formats a %s salary from %p to %p as %s', (type, salaryMin, salaryMax, expected) => {
    expect(formatSalary({ type, salaryMin, salaryMax })).toBe(expected);
  });
});

describe('numbers', () => {
  it('groups digits in lakhs and crores', () => {
    expect(formatNumber(12_345_678)).toBe('1,23,45,678');
  });

  it.each([
    [0, '0 jobs'],
    [1, '1 job'],
    [1200, '1,200 jobs'],
  ])('formats a count of %i as %s', (count, expected) => {
    expect(formatCount(count, 'job')).toBe(expected);
  });

  it.each([
    [10, '1 KB'],
    [421_888, '412 KB'],
    [5 * 1024 * 1024, '5 MB'],
  ])('formats %i bytes as %s', (byteCount, expected) => {
    expect(formatFileSize(byteCount)).toBe(expected);
  });
});

describe('dates', () => {
  const now = '2027-03-20T10:00:00';

  it.each([
    ['2027-03-20T10:05:00', 'Just now'],
    ['2027-03-20T09:48:00', '12 min ago'],
    ['2027-03-20T09:00:00', '1 hour ago'],
    ['2027-03-19T08:00:00', 'Yesterday'],
    ['2027-03-12T10:00:00', '8 days ago'],
    ['2027-03-05T10:00:00', '2 weeks ago'],
    ['2026-12-15T10:00:00', '3 months ago'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatTimeAgo(date, now)).toBe(expected);
  });

  it('counts calendar days, not periods of 24 hours', () => {
    expect(formatDaysAgo('2027-03-19T23:59:00', '2027-03-20T00:01:00')).toBe('Yesterday');
  });

  it('names the year of a date in another year', () => {
    expect(formatDate('2026-12-21T10:00:00', now)).toBe('21 Dec 2026');
  });

  it.each([
    ['2027-03-20T09:38:00', 'Today, 9:38 am'],
    ['2027-01-05T14:40:00', '5 Jan, 2:40 pm'],
  ])('formats the date and time %s as %s', (date, expected) => {
    expect(formatDateTime(date, now)).toBe(expected);
  });

  it.each([
    ['2027-03-21T00:00:00', 'at midnight'],
    ['2027-03-20T18:30:00', 'at 6:30 pm'],
    ['2027-04-01T00:00:00', 'on 1 Apr'],
  ])('formats the reset time %s as %s', (date, expected) => {
    expect(formatResetTime(date, now)).toBe(expected);
  });
});
