import { count, eq } from 'drizzle-orm';

import { countWhere, sumValues } from '@/db/aggregates';
import type { Database } from '@/db/connection';
import { isQuestionOnTrack, isQuestionOpen, type QuestionScope } from '@/db/question-conditions';
import { modules, questions } from '@/db/schema/content';
import { questionStats } from '@/db/scored-answers';

/** Returns each module that has questions on the student's track, in the order of the bank. */
export function readModuleProgress(db: Database, { track, hasFullAccess }: QuestionScope) {
  return db
    .select({
      id: modules.id,
      name: modules.name,
      questionCount: count(),
      freeCount: countWhere(questions.isFree),
      openCount: countWhere(isQuestionOpen(hasFullAccess)),
      answeredCount: count(questionStats.questionId),
      answerCount: sumValues(questionStats.answerCount),
      correctCount: sumValues(questionStats.correctCount),
    })
    .from(questions)
    .innerJoin(modules, eq(modules.id, questions.moduleId))
    .leftJoin(questionStats, eq(questionStats.questionId, questions.id))
    .where(isQuestionOnTrack(track))
    .groupBy(modules.id)
    .orderBy(modules.sortOrder);
}

export type ModuleProgress = Awaited<ReturnType<typeof readModuleProgress>>[number];
