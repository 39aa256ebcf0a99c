import { eq, lt } from 'drizzle-orm';

import { upsertRows } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import { dailyChallenges } from '@/db/schema/device-state';
import { filterPlayableIds } from '@/features/practice/db/question-pool';
import { readSessionAnswers } from '@/features/questions/db/answer-queries';
import { addDays } from '@/lib/dates';

import { getChallengeSessionId } from '../utils/challenge-session-id';

export interface ChallengeProgress {
  sessionId: string;
  questionIds: string[];
  answeredCount: number;
  correctCount: number;
  isFinished: boolean;
}

export async function readStoredDates(db: Database, hasFullAccess: boolean): Promise<string[]> {
  const rows = await db
    .select({ date: dailyChallenges.date })
    .from(dailyChallenges)
    .where(eq(dailyChallenges.hasFullAccess, hasFullAccess));
  return rows.map(({ date }) => date);
}

/** Also deletes past challenges, except yesterday's: a flight west can bring that date back. */
export async function saveChallenges(
  db: Database,
  challenges: (typeof dailyChallenges.$inferInsert)[],
  today: string,
): Promise<void> {
  await upsertRows(db, dailyChallenges, challenges);
  await db.delete(dailyChallenges).where(lt(dailyChallenges.date, addDays(today, -1)));
}

/** Returns null if this device holds no challenge for `date` that the student may play. */
export async function readChallengeProgress(
  db: Database,
  date: string,
  hasFullAccess: boolean,
): Promise<ChallengeProgress | null> {
  const [challenge] = await db.select().from(dailyChallenges).where(eq(dailyChallenges.date, date));
  if (!challenge || (challenge.hasFullAccess && !hasFullAccess)) return null;

  const sessionId = getChallengeSessionId(date, challenge.hasFullAccess);
  const answersByQuestionId = await readSessionAnswers(db, sessionId);
  const playableIds = await filterPlayableIds(db, hasFullAccess, challenge.questionIds);
  // A question that was retired after it was answered stays in the score.
  const questionIds = challenge.questionIds.filter(
    (id) => playableIds.includes(id) || answersByQuestionId.has(id),
  );
  if (questionIds.length === 0) return null;

  const answers = questionIds.flatMap((id) => answersByQuestionId.get(id) ?? []);
  return {
    sessionId,
    questionIds,
    answeredCount: answers.length,
    correctCount: answers.filter((answer) => answer.correct).length,
    isFinished: answers.length === questionIds.length,
  };
}
