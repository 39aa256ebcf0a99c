import { and, count, countDistinct, eq } from 'drizzle-orm';

import type { Track } from '@/api/types';
import type { Database } from '@/db/connection';
import { isQuestionOnTrack } from '@/db/question-conditions';
import { questions, scenarios } from '@/db/schema/content';
import { contentCursors } from '@/db/schema/device-state';

/** Returns the version and the access level of the last download. */
export async function readContentCursor(db: Database) {
  const [cursor = { version: 0, hasFullAccess: false }] = await db.select().from(contentCursors);
  return cursor;
}

export async function readBankSize(db: Database, track: Track) {
  const [size = { questionCount: 0, moduleCount: 0 }] = await db
    .select({ questionCount: count(), moduleCount: countDistinct(questions.moduleId) })
    .from(questions)
    .where(isQuestionOnTrack(track));
  return size;
}

export function countFreeScenarios(db: Database): Promise<number> {
  return db.$count(scenarios, and(eq(scenarios.isFree, true), eq(scenarios.isRetired, false)));
}
