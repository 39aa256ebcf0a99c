import type { Database } from '@/db/connection';
import { readDailyCounts } from '@/features/progress/db/daily-counts';
import { type GoalInputs, readGoalProgress } from '@/features/progress/db/goal-progress';
import { readMilestoneStatuses } from '@/features/progress/db/milestones';
import { readModuleProgress } from '@/features/progress/db/module-progress';
import { readActiveDates } from '@/features/progress/db/streaks';
import { buildAccuracyTrend } from '@/features/progress/utils/accuracy-trend';
import { findWeakestModules } from '@/features/progress/utils/module-accuracy';
import { calculateStreak } from '@/features/progress/utils/streak';

export async function readDashboard(db: Database, inputs: GoalInputs) {
  const { scope, plan, today } = inputs;
  return {
    today,
    plan,
    goal: await readGoalProgress(db, inputs),
    streak: calculateStreak(await readActiveDates(db), today),
    trend: buildAccuracyTrend(await readDailyCounts(db, today), today),
    weakestModules: findWeakestModules(await readModuleProgress(db, scope)),
    milestones: await readMilestoneStatuses(db),
  };
}

export type Dashboard = Awaited<ReturnType<typeof readDashboard>>;
