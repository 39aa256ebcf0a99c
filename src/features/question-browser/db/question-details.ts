import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { isQuestionCurrent } from '@/db/question-conditions';
import { questions } from '@/db/schema/content';
import { answers } from '@/db/schema/records';
import { readQuestions } from '@/features/questions/db/question-queries';
import { selectFromLastAnswer } from '@/features/questions/db/status-conditions';

const isInActiveExam = sql`questions.id in (
  select item.value from exam_sessions, json_each(exam_sessions.question_ids) item
  where exam_sessions.status = 'inProgress'
)`.mapWith(Boolean);

/** Returns null for an unknown or retired id. `question` is undefined until its body is downloaded. */
export async function readQuestionDetails(db: Database, questionId: string) {
  const [row] = await db
    .select({ isFree: questions.isFree, isInActiveExam, lastAnswer: answers })
    .from(questions)
    .leftJoin(answers, eq(answers.id, selectFromLastAnswer(answers.id)))
    .where(and(eq(questions.id, questionId), isQuestionCurrent));
  if (!row) return null;

  const [question] = await readQuestions(db, [questionId]);
  return { ...row, question };
}

export type QuestionDetails = NonNullable<Awaited<ReturnType<typeof readQuestionDetails>>>;
