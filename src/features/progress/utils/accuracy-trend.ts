import type { TrendPoint } from '@/components/charts/trend-layout';
import { sumBy } from '@/lib/arrays';
import { addDays, countDaysBetween, DAYS_PER_WEEK, formatShortDate, listDates } from '@/lib/dates';
import { calculatePercent } from '@/lib/format';

import type { AnswerCounts } from './module-accuracy';

export const TREND_DAY_COUNT = 30;
const MIN_COMPARISON_ANSWER_COUNT = 10;

export interface DailyCounts extends AnswerCounts {
  date: string;
}

export interface AccuracyTrend {
  points: TrendPoint[];
  activeDayCount: number;
  overallPercent: number;
  /** The last 7 days against the days before, in percentage points. Null on too few answers. */
  weeklyChange: number | null;
}

function summarizeDays(days: DailyCounts[]) {
  const answerCount = sumBy(days, (day) => day.answerCount);
  const correctCount = sumBy(days, (day) => day.correctCount);
  return { answerCount, percent: calculatePercent(correctCount, answerCount) };
}

function calculateWeeklyChange(days: DailyCounts[], today: string): number | null {
  const cutoffDate = addDays(today, -DAYS_PER_WEEK);
  const recent = summarizeDays(days.filter(({ date }) => date > cutoffDate));
  const earlier = summarizeDays(days.filter(({ date }) => date <= cutoffDate));

  if (Math.min(recent.answerCount, earlier.answerCount) < MIN_COMPARISON_ANSWER_COUNT) return null;
  return Math.round(recent.percent - earlier.percent);
}

/** `days` are ascending. The points start at the first of them and span at least a week. */
export function buildAccuracyTrend(days: DailyCounts[], today: string): AccuracyTrend | null {
  const startDate = days[0]?.date;
  if (!startDate) return null;

  const percentsByDate = new Map(
    days.map((day) => [day.date, calculatePercent(day.correctCount, day.answerCount)]),
  );
  const pointCount = Math.max(DAYS_PER_WEEK, countDaysBetween(startDate, today) + 1);

  return {
    points: listDates(startDate, pointCount).map((date) => ({
      label: date === today ? 'Today' : formatShortDate(date),
      percent: percentsByDate.get(date) ?? null,
    })),
    activeDayCount: days.length,
    overallPercent: summarizeDays(days).percent,
    weeklyChange: calculateWeeklyChange(days, today),
  };
}
