import { STEPS } from './factories';
import { buildCaseHistory, resolveDecisions } from '../utils/decisions';
import { calculateScore, describeBestAttempt } from '../utils/scores';

describe('calculateScore', () => {
  it('keeps a negative total', () => {
    expect(calculateScore(resolveDecisions(STEPS, [1, 0]))).toEqual({
      points: -3,
      possiblePoints: 4,
    });
  });
});

describe('resolveDecisions', () => {
  it('treats a choice that ties for the most points as the best', () => {
    const options = ['First', 'Second'].map((text) => ({ text, points: 2, feedback: '' }));

    const [decision] = resolveDecisions([{ prompt: '', options }], [1]);

    expect(decision?.bestOption.text).toBe('Second');
  });
});

describe('buildCaseHistory', () => {
  it('includes no findings from a step that has not been reached', () => {
    expect(buildCaseHistory('Opening.', STEPS, [])).toEqual([['Opening.', 'She is wheezing.']]);
  });

  it('appends the consequence of a choice and the next findings', () => {
    const history = buildCaseHistory('Opening.', STEPS, resolveDecisions(STEPS, [1]));

    expect(history[1]).toEqual(['She tires.', 'Her chest is silent.']);
  });
});

describe('describeBestAttempt', () => {
  it.each([
    ['includes the total for an unchanged scenario', [0, 1], 4, 'Best 4/4'],
    ['omits the total after options were reordered', [1, 0], 4, 'Best 4'],
    ['omits the total after a step was removed', [0, 1, 0], 6, 'Best 6'],
    ['omits the total after a step was added', [0], 2, 'Best 2'],
  ])('%s', (_name, choices, points, expectedLabel) => {
    expect(describeBestAttempt({ choices, points }, STEPS).label).toBe(expectedLabel);
  });
});
