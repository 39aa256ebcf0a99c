import type { Milestone } from '@/api/types';
import { formatInteger, formatPercent } from '@/lib/format';

import { MIN_MODULE_ANSWER_COUNT } from './module-accuracy';

export interface MilestoneMetrics {
  answerCount: number;
  longestStreak: number;
  bestModulePercent: number;
  finishedExamCount: number;
}

/** Codes are synced, so a released code never changes. */
const MILESTONES = [
  { code: 'answers-100', title: '100 answers', metric: 'answerCount', threshold: 100 },
  { code: 'answers-500', title: '500 answers', metric: 'answerCount', threshold: 500 },
  { code: 'answers-1000', title: '1,000 answers', metric: 'answerCount', threshold: 1000 },
  { code: 'streak-7', title: '7-day streak', metric: 'longestStreak', threshold: 7 },
  { code: 'streak-30', title: '30-day streak', metric: 'longestStreak', threshold: 30 },
  { code: 'module-80', title: '80% in a module', metric: 'bestModulePercent', threshold: 80 },
  { code: 'first-exam', title: 'First exam', metric: 'finishedExamCount', threshold: 1 },
] as const;

type MilestoneDefinition = (typeof MILESTONES)[number];
export type MilestoneStatus = MilestoneDefinition & { earnedAt: string | null };

export function listMilestoneStatuses(records: Milestone[]): MilestoneStatus[] {
  return MILESTONES.map((definition) => ({
    ...definition,
    earnedAt: records.find(({ code }) => code === definition.code)?.earnedAt ?? null,
  }));
}

/** Returns the milestones that `metrics` reach and that are not yet earned. */
export function findNewMilestones(statuses: MilestoneStatus[], metrics: MilestoneMetrics) {
  return statuses.filter(
    ({ earnedAt, metric, threshold }) => earnedAt === null && metrics[metric] >= threshold,
  );
}

/** Progress toward a streak counts from `currentStreak`, because a broken one cannot grow. */
export function describeMilestoneProgress(
  { metric, threshold }: MilestoneDefinition,
  metrics: MilestoneMetrics,
  currentStreak: number,
): { value: number; description: string } {
  const value = metric === 'longestStreak' ? currentStreak : metrics[metric];
  const descriptions = {
    answerCount: `${formatInteger(value)} of ${formatInteger(threshold)}`,
    longestStreak: `${value} of ${threshold} days in a row`,
    bestModulePercent:
      value > 0
        ? `Your best module is at ${formatPercent(value)}`
        : `Counts after ${MIN_MODULE_ANSWER_COUNT} answers in a module`,
    finishedExamCount: 'Finish a mock exam of any length',
  };
  return { value, description: descriptions[metric] };
}
