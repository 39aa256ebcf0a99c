import { and, desc, eq, max } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Answer, AnswerSource } from '@/api/types';
import type { Database } from '@/db/connection';
import { answers } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';
import { getLocalDate, getNextTimestamp } from '@/lib/dates';

import type { Question } from './question-queries';

export interface Choice {
  question: Pick<Question, 'id' | 'version' | 'correctIndex'>;
  chosenIndex: number;
  sessionId: string | null;
  source: AnswerSource;
}

export async function saveAnswer(tx: Database, { question, ...choice }: Choice): Promise<Answer> {
  const now = new Date();
  const [previous] = await tx
    .select({ answeredAt: max(answers.answeredAt) })
    .from(answers)
    .where(eq(answers.questionId, question.id));

  const answer = {
    ...choice,
    id: randomUUID(),
    questionId: question.id,
    questionVersion: question.version,
    correct: choice.chosenIndex === question.correctIndex,
    answeredAt: getNextTimestamp(now, previous?.answeredAt),
    localDate: getLocalDate(now),
  };
  await saveRecord(tx, 'answers', answer);
  return answer;
}

/** Returns the latest answer to each question of a session, by question id. */
export async function readSessionAnswers(
  db: Database,
  sessionId: string,
): Promise<Map<string, Answer>> {
  const rows = await db
    .select()
    .from(answers)
    .where(eq(answers.sessionId, sessionId))
    .orderBy(answers.answeredAt, answers.id);
  return new Map(rows.map((answer) => [answer.questionId, answer]));
}

/** Returns the latest answer to one question of a session. */
export async function readSessionAnswer(
  db: Database,
  sessionId: string,
  questionId: string,
): Promise<Answer | undefined> {
  const [answer] = await db
    .select()
    .from(answers)
    .where(and(eq(answers.sessionId, sessionId), eq(answers.questionId, questionId)))
    .orderBy(desc(answers.answeredAt), desc(answers.id))
    .limit(1);
  return answer;
}
