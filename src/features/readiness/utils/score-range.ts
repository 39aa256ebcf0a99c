import { sumBy } from '@/lib/arrays';

import type { SectionCounts } from './attempt-counts';

export const CONFIDENCE_PERCENT = 90;
/** The standard normal quantile of a two-sided interval at `CONFIDENCE_PERCENT`. */
const Z_SCORE = 1.645;

type SectionSample = Pick<SectionCounts, 'weight' | 'attemptCount' | 'correctCount'>;

export interface ScoreRange {
  scorePercent: number;
  lowPercent: number;
  highPercent: number;
}

/**
 * Returns the weighted accuracy of `samples` with its Wilson interval, taken at Kish's effective
 * sample size. Each sample needs an `attemptCount` above 0.
 */
export function estimateScoreRange(samples: SectionSample[]): ScoreRange {
  const totalWeight = sumBy(samples, ({ weight }) => weight);
  const accuracy =
    sumBy(samples, (sample) => (sample.weight * sample.correctCount) / sample.attemptCount) /
    totalWeight;
  const effectiveCount =
    totalWeight ** 2 / sumBy(samples, ({ weight, attemptCount }) => weight ** 2 / attemptCount);

  const correction = Z_SCORE ** 2 / effectiveCount;
  const center = (accuracy + correction / 2) / (1 + correction);
  const margin =
    Math.sqrt(correction * accuracy * (1 - accuracy) + correction ** 2 / 4) / (1 + correction);

  // At an accuracy of 0 or 1, rounding error can leave a bound on the wrong side of it.
  return {
    scorePercent: 100 * accuracy,
    lowPercent: accuracy === 0 ? 0 : 100 * (center - margin),
    highPercent: accuracy === 1 ? 100 : 100 * (center + margin),
  };
}
