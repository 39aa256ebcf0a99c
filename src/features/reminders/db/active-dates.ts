import { gte } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { answers } from '@/db/schema/records';

/** Returns the dates that have an answer. It runs after every write, so `startDate` bounds it. */
export async function readActiveDatesSince(db: Database, startDate: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ localDate: answers.localDate })
    .from(answers)
    .where(gte(answers.localDate, startDate))
    .orderBy(answers.localDate);
  return rows.map(({ localDate }) => localDate);
}
