import { and, eq, gt, not, sql } from 'drizzle-orm';

import { countWhere, sumValues } from '@/db/aggregates';
import type { Database } from '@/db/connection';
import { hasTrack, isQuestionOpen, type QuestionScope } from '@/db/question-conditions';
import { modules, questions } from '@/db/schema/content';
import { questionStats } from '@/db/scored-answers';

/** Returns each module that has questions on the student's track, in the order of the bank. */
export function readModuleProgress(db: Database, { track, hasFullAccess }: QuestionScope) {
  const isCurrent = not(questions.isRetired);
  const isOpen = sql`${isCurrent} and ${isQuestionOpen(hasFullAccess)}`;

  return db
    .select({
      id: modules.id,
      name: modules.name,
      questionCount: countWhere(isCurrent),
      freeCount: countWhere(sql`${isCurrent} and ${questions.isFree}`),
      openCount: countWhere(isOpen),
      answeredCount: countWhere(sql`${questionStats.questionId} is not null and ${isOpen}`),
      // Accuracy keeps the answers to questions that have since been retired or locked.
      answerCount: sumValues(questionStats.answerCount),
      correctCount: sumValues(questionStats.correctCount),
    })
    .from(questions)
    .innerJoin(modules, eq(modules.id, questions.moduleId))
    .leftJoin(questionStats, eq(questionStats.questionId, questions.id))
    .where(and(hasTrack(track), not(modules.isRetired)))
    .groupBy(modules.id)
    .having(({ questionCount }) => gt(questionCount, 0))
    .orderBy(modules.sortOrder);
}

export type ModuleProgress = Awaited<ReturnType<typeof readModuleProgress>>[number];
