import { sql } from 'drizzle-orm';

/**
 * A condition on `answers`. Every answer is scored, except one in an exam that is still in progress
 * or one that a later choice replaced in the same exam.
 */
export const isScoredAnswer = sql`(
  answers.source <> 'exam' or (
    answers.session_id in (select id from exam_sessions where status <> 'inProgress')
    and not exists (
      select 1 from answers later
      where later.session_id = answers.session_id
        and later.question_id = answers.question_id
        and (later.answered_at, later.id) > (answers.answered_at, answers.id)
    )
  )
)`;
