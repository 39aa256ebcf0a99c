import { eq, inArray } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import type { QuestionScope } from '@/db/question-conditions';
import { answers, examSessions, milestones } from '@/db/schema/records';
import { isScoredAnswer } from '@/db/scored-answers';
import { saveRecord } from '@/db/synced-records';
import { readContentCursor } from '@/features/content/db/content-queries';

import { readModuleProgress } from './module-progress';
import {
  findNewMilestones,
  listMilestoneStatuses,
  type MilestoneMetrics,
} from '../utils/milestones';
import { rankModulesByAccuracy } from '../utils/module-accuracy';

export async function readMilestoneStatuses(db: Database) {
  return listMilestoneStatuses(await db.select().from(milestones));
}

function countFinishedExams(db: Database): Promise<number> {
  return db.$count(examSessions, inArray(examSessions.status, ['submitted', 'expired']));
}

/** Scans every answer. */
export async function readMilestoneMetrics(
  db: Database,
  scope: QuestionScope,
  longestStreak: number,
): Promise<MilestoneMetrics> {
  const rankedModules = rankModulesByAccuracy(await readModuleProgress(db, scope));
  return {
    answerCount: await db.$count(answers, isScoredAnswer),
    longestStreak,
    bestModulePercent: rankedModules.at(-1)?.accuracyPercent ?? 0,
    finishedExamCount: await countFinishedExams(db),
  };
}

/**
 * A value that changes with the inputs of `readMilestoneMetrics`, and takes no scan to read.
 * A choice in an exam in progress leaves it unchanged.
 */
export async function readMetricsFingerprint(
  db: Database,
  scope: QuestionScope,
  longestStreak: number,
): Promise<string> {
  const runningExamIds = db
    .select({ id: examSessions.id })
    .from(examSessions)
    .where(eq(examSessions.status, 'inProgress'));
  const pendingAnswerCount = await db.$count(answers, inArray(answers.sessionId, runningExamIds));

  return [
    (await db.$count(answers)) - pendingAnswerCount,
    await countFinishedExams(db),
    (await readContentCursor(db)).version,
    scope.track,
    longestStreak,
  ].join();
}

/** Saves and returns the milestones that `metrics` newly reach. It never removes one. */
export async function awardMilestones(db: Database, metrics: MilestoneMetrics, now: Date) {
  const newMilestones = findNewMilestones(await readMilestoneStatuses(db), metrics);
  for (const { code } of newMilestones) {
    await saveRecord(db, 'milestones', { code, earnedAt: now.toISOString() });
  }
  return newMilestones;
}
