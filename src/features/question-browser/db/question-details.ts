import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { isQuestionCurrent } from '@/db/question-conditions';
import { questions } from '@/db/schema/content';
import { answers } from '@/db/schema/records';
import { readQuestions } from '@/features/questions/db/question-queries';
import { isLastAnswer, STATUS_CONDITIONS } from '@/features/questions/db/status-conditions';

/** Returns null for an unknown id. `question` is undefined until its body is downloaded. */
export async function readQuestionDetails(db: Database, questionId: string) {
  const [row] = await db
    .select({
      isFree: questions.isFree,
      isRetired: sql`not ${isQuestionCurrent}`.mapWith(Boolean),
      hasNote: sql`${STATUS_CONDITIONS.noted}`.mapWith(Boolean),
      lastAnswer: answers,
    })
    .from(questions)
    .leftJoin(answers, isLastAnswer)
    .where(eq(questions.id, questionId));
  if (!row) return null;

  const [question] = await readQuestions(db, [questionId]);
  return { ...row, question };
}

export type QuestionDetails = NonNullable<Awaited<ReturnType<typeof readQuestionDetails>>>;
