import { gte } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { answers, streaks } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';
import { getLocalDate, getNextTimestamp } from '@/lib/dates';

import { calculateStreak } from '../utils/streak';

/** Returns each date that has an answer, scored or not, in ascending order. */
export async function readActiveDates(db: Database, startDate?: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ date: answers.localDate })
    .from(answers)
    .where(startDate ? gte(answers.localDate, startDate) : undefined)
    .orderBy(answers.localDate);
  return rows.map(({ date }) => date);
}

/** Recomputes the Streak record from the answer dates, and saves it only if it differs. */
export async function updateStreakRecord(db: Database, now: Date) {
  const activeDates = await readActiveDates(db);
  const lastActiveDate = activeDates.at(-1);
  const { current, longest } = calculateStreak(activeDates, getLocalDate(now));
  if (!lastActiveDate) return { longest, hasChanged: false };

  const [stored] = await db.select().from(streaks);
  const hasChanged =
    stored?.current !== current ||
    stored.longest !== longest ||
    stored.lastActiveDate !== lastActiveDate;

  if (hasChanged) {
    const updatedAt = getNextTimestamp(now, stored?.updatedAt);
    await saveRecord(db, 'streaks', { current, longest, lastActiveDate, updatedAt });
  }
  return { longest, hasChanged };
}
