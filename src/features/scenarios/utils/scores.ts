import type { ScenarioAttempt, ScenarioStep } from '@/api/types';
import { sumBy } from '@/lib/arrays';
import { formatDecimal } from '@/lib/decimals';
import type { Tone } from '@/theme/colors';

import { type Decision, resolveDecisions } from './decisions';

const STRONG_SCORE_RATIO = 0.7;

interface Score {
  points: number;
  possiblePoints: number;
}

export function calculateScore(decisions: Decision[]): Score {
  return {
    points: sumBy(decisions, ({ chosenOption }) => chosenOption.points),
    possiblePoints: sumBy(decisions, ({ bestOption }) => bestOption.points),
  };
}

export function formatSignedPoints(points: number): string {
  return points > 0 ? `+${points}` : formatDecimal(points);
}

/** Returns "+2 points" or "−1 point". */
export function describePoints(points: number): string {
  return `${formatSignedPoints(points)} ${Math.abs(points) === 1 ? 'point' : 'points'}`;
}

function isStrongScore({ points, possiblePoints }: Score): boolean {
  return points >= STRONG_SCORE_RATIO * possiblePoints;
}

export function getScoreHeadline(score: Score): string {
  if (score.points === score.possiblePoints) return 'Every call was right';
  return isStrongScore(score) ? 'Sound judgment' : 'A case to learn from';
}

/**
 * An attempt stores no scenario version. If its choices no longer give its points on the current
 * `steps`, the scenario was edited, and the points are shown without the new total.
 */
export function describeBestAttempt(
  { choices, points }: Pick<ScenarioAttempt, 'choices' | 'points'>,
  steps: ScenarioStep[],
): { label: string; tone: Tone } {
  const score = calculateScore(resolveDecisions(steps, choices));
  const label = `Best ${formatDecimal(points)}`;
  if (choices.length !== steps.length || score.points !== points) return { label, tone: 'neutral' };
  return {
    label: `${label}/${score.possiblePoints}`,
    tone: isStrongScore(score) ? 'success' : 'warning',
  };
}
