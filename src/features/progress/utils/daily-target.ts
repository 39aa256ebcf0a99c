import type { Profile } from '@/api/types';
import { countDaysBetween } from '@/lib/dates';

export type StudyPlan = Pick<Profile, 'dailyGoal' | 'examDate'>;

/** Raises `dailyGoal` to the pace that covers `unansweredCount` questions before the exam date. */
export function calculateDailyTarget(
  { dailyGoal, examDate }: StudyPlan,
  unansweredCount: number,
  today: string,
): number {
  const remainingDayCount = examDate === null ? 0 : countDaysBetween(today, examDate);
  if (remainingDayCount <= 0) return dailyGoal;
  return Math.max(dailyGoal, Math.ceil(unansweredCount / remainingDayCount));
}
