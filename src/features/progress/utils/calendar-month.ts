import dayjs from 'dayjs';

import { DAYS_PER_WEEK, getLocalDate, listDates } from '@/lib/dates';

interface CalendarMonth {
  title: string;
  dates: string[];
  /** Rows from Sunday to Saturday. A cell outside the month is null. */
  weeks: (string | null)[][];
}

/** Lays out the month that is `monthOffset` months from the month of `today`. */
export function buildCalendarMonth(today: string, monthOffset: number): CalendarMonth {
  const firstDay = dayjs(today).startOf('month').add(monthOffset, 'month');
  const dates = listDates(getLocalDate(firstDay.toDate()), firstDay.daysInMonth());
  const leadingCellCount = firstDay.day();
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);

  const weeks = Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount] ?? null,
    ),
  );
  return { title: firstDay.format('MMMM YYYY'), dates, weeks };
}
