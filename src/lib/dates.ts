// A calendar date is a YYYY-MM-DD string: it reads the same in every time zone.
import dayjs from 'dayjs';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date | number): string {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

export function addDays(calendarDate: string, dayCount: number): string {
  return dayjs(calendarDate).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns `dayCount` consecutive calendar dates, from `startDate`. */
export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  // Date.parse reads both as UTC midnight, so a clock change cannot affect the difference.
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns `now` as a timestamp, moved past `previousTimestamp` if the device clock is behind it. */
export function getNextTimestamp(now: Date, previousTimestamp?: string | null): string {
  const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/** Formats a calendar date or a timestamp as "Feb 19". */
export function formatShortDate(date: string): string {
  return dayjs(date).format('MMM D');
}

/** Formats a calendar date or a timestamp as "February 19, 2027". */
export function formatLongDate(date: string): string {
  return dayjs(date).format('MMMM D, YYYY');
}

/** Formats a calendar date as "Friday, Feb 19". */
export function formatWeekdayDate(calendarDate: string): string {
  return dayjs(calendarDate).format('dddd, MMM D');
}
