import { and, count, eq, gt, not, sql } from 'drizzle-orm';

import { countWhere, sumValues } from '@/db/aggregates';
import type { Database } from '@/db/connection';
import { hasTrack, isQuestionOpen, type QuestionScope } from '@/db/question-conditions';
import { modules, questions } from '@/db/schema/content';
import { answers } from '@/db/schema/records';
import { isScoredAnswer } from '@/db/scored-answers';

/** A subquery with one row for each question on the track, and the counts of its scored answers. */
function selectQuestionStats(db: Database, { track, hasFullAccess }: QuestionScope) {
  return db
    .select({
      moduleId: questions.moduleId,
      isRetired: questions.isRetired,
      isFree: questions.isFree,
      isOpen: isQuestionOpen(hasFullAccess).as('is_open'),
      answerCount: count(answers.questionId).as('answer_count'),
      correctCount: countWhere(answers.correct).as('correct_count'),
    })
    .from(questions)
    .leftJoin(answers, and(eq(answers.questionId, questions.id), isScoredAnswer))
    .where(hasTrack(track))
    .groupBy(questions.id)
    .as('question_stats');
}

/** Returns each module that has questions on the student's track, in the order of the bank. */
export function readModuleProgress(db: Database, scope: QuestionScope) {
  const stats = selectQuestionStats(db, scope);
  const isCurrent = not(stats.isRetired);
  const isOpen = sql`${isCurrent} and ${stats.isOpen}`;

  return db
    .select({
      id: modules.id,
      name: modules.name,
      questionCount: countWhere(isCurrent),
      freeCount: countWhere(sql`${isCurrent} and ${stats.isFree}`),
      openCount: countWhere(isOpen),
      answeredCount: countWhere(sql`${isOpen} and ${stats.answerCount} > 0`),
      // Accuracy keeps the answers to questions that have since been retired or locked.
      answerCount: sumValues(stats.answerCount),
      correctCount: sumValues(stats.correctCount),
    })
    .from(stats)
    .innerJoin(modules, eq(modules.id, stats.moduleId))
    .where(not(modules.isRetired))
    .groupBy(modules.id)
    .having(({ questionCount }) => gt(questionCount, 0))
    .orderBy(modules.sortOrder);
}

export type ModuleProgress = Awaited<ReturnType<typeof readModuleProgress>>[number];
