import { getAccessLevel } from '@/features/billing/utils/access';
import { readProfile } from '@/features/profile/db/profile-queries';
import { createBackgroundTask } from '@/lib/background-task';
import { getLocalDate } from '@/lib/dates';
import type { Account } from '@/store/account-context';

import { createGoalDetector } from './goal-detector';
import type { GoalInputs } from './goal-progress';
import { awardMilestones, readMetricsFingerprint, readMilestoneMetrics } from './milestones';
import { updateStreakRecord } from './streaks';
import { showCelebration } from '../hooks/use-celebration-store';
import { type Achievements, chooseCelebration } from '../utils/celebration';

/**
 * Keeps the Streak record and the milestones current, and calls `onRecordsSaved` if it saves any.
 * It runs in the background and reads outside a transaction, so a tap never waits for a whole run.
 */
export async function createProgressTracker(
  { db, entitlementStore }: Pick<Account, 'db' | 'entitlementStore'>,
  onRecordsSaved: () => Promise<void>,
) {
  const detectMetTarget = await createGoalDetector(db, getLocalDate(new Date()));
  let lastFingerprint: string | null = null;
  let hasUnprocessedWrite = false;

  async function collectAchievements(
    inputs: GoalInputs,
    longestStreak: number,
    now: Date,
  ): Promise<Achievements> {
    const fingerprint = await readMetricsFingerprint(db, inputs.scope, longestStreak);
    if (fingerprint === lastFingerprint) return { milestoneTitles: [], metTarget: null };

    const metrics = await readMilestoneMetrics(db, inputs.scope, longestStreak);
    const newMilestones = await awardMilestones(db, metrics, now);
    lastFingerprint = fingerprint;
    return {
      milestoneTitles: newMilestones.map(({ title }) => title),
      metTarget: await detectMetTarget(inputs),
    };
  }

  const task = createBackgroundTask(async () => {
    // What arrives by sync was achieved earlier, on another device, so it is not celebrated.
    const shouldCelebrate = hasUnprocessedWrite;
    hasUnprocessedWrite = false;
    const profile = await readProfile(db);
    if (!profile) return;

    const now = new Date();
    const hasFullAccess = getAccessLevel(entitlementStore.getState().entitlement, now) === 'full';
    const scope = { track: profile.track, hasFullAccess };
    const streak = await updateStreakRecord(db, now);
    const achievements = await collectAchievements(
      { scope, plan: profile, today: getLocalDate(now) },
      streak.longest,
      now,
    );

    const celebration = chooseCelebration(achievements);
    if (shouldCelebrate && celebration) showCelebration(celebration);
    if (streak.hasChanged || achievements.milestoneTitles.length > 0) await onRecordsSaved();
  });

  return {
    updateAfterWrite(): void {
      hasUnprocessedWrite = true;
      task.scheduleDebouncedRun();
    },
    updateAfterSync: task.runNow,
    stop: task.stop,
  };
}
