import { and, count, not, sql } from 'drizzle-orm';

import { countWhere } from '@/db/aggregates';
import { isInList } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import {
  isInActiveExam,
  isQuestionCurrent,
  isQuestionInScope,
  isQuestionOnTrack,
  isQuestionOpen,
  matchFilters,
  type QuestionFilters,
  type QuestionScope,
} from '@/db/question-conditions';
import { questions } from '@/db/schema/content';
import { answers } from '@/db/schema/records';
import { isLastAnswer } from '@/features/questions/db/status-conditions';

export function readCandidates(db: Database, scope: QuestionScope, filters: QuestionFilters) {
  return db
    .select({
      id: questions.id,
      blueprint: questions.blueprint,
      lastAnsweredAt: answers.answeredAt,
      isLastCorrect: answers.correct,
    })
    .from(questions)
    .leftJoin(answers, isLastAnswer)
    .where(and(isQuestionInScope(scope), not(isInActiveExam), matchFilters(filters)));
}

export async function countMatches(db: Database, scope: QuestionScope, filters: QuestionFilters) {
  const isOpen = isQuestionOpen(scope.hasFullAccess);
  const [
    { totalCount, openCount, playableCount } = { totalCount: 0, openCount: 0, playableCount: 0 },
  ] = await db
    .select({
      totalCount: count(),
      openCount: countWhere(isOpen),
      playableCount: countWhere(sql`${isOpen} and not ${isInActiveExam}`),
    })
    .from(questions)
    .where(and(isQuestionOnTrack(scope.track), matchFilters(filters)));
  return {
    openCount,
    playableCount,
    lockedCount: scope.hasFullAccess ? 0 : totalCount - openCount,
  };
}

/** Drops from `ids` the questions that are locked, retired, missing or in an exam in progress. */
export async function filterPlayableIds(db: Database, hasFullAccess: boolean, ids: string[]) {
  const rows = await db
    .select({ id: questions.id })
    .from(questions)
    .where(
      and(
        isInList(questions.id, ids),
        isQuestionCurrent,
        not(isInActiveExam),
        isQuestionOpen(hasFullAccess),
      ),
    );
  const playableIds = new Set(rows.map((row) => row.id));
  return ids.filter((id) => playableIds.has(id));
}
