import type { Track } from '@/api/types';
import { sumBy } from '@/lib/arrays';
import { EXAM_BLUEPRINTS } from '@/lib/exam-blueprints';
import type { RandomSource } from '@/lib/random-draws';
import { createSeededRandom } from '@test/seeded-random';

import { estimateScoreRange } from '../utils/score-range';

describe('estimateScoreRange', () => {
  it('gives the 90% Wilson interval for a single section', () => {
    expect(estimateScoreRange([{ weight: 60, attemptCount: 100, correctCount: 70 }])).toEqual({
      scorePercent: 70,
      lowPercent: expect.closeTo(62.0, 1),
      highPercent: expect.closeTo(76.9, 1),
    });
  });

  it('weights each section by the blueprint, not by its number of attempts', () => {
    const range = estimateScoreRange([
      { weight: 25, attemptCount: 90, correctCount: 90 },
      { weight: 75, attemptCount: 10, correctCount: 4 },
    ]);

    expect(range.scorePercent).toBeCloseTo(55);
  });

  it.each([
    { correctCount: 0, lowPercent: 0, highPercent: expect.closeTo(5.1, 1) },
    { correctCount: 50, lowPercent: expect.closeTo(94.9, 1), highPercent: 100 },
  ])('is still a range with $correctCount of 50 correct', ({ correctCount, ...expected }) => {
    const range = estimateScoreRange([{ weight: 60, attemptCount: 50, correctCount }]);

    expect(range).toMatchObject(expected);
  });
});

describe('coverage in a simulation', () => {
  const STUDENT_COUNT = 4000;

  /** Overall ability is uniform from 45 to 85%, and each section is within 12 points of it. */
  function isStudentCovered(track: Track, attemptCounts: number[], random: RandomSource): boolean {
    const weights = Object.values(EXAM_BLUEPRINTS[track].sectionWeights);
    const overallAbility = 0.45 + 0.4 * random();
    const samples = attemptCounts.map((attemptCount, index) => {
      const ability = overallAbility + 0.24 * (random() - 0.5);
      const results = Array.from({ length: attemptCount }, () => random() < ability);
      const correctCount = results.filter(Boolean).length;
      return { weight: weights[index] ?? 0, ability, attemptCount, correctCount };
    });
    const truePercent =
      sumBy(samples, ({ weight, ability }) => 100 * weight * ability) /
      sumBy(samples, ({ weight }) => weight);

    const { lowPercent, highPercent } = estimateScoreRange(samples);
    return lowPercent <= truePercent && truePercent <= highPercent;
  }

  it.each<[Track, number[]]>([
    ['usCombined', [8, 8, 15, 19]],
    ['usCombined', [35, 5, 5, 5]],
    ['usCombined', [150, 100, 250, 100]],
    ['usMultipleChoice', [18, 7, 25]],
    ['usMultipleChoice', [20, 150, 30]],
  ])('covers the true score about 90%% of the time on %s with %j attempts', (track, counts) => {
    const random = createSeededRandom(1);

    const results = Array.from({ length: STUDENT_COUNT }, () =>
      isStudentCovered(track, counts, random),
    );

    const coverage = results.filter(Boolean).length / STUDENT_COUNT;
    expect(coverage).toBeGreaterThan(0.88);
    expect(coverage).toBeLessThan(0.93);
  });
});
