import { and, countDistinct, eq, ne, notExists } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { isQuestionInScope, type QuestionScope } from '@/db/question-conditions';
import { questions } from '@/db/schema/content';
import { answers } from '@/db/schema/records';

import { calculateDailyTarget, type StudyPlan } from '../utils/daily-target';

export interface GoalProgress {
  /** Distinct questions answered today. */
  answeredCount: number;
  /** Open questions that were unanswered when the day began. */
  unansweredCount: number;
  target: number;
}

export interface GoalInputs {
  scope: QuestionScope;
  plan: StudyPlan;
  today: string;
}

export async function countQuestionsAnsweredOn(db: Database, date: string): Promise<number> {
  const [row] = await db
    .select({ questionCount: countDistinct(answers.questionId) })
    .from(answers)
    .where(eq(answers.localDate, date));
  return row?.questionCount ?? 0;
}

function countUnansweredAtDayStart(db: Database, scope: QuestionScope, today: string) {
  const answersOnOtherDays = db
    .select({ id: answers.id })
    .from(answers)
    .where(and(eq(answers.questionId, questions.id), ne(answers.localDate, today)));
  return db.$count(questions, and(isQuestionInScope(scope), notExists(answersOnOtherDays)));
}

export async function readGoalProgress(
  db: Database,
  { scope, plan, today }: GoalInputs,
): Promise<GoalProgress> {
  const unansweredCount = await countUnansweredAtDayStart(db, scope, today);
  return {
    answeredCount: await countQuestionsAnsweredOn(db, today),
    unansweredCount,
    target: calculateDailyTarget(plan, unansweredCount, today),
  };
}
