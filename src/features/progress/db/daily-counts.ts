import { and, between, count } from 'drizzle-orm';

import { countWhere } from '@/db/aggregates';
import type { Database } from '@/db/connection';
import { answers } from '@/db/schema/records';
import { isScoredAnswer } from '@/db/scored-answers';
import { addDays } from '@/lib/dates';

import { type DailyCounts, TREND_DAY_COUNT } from '../utils/accuracy-trend';

/** Counts the scored answers of each day in the trend that has any, oldest first. */
export function readDailyCounts(db: Database, today: string): Promise<DailyCounts[]> {
  const startDate = addDays(today, 1 - TREND_DAY_COUNT);
  return db
    .select({
      date: answers.localDate,
      answerCount: count(),
      correctCount: countWhere(answers.correct),
    })
    .from(answers)
    .where(and(between(answers.localDate, startDate, today), isScoredAnswer))
    .groupBy(answers.localDate)
    .orderBy(answers.localDate);
}
