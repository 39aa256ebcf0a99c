import { and, desc, eq } from 'drizzle-orm';

import { countWhere } from '@/db/aggregates';
import type { Database } from '@/db/connection';
import { isQuestionOnTrack, type QuestionScope } from '@/db/question-conditions';
import { questions } from '@/db/schema/content';
import { answers, bookmarks } from '@/db/schema/records';
import {
  type QuestionSummary,
  selectQuestionSummaries,
} from '@/features/questions/db/question-summaries';
import { STATUS_CONDITIONS } from '@/features/questions/db/status-conditions';

export type ReviewListName = 'missed' | 'bookmarked';

const SORT_TIMESTAMPS = { missed: answers.answeredAt, bookmarked: bookmarks.updatedAt };

/** Returns the list's questions on the student's track, the most recently added first. */
export function readReviewList(
  db: Database,
  { track, hasFullAccess }: QuestionScope,
  listName: ReviewListName,
): Promise<QuestionSummary[]> {
  return selectQuestionSummaries(db, hasFullAccess)
    .leftJoin(bookmarks, eq(bookmarks.questionId, questions.id))
    .where(and(isQuestionOnTrack(track), STATUS_CONDITIONS[listName]))
    .orderBy(desc(SORT_TIMESTAMPS[listName]), questions.id);
}

/** Counts the rows of each Review list, which keeps a question that a lapsed plan has locked. */
export async function readReviewCounts(db: Database, { track }: QuestionScope) {
  const [counts = { missedCount: 0, bookmarkedCount: 0 }] = await db
    .select({
      missedCount: countWhere(STATUS_CONDITIONS.missed),
      bookmarkedCount: countWhere(STATUS_CONDITIONS.bookmarked),
    })
    .from(questions)
    .where(isQuestionOnTrack(track));
  return counts;
}
