import type { Database } from '@/db/connection';

import { countQuestionsAnsweredOn, type GoalInputs, readGoalProgress } from './goal-progress';

/**
 * Returns a function that gives today's target if the answers since its previous call have met it,
 * and null otherwise. Its first call compares with the answers that exist now, on `startDate`.
 */
export async function createGoalDetector(db: Database, startDate: string) {
  const countsByDate = new Map([[startDate, await countQuestionsAnsweredOn(db, startDate)]]);

  return async function detectMetTarget(inputs: GoalInputs): Promise<number | null> {
    const { answeredCount, target } = await readGoalProgress(db, inputs);
    const previousCount = countsByDate.get(inputs.today) ?? 0;
    countsByDate.set(inputs.today, answeredCount);
    return previousCount < target && answeredCount >= target ? target : null;
  };
}
