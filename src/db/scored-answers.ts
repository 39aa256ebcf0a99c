import { count, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';

import { answers } from './schema/records';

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

/** A subquery with one row for each question that has a scored answer. */
export const questionStats = new QueryBuilder({ casing: 'snake_case' })
  .select({
    questionId: answers.questionId,
    answerCount: count().as('answer_count'),
    correctCount: sql<number>`sum(${answers.correct})`.as('correct_count'),
    lastAnsweredAt: sql<string | null>`max(${answers.answeredAt})`.as('last_answered_at'),
    // SQLite takes an unaggregated column from the row that holds the only max().
    isLastCorrect: answers.correct,
  })
  .from(answers)
  .where(isScoredAnswer)
  .groupBy(answers.questionId)
  .as('question_stats');
