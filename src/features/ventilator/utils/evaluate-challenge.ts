import { isInRange } from '@/lib/decimals';

import { type Breath, solveBreath } from './lung-model';
import {
  formatReadingWithUnit,
  MAX_AUTO_PEEP,
  MAX_PLATEAU_PRESSURE,
  type ReadingName,
  roundReading,
} from './readings';
import type { LabSettings } from './settings';

/** The predicted body weight of the patient in every challenge. */
export const BODY_WEIGHT_KG = 70;

/** `min` and `max` are inclusive bounds on the reading as the monitor rounds it. */
export interface Goal {
  label: string;
  reading: ReadingName;
  min?: number;
  max?: number;
}

export interface GoalResult {
  label: string;
  valueText: string;
  isMet: boolean;
}

/** These apply to every challenge, so that a harmful setting cannot solve one. */
const SAFETY_LIMITS: Goal[] = [
  {
    label: 'Limit: volume 4–8 mL/kg',
    reading: 'tidalVolume',
    min: 4 * BODY_WEIGHT_KG,
    max: 8 * BODY_WEIGHT_KG,
  },
  {
    label: `Limit: plateau up to ${MAX_PLATEAU_PRESSURE}`,
    reading: 'plateauPressure',
    max: MAX_PLATEAU_PRESSURE,
  },
  { label: `Limit: auto-PEEP up to ${MAX_AUTO_PEEP}`, reading: 'autoPeep', max: MAX_AUTO_PEEP },
  { label: 'Limit: no inverse I:E', reading: 'expiratoryRatio', min: 1 },
  {
    label: 'Limit: inspiration 0.5–1.5 s',
    reading: 'inspiratoryTime',
    min: 0.5,
    max: 1.5,
  },
];

const LIMITS_MET_RESULT: GoalResult = { label: 'Other limits', valueText: 'Met', isMet: true };

function evaluateGoal(goal: Goal, breath: Breath): GoalResult {
  const { label, reading, min = -Infinity, max = Infinity } = goal;
  const value = roundReading(breath, reading);
  return {
    label,
    valueText: formatReadingWithUnit(breath, reading),
    isMet: isInRange(value, { min, max }),
  };
}

/**
 * Returns a result for each of `goals`, then the first violated safety limit or `LIMITS_MET_RESULT`.
 * A limit is skipped while an unmet goal already reports its reading.
 */
export function evaluateChallenge(goals: Goal[], settings: LabSettings) {
  const breath = solveBreath(settings);
  const isUnmet = (goal: Goal) => !evaluateGoal(goal, breath).isMet;
  const violatedLimit = SAFETY_LIMITS.find(
    (limit) =>
      isUnmet(limit) && !goals.some((goal) => goal.reading === limit.reading && isUnmet(goal)),
  );
  const results = [
    ...goals.map((goal) => evaluateGoal(goal, breath)),
    violatedLimit ? evaluateGoal(violatedLimit, breath) : LIMITS_MET_RESULT,
  ];
  const unmetResults = results.filter(({ isMet }) => !isMet);

  return { results, unmetResults, isSolved: unmetResults.length === 0 };
}
