import { eq } from 'drizzle-orm';

import type { ExamSession } from '@/api/types';
import { isInList } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import { modules, questionBodies, questions } from '@/db/schema/content';
import { examSessions } from '@/db/schema/records';
import { readSessionAnswers } from '@/features/questions/db/answer-queries';
import { type Question, readQuestions } from '@/features/questions/db/question-queries';

import type { ExamItem } from '../utils/exam-items';
import { type ExamScores, scoreExam } from '../utils/score-exam';

export interface Exam extends ExamSession {
  /** One for each question, whether or not it is downloaded. */
  items: ExamItem[];
}

export interface QuestionItem extends ExamItem {
  question: Question;
}

export async function readExamSession(
  db: Database,
  examId: string,
): Promise<ExamSession | undefined> {
  const [session] = await db.select().from(examSessions).where(eq(examSessions.id, examId));
  return session;
}

export async function readExam(db: Database, examId: string): Promise<Exam | null> {
  const session = await readExamSession(db, examId);
  if (!session) return null;

  const answersByQuestionId = await readSessionAnswers(db, examId);
  const items = session.questionIds.map((questionId, index) => ({
    index,
    questionId,
    answer: answersByQuestionId.get(questionId),
    isFlagged: session.flags.includes(questionId),
  }));
  return { ...session, items };
}

/** Returns the item at `currentIndex`, or null unless every question of `exam` is downloaded. */
export async function readCurrentItem(db: Database, exam: Exam): Promise<QuestionItem | null> {
  const item = exam.items[exam.currentIndex];
  const bodyCount = await db.$count(questionBodies, isInList(questionBodies.id, exam.questionIds));
  if (!item || bodyCount < exam.items.length) return null;

  const [question] = await readQuestions(db, [item.questionId]);
  return question ? { ...item, question } : null;
}

/** Pairs each item with its row, or returns null if any row is missing. */
function attachQuestions<Row extends { id: string }>(items: ExamItem[], rows: Row[]) {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const pairedItems = items.flatMap((item) => {
    const question = rowsById.get(item.questionId);
    return question ? [{ ...item, question }] : [];
  });
  return pairedItems.length === items.length ? pairedItems : null;
}

/** Returns null unless every question of `exam` is downloaded. */
export async function readQuestionItems(db: Database, exam: Exam): Promise<QuestionItem[] | null> {
  return attachQuestions(exam.items, await readQuestions(db, exam.questionIds));
}

/** Reads only tags, which locked questions have too. Returns null if any are not downloaded. */
export async function readExamScores(db: Database, exam: Exam): Promise<ExamScores | null> {
  const tagRows = await db
    .select({ id: questions.id, blueprint: questions.blueprint, moduleName: modules.name })
    .from(questions)
    .innerJoin(modules, eq(modules.id, questions.moduleId))
    .where(isInList(questions.id, exam.questionIds));
  const items = attachQuestions(exam.items, tagRows);
  return (
    items &&
    scoreExam(
      exam.track,
      items.map(({ index, question, answer }) => ({
        ...question,
        blueprint: exam.questionSections[index] ?? question.blueprint,
        answer,
      })),
    )
  );
}
