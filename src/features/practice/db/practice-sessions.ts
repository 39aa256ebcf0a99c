import { and, countDistinct, desc, eq, max, ne, not, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Answer } from '@/api/types';
import type { Database } from '@/db/connection';
import { isQuestionLocked } from '@/db/question-conditions';
import { practiceSessions } from '@/db/schema/device-state';
import { answers } from '@/db/schema/records';
import {
  type Choice,
  readSessionAnswer,
  readSessionAnswers,
  saveAnswer,
} from '@/features/questions/db/answer-queries';
import { type Question, readQuestions } from '@/features/questions/db/question-queries';
import { toggleItem } from '@/lib/arrays';

type SessionRow = typeof practiceSessions.$inferSelect;

export type NewPracticeSession = Pick<
  typeof practiceSessions.$inferInsert,
  'title' | 'source' | 'moduleId' | 'questionIds'
>;

export interface PracticeItem {
  index: number;
  question: Question;
  answer: Answer | undefined;
  isFlagged: boolean;
}

export interface PracticeSession extends SessionRow {
  items: PracticeItem[];
}

export async function createPracticeSession(
  tx: Database,
  session: NewPracticeSession,
): Promise<string> {
  const id = randomUUID();
  await tx.insert(practiceSessions).values({ ...session, id, flags: [], currentIndex: 0 });
  return id;
}

/** Creates the session `id` if it is missing, and moves it to its first unanswered question. */
export async function resumePracticeSession(
  tx: Database,
  session: NewPracticeSession & { id: string },
): Promise<void> {
  const { id, questionIds } = session;
  const answersByQuestionId = await readSessionAnswers(tx, id);
  const unansweredIndex = questionIds.findIndex(
    (questionId) => !answersByQuestionId.has(questionId),
  );
  const currentIndex = Math.max(0, unansweredIndex);

  await tx
    .insert(practiceSessions)
    .values({ ...session, flags: [], currentIndex })
    .onConflictDoUpdate({ target: practiceSessions.id, set: { questionIds, currentIndex } });
}

async function readSessionRow(db: Database, sessionId: string): Promise<SessionRow | undefined> {
  const [row] = await db.select().from(practiceSessions).where(eq(practiceSessions.id, sessionId));
  return row;
}

export async function readPracticeSession(
  db: Database,
  sessionId: string,
): Promise<PracticeSession | null> {
  const row = await readSessionRow(db, sessionId);
  if (!row) return null;

  const questions = await readQuestions(db, row.questionIds);
  const answersByQuestionId = await readSessionAnswers(db, sessionId);
  const items = questions.map((question, index) => ({
    index,
    question,
    answer: answersByQuestionId.get(question.id),
    isFlagged: row.flags.includes(question.id),
  }));
  return { ...row, items };
}

/** A condition on `practice_sessions`: it has a question that needs full access. */
const hasPaidQuestion = sql`exists (
  select 1 from json_each(practice_sessions.question_ids) item
  join questions on questions.id = item.value
  where ${isQuestionLocked(false)}
)`;

/** Returns the unfinished, unlocked session that was answered in most recently, or null. */
export async function readUnfinishedSession(
  db: Database,
  hasFullAccess: boolean,
  excludedSessionId = '',
) {
  const [session = null] = await db
    .select({
      id: practiceSessions.id,
      title: practiceSessions.title,
      questionIds: practiceSessions.questionIds,
      answeredCount: countDistinct(answers.questionId),
    })
    .from(practiceSessions)
    .innerJoin(answers, eq(answers.sessionId, practiceSessions.id))
    .where(
      and(
        eq(practiceSessions.isFinished, false),
        ne(practiceSessions.id, excludedSessionId),
        hasFullAccess ? undefined : not(hasPaidQuestion),
      ),
    )
    .groupBy(practiceSessions.id)
    .orderBy(desc(max(answers.answeredAt)))
    .limit(1);
  return session;
}

export async function finishPracticeSession(tx: Database, sessionId: string): Promise<void> {
  await tx
    .update(practiceSessions)
    .set({ isFinished: true })
    .where(eq(practiceSessions.id, sessionId));
}

/** Keeps the first choice only: a practice question cannot be answered twice in one session. */
export async function savePracticeAnswer(
  tx: Database,
  choice: Choice & { sessionId: string },
): Promise<Answer> {
  const previous = await readSessionAnswer(tx, choice.sessionId, choice.question.id);
  return previous ?? saveAnswer(tx, choice);
}

export async function togglePracticeFlag(
  tx: Database,
  { sessionId, questionId }: { sessionId: string; questionId: string },
): Promise<void> {
  const flags = toggleItem((await readSessionRow(tx, sessionId))?.flags ?? [], questionId);
  await tx.update(practiceSessions).set({ flags }).where(eq(practiceSessions.id, sessionId));
}

export async function saveCurrentIndex(
  tx: Database,
  { sessionId, currentIndex }: { sessionId: string; currentIndex: number },
): Promise<number> {
  await tx.update(practiceSessions).set({ currentIndex }).where(eq(practiceSessions.id, sessionId));
  return currentIndex;
}
