import { addDays, countDaysBetween } from '@/lib/dates';

export interface StreakSummary {
  current: number;
  longest: number;
  isActiveToday: boolean;
}

interface DateRange {
  startDate: string;
  endDate: string;
}

function groupConsecutiveDates(dates: string[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange && countDaysBetween(lastRange.endDate, date) === 1) lastRange.endDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges;
}

function findLongestLength(ranges: DateRange[]): number {
  return Math.max(
    0,
    ...ranges.map((range) => countDaysBetween(range.startDate, range.endDate) + 1),
  );
}

/** `activeDates` are distinct and ascending. A streak lasts until a whole day is missed. */
export function calculateStreak(activeDates: string[], today: string): StreakSummary {
  const ranges = groupConsecutiveDates(activeDates);
  const yesterday = addDays(today, -1);
  // After a flight west, the latest answer can carry tomorrow's date.
  const tomorrow = addDays(today, 1);

  return {
    current: findLongestLength(
      ranges.filter(({ startDate, endDate }) => endDate >= yesterday && startDate <= tomorrow),
    ),
    longest: findLongestLength(ranges),
    isActiveToday: activeDates.includes(today),
  };
}
