import { parseDecimal } from '@/lib/parse-decimal';

export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 200;

/** Returns null unless `text` is a whole number within the limits. */
export function parseDailyGoal(text: string): number | null {
  const goal = parseDecimal(text);
  if (goal === null || !Number.isInteger(goal)) return null;
  return goal >= MIN_DAILY_GOAL && goal <= MAX_DAILY_GOAL ? goal : null;
}
