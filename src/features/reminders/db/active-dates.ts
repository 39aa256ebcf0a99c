import { gte } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { answers } from '@/db/schema/records';

/** Returns the calendar dates, from `startDate` on, that have an answer. */
export async function readActiveDatesSince(db: Database, startDate: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ localDate: answers.localDate })
    .from(answers)
    .where(gte(answers.localDate, startDate))
    .orderBy(answers.localDate);
  return rows.map(({ localDate }) => localDate);
}
