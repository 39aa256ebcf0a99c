import type { GoalProgress } from '@/features/progress/db/goal-progress';
import { countDaysBetween, formatShortDate, formatWeekdayDate } from '@/lib/dates';
import { formatCount, formatInteger } from '@/lib/format';

interface Headline {
  caption: string;
  title: string;
}

/** Returns null without an exam date, and once it has passed. */
export function describeCountdown(examDate: string | null, today: string): Headline | null {
  if (examDate === null || examDate < today) return null;
  if (examDate === today) return { caption: 'Breathe easy', title: 'Exam day' };
  return {
    caption: `Exam on ${formatShortDate(examDate)}`,
    title: `${formatCount(countDaysBetween(today, examDate), 'day')} to go`,
  };
}

/** The headline when there is no countdown. */
export function describeDay({ answeredCount, target }: GoalProgress, today: string): Headline {
  const caption = formatWeekdayDate(today);
  if (answeredCount === 0) return { caption, title: 'Let’s begin' };
  return { caption, title: answeredCount < target ? 'Keep going' : 'Well done' };
}

export function describeGoalProgress({ answeredCount, target }: GoalProgress): string {
  if (answeredCount === 0) return `Today’s goal is ${formatCount(target, 'question')}`;
  if (answeredCount >= target) return 'You’ve met today’s goal';
  return `${formatInteger(target - answeredCount)} more to reach today’s goal`;
}

/** Returns null unless the target is above `dailyGoal`. */
export function explainRaisedTarget(
  { target, unansweredCount }: GoalProgress,
  dailyGoal: number,
): string | null {
  if (target <= dailyGoal) return null;
  return `Goal raised from ${dailyGoal} to cover ${formatCount(unansweredCount, 'new question')} before your exam.`;
}
