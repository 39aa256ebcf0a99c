import { type SQL, sql } from 'drizzle-orm';

import { isScoredAnswer } from '@/db/scored-answers';

/** An expression on `questions`: `column` of its latest scored answer, or null. */
function selectFromLastAnswer(column: SQL): SQL {
  return sql`(
    select ${column} from answers
    where answers.question_id = questions.id and ${isScoredAnswer}
    order by answers.answered_at desc, answers.id desc
    limit 1
  )`;
}

/** Joins `answers` to `questions` on the question's latest scored answer. */
export const isLastAnswer = sql`answers.rowid = ${selectFromLastAnswer(sql`answers.rowid`)}`;

/** Conditions on `questions`, by the student's own records. */
export const STATUS_CONDITIONS = {
  missed: sql`${selectFromLastAnswer(sql`answers.correct`)} = 0`,
  bookmarked: sql`exists (
    select 1 from bookmarks where question_id = questions.id and deleted_at is null
  )`,
  noted: sql`exists (select 1 from notes where question_id = questions.id and deleted_at is null)`,
};

export type StatusFilter = keyof typeof STATUS_CONDITIONS;
