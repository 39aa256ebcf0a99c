import { countWhere } from '@/db/aggregates';
import type { Database } from '@/db/connection';
import { isQuestionOnTrack, type QuestionScope } from '@/db/question-conditions';
import { questions } from '@/db/schema/content';
import { STATUS_CONDITIONS } from '@/features/questions/db/status-conditions';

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
