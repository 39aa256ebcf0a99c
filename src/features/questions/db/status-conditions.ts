import { type GetDecoderResult, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { answers } from '@/db/schema/records';
import { isScoredAnswer } from '@/db/scored-answers';

/** An expression on `questions`: `column` of its latest scored answer, or null. */
export function selectFromLastAnswer<Column extends SQLiteColumn>(
  column: Column,
): SQL<GetDecoderResult<Column> | null> {
  return sql`(
    select ${column} from answers
    where answers.question_id = questions.id and ${isScoredAnswer}
    order by answers.answered_at desc, answers.id desc
    limit 1
  )`.mapWith(column);
}

/** Conditions on `questions`, by the student's own records. */
export const STATUS_CONDITIONS = {
  missed: sql`${selectFromLastAnswer(answers.correct)} = 0`,
  bookmarked: sql`questions.id in (select question_id from bookmarks where deleted_at is null)`,
  noted: sql`questions.id in (select question_id from notes where deleted_at is null)`,
};

export type StatusFilter = keyof typeof STATUS_CONDITIONS;
