import type { BlueprintSection } from '@/api/types';

import type { QuestionGroup } from '../utils/attempt-counts';
import { describeEstimate, describeShortfall, formatScoreRange } from '../utils/describe-readiness';
import { rankModules } from '../utils/rank-modules';
import { calculateReadiness } from '../utils/readiness';
import { recommendSession } from '../utils/recommend-session';

function buildGroups(
  section: BlueprintSection,
  { correct = 0, incorrect = 0, unseen = 20, moduleId = 'oxygen', isOpen = true },
): QuestionGroup[] {
  const counts = { correct, incorrect, unseen };
  return (['correct', 'incorrect', 'unseen'] as const).map((firstResult) => ({
    moduleId,
    moduleName: moduleId,
    section,
    firstResult,
    questionCount: counts[firstResult],
    openCount: isOpen ? counts[firstResult] : 0,
  }));
}

/** Builds one module with the given number of correct first attempts in each section. */
function buildAttempts({ I = 15, II = 15, III = 15, DCJ = 15 } = {}): QuestionGroup[] {
  return [
    ...buildGroups('I', { correct: I }),
    ...buildGroups('II', { correct: II }),
    ...buildGroups('III', { correct: III }),
    ...buildGroups('DCJ', { correct: DCJ }),
  ];
}

function buildRange(lowPercent: number, highPercent: number) {
  return { lowPercent, highPercent, scorePercent: (lowPercent + highPercent) / 2 };
}

describe('thresholds', () => {
  it('gives an estimate at 50 first attempts with 5 in a section', () => {
    expect(calculateReadiness(buildAttempts({ II: 5 }), 'usCombined').estimate).not.toBeNull();
  });

  it('asks for one more question at 49 first attempts', () => {
    const readiness = calculateReadiness(buildAttempts({ I: 14, II: 5 }), 'usCombined');

    expect(readiness.estimate).toBeNull();
    expect(describeShortfall(readiness, 'full')).toBe(
      'Answer 1 new question to see your estimate.',
    );
  });

  it('names each section with fewer than 5 first attempts', () => {
    const readiness = calculateReadiness(buildAttempts({ I: 60, II: 4, DCJ: 2 }), 'usCombined');

    expect(readiness.estimate).toBeNull();
    expect(describeShortfall(readiness, 'full')).toBe(
      'Answer 4 new questions to see your estimate, with at least 1 in Devices and 3 in Clinical judgment.',
    );
  });

  it('ignores clinical judgment on the multiple-choice track', () => {
    expect(calculateReadiness(buildAttempts(), 'usMultipleChoice').remainingCount).toBe(5);
  });

  it('asks an unverified plan to connect, not to pay', () => {
    const readiness = calculateReadiness(buildGroups('I', { isOpen: false }), 'usCombined');

    expect(describeShortfall(readiness, 'unverified')).toMatch(/Connect so that we can confirm/);
  });
});

describe('comparison with the pass line', () => {
  it.each([
    [65, 80, 'Above the pass line'],
    [64.9, 80, 'Too close to call'],
    [50, 65, 'Too close to call'],
    [50, 64.9, 'Below the pass line for now'],
  ])('describes %d to %d as "%s"', (lowPercent, highPercent, expected) => {
    const range = buildRange(lowPercent, highPercent);

    expect(describeEstimate({ range, parts: [] }, 65)).toBe(expected);
  });

  it.each([
    [64, 'Clinical judgment is below the pass line'],
    [70, 'Clinical judgment is too close to call'],
  ])('reports a part that ends at %d although the total is above', (highPercent, expected) => {
    const parts = [{ name: 'Clinical judgment', range: buildRange(50, highPercent) }];

    expect(describeEstimate({ range: buildRange(70, 80), parts }, 65)).toBe(expected);
  });

  it('has no parts on the Canadian track', () => {
    expect(calculateReadiness(buildAttempts(), 'canadian').estimate?.parts).toEqual([]);
  });

  it('shows a range rounded down', () => {
    expect(formatScoreRange(buildRange(64.9, 80.9))).toBe('64–80%');
  });
});

describe('recommended session', () => {
  function getRecommendation(...groups: QuestionGroup[][]) {
    return recommendSession(calculateReadiness(groups.flat(), 'usCombined'));
  }

  it('is the section that is furthest from an estimate', () => {
    const recommendation = getRecommendation(buildAttempts({ II: 3, DCJ: 1 }));

    expect(recommendation?.filters).toEqual({ blueprints: ['DCJ'] });
  });

  it('holds only the unseen questions when few are left', () => {
    expect(getRecommendation(buildGroups('I', { correct: 27, unseen: 3 }))?.count).toBe(3);
  });

  it('prefers a large weak module to a small weaker one', () => {
    const recommendation = getRecommendation(
      buildAttempts(),
      buildGroups('III', { moduleId: 'small', correct: 1, incorrect: 4, unseen: 0 }),
      buildGroups('III', { moduleId: 'large', correct: 5, incorrect: 5, unseen: 90 }),
    );

    expect(recommendation).toMatchObject({
      moduleId: 'large',
      reason: 'About 22% of a mock exam, and you get 50% right on the first try.',
    });
  });

  it('is never a locked module', () => {
    const lockedGroups = buildGroups('III', { moduleId: 'locked', incorrect: 9, isOpen: false });

    expect(getRecommendation(buildAttempts(), lockedGroups)?.moduleId).toBe('oxygen');
  });
});

describe('module ranking', () => {
  const groups = [
    ...buildGroups('I', { moduleId: 'unseen' }),
    ...buildGroups('I', { moduleId: 'sparse', incorrect: 4 }),
    ...buildGroups('I', { moduleId: 'strong', correct: 5 }),
    ...buildGroups('I', { moduleId: 'weak', correct: 2, incorrect: 3 }),
  ];
  const { modules } = calculateReadiness(groups, 'usCombined');

  it('lists the attempted modules from the weakest', () => {
    expect(rankModules(modules).map(({ id }) => id)).toEqual(['weak', 'strong', 'sparse']);
  });

  it('gives no accuracy below 5 first attempts', () => {
    expect(rankModules(modules).map(({ accuracyPercent }) => accuracyPercent)).toEqual([
      40,
      100,
      null,
    ]);
  });
});
