import type { Database } from '@/db/connection';
import type { QuestionScope } from '@/db/question-conditions';

import { readMilestoneMetrics, readMilestoneStatuses } from './milestones';
import { readActiveDates } from './streaks';
import { calculateStreak } from '../utils/streak';

export async function readMilestoneOverview(db: Database, scope: QuestionScope, today: string) {
  const activeDates = await readActiveDates(db);
  const streak = calculateStreak(activeDates, today);
  return {
    today,
    activeDates,
    streak,
    metrics: await readMilestoneMetrics(db, scope, streak.longest),
    milestones: await readMilestoneStatuses(db),
  };
}
