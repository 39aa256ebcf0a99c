import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { isInActiveExam, isQuestionLocked } from '@/db/question-conditions';
import { modules, questions, questionTexts } from '@/db/schema/content';
import { answers } from '@/db/schema/records';

import { isLastAnswer, STATUS_CONDITIONS } from './status-conditions';

/** The number of code points of a locked question's stem that the server sends. */
const PREVIEW_LENGTH = 120;

/** An expression on `question_texts`. After a plan lapses, the stored stem is longer than this. */
export const stemPreview = sql<string>`substr(question_texts.stem, 1, ${PREVIEW_LENGTH})`;

/** Selects what a list shows of each question. The caller adds the condition and the order. */
export function selectQuestionSummaries(db: Database, hasFullAccess: boolean) {
  const isLocked = isQuestionLocked(hasFullAccess);

  return db
    .select({
      id: questions.id,
      moduleName: modules.name,
      difficulty: questions.difficulty,
      stem: sql<string>`iif(${isLocked}, ${stemPreview} || '…', question_texts.stem)`,
      isLocked: isLocked.mapWith(Boolean),
      isInActiveExam,
      isBookmarked: sql`${STATUS_CONDITIONS.bookmarked}`.mapWith(Boolean),
      hasNote: sql`${STATUS_CONDITIONS.noted}`.mapWith(Boolean),
      isLastCorrect: answers.correct,
      lastAnsweredAt: answers.answeredAt,
    })
    .from(questions)
    .innerJoin(questionTexts, eq(questionTexts.id, questions.id))
    .innerJoin(modules, eq(modules.id, questions.moduleId))
    .leftJoin(answers, isLastAnswer);
}

export type QuestionSummary = Awaited<ReturnType<typeof selectQuestionSummaries>>[number];
