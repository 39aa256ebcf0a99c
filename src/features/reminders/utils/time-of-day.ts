// A time of day is an HH:mm string, read in the device's time zone.
import dayjs from 'dayjs';

/** A date without a clock change, on which every time of day exists. */
const REFERENCE_DATE = '2025-01-15';

export function parseTimeOfDay(timeOfDay: string, calendarDate = REFERENCE_DATE): Date {
  return dayjs(`${calendarDate}T${timeOfDay}`).toDate();
}

export function getTimeOfDay(instant: Date): string {
  return dayjs(instant).format('HH:mm');
}

/** Formats "19:30" as "7:30 PM", with a no-break space. */
export function formatTimeOfDay(timeOfDay: string): string {
  return dayjs(parseTimeOfDay(timeOfDay)).format('h:mm\u00a0A');
}
