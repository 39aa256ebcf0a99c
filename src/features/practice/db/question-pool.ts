import { and, count, eq } from 'drizzle-orm';

import { countWhere } from '@/db/aggregates';
import { isInList } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import {
  isQuestionCurrent,
  isQuestionInScope,
  isQuestionOnTrack,
  isQuestionOpen,
  matchFilters,
  type QuestionFilters,
  type QuestionScope,
} from '@/db/question-conditions';
import { questions } from '@/db/schema/content';
import { questionStats } from '@/db/scored-answers';

export function readCandidates(db: Database, scope: QuestionScope, filters: QuestionFilters) {
  return db
    .select({
      id: questions.id,
      blueprint: questions.blueprint,
      lastAnsweredAt: questionStats.lastAnsweredAt,
      isLastCorrect: questionStats.isLastCorrect,
    })
    .from(questions)
    .leftJoin(questionStats, eq(questionStats.questionId, questions.id))
    .where(and(isQuestionInScope(scope), matchFilters(filters)));
}

export async function countMatches(db: Database, scope: QuestionScope, filters: QuestionFilters) {
  const [{ totalCount, openCount } = { totalCount: 0, openCount: 0 }] = await db
    .select({ totalCount: count(), openCount: countWhere(isQuestionOpen(scope.hasFullAccess)) })
    .from(questions)
    .where(and(isQuestionOnTrack(scope.track), matchFilters(filters)));
  return { openCount, lockedCount: scope.hasFullAccess ? 0 : totalCount - openCount };
}

/** Drops the locked, retired and missing questions from `ids`, and keeps their order. */
export async function filterPlayableIds(db: Database, hasFullAccess: boolean, ids: string[]) {
  const rows = await db
    .select({ id: questions.id })
    .from(questions)
    .where(and(isInList(questions.id, ids), isQuestionCurrent, isQuestionOpen(hasFullAccess)));
  const playableIds = new Set(rows.map((row) => row.id));
  return ids.filter((id) => playableIds.has(id));
}
