import { and, arrayContains, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { modules, questions } from '../../db/schema/content.ts';
import { dailyChallenges } from '../../db/schema/daily-challenges.ts';
import { TRACKS } from '../../lib/vocabulary.ts';

const QUESTION_COUNT = 5;

async function readQuestionIds(db: Database, date: string, hasFullAccess: boolean) {
  const [challenge] = await db
    .select()
    .from(dailyChallenges)
    .where(and(eq(dailyChallenges.date, date), eq(dailyChallenges.hasFullAccess, hasFullAccess)));
  return challenge?.questionIds ?? null;
}

async function drawQuestionIds(db: Database, hasFullAccess: boolean): Promise<string[]> {
  const rows = await db
    .select({ id: questions.id })
    .from(questions)
    .innerJoin(modules, eq(modules.id, questions.moduleId))
    .where(
      and(
        eq(questions.isRetired, false),
        eq(modules.isRetired, false),
        arrayContains(questions.tracks, [...TRACKS]),
        hasFullAccess ? undefined : eq(questions.isFree, true),
      ),
    )
    .orderBy(sql`random()`)
    .limit(QUESTION_COUNT);
  return rows.map((row) => row.id);
}

/** The first request for a date draws and stores its questions. Null if the bank has too few. */
export async function getOrCreateChallengeQuestionIds(
  db: Database,
  date: string,
  hasFullAccess: boolean,
): Promise<string[] | null> {
  const storedIds = await readQuestionIds(db, date, hasFullAccess);
  if (storedIds) return storedIds;

  const questionIds = await drawQuestionIds(db, hasFullAccess);
  if (questionIds.length < QUESTION_COUNT) return null;

  // If a concurrent request stored its draw first, that draw is the one returned.
  await db
    .insert(dailyChallenges)
    .values({ date, hasFullAccess, questionIds })
    .onConflictDoNothing();
  return readQuestionIds(db, date, hasFullAccess);
}
