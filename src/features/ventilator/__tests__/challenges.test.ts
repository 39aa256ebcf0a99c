import { type Challenge, CHALLENGES } from '../utils/challenges';
import { evaluateChallenge } from '../utils/evaluate-challenge';
import { solveBreath } from '../utils/lung-model';
import {
  type ControlName,
  DEFAULT_SETTINGS,
  type LabSettings,
  listControlValues,
} from '../utils/settings';

const SOLUTIONS: Record<string, Partial<LabSettings>> = {
  'correct-paco2': { rate: 15 },
  'high-peak': { inspiratoryFlow: 45 },
  'ards-volume': { tidalVolume: 420, rate: 24 },
  'copd-auto-peep': { rate: 14, inspiratoryFlow: 60, pauseTime: 0 },
  'severe-asthma': { tidalVolume: 500, rate: 12 },
  'falling-compliance': { inspiratoryPressure: 14 },
  'short-inspiration': { inspiratoryTime: 1.2 },
  'mean-pressure': { peep: 14, inspiratoryTime: 1 },
};

/** Stated apart from the goals and safety limits, and on some values that neither one checks. */
const PLAUSIBLE_RANGES = [
  ['tidalVolume', 280, 560],
  ['rate', 10, 35],
  ['peep', 5, 18],
  ['inspiratoryFlow', 35, 80],
  ['pauseTime', 0, 0.5],
  ['plateauPressure', 10, 30],
  ['drivingPressure', 5, 15],
  ['autoPeep', 0, 3],
  ['expiratoryRatio', 1, 8],
  ['alveolarVentilation', 3.5, 7.5],
] as const;
const DEAD_SPACE_ML = 150;

/** Judges every combination of slider positions. */
function findSolutions({ controls, goals, initialSettings }: Challenge): LabSettings[] {
  function searchControls(
    settings: LabSettings,
    [name, ...otherNames]: ControlName[],
  ): LabSettings[] {
    if (!name) return evaluateChallenge(goals, settings).isSolved ? [settings] : [];
    return listControlValues(name).flatMap((value) =>
      searchControls({ ...settings, [name]: value }, otherNames),
    );
  }
  return searchControls(initialSettings, controls);
}

it('lists a solution for each of the eight challenges', () => {
  expect(CHALLENGES.map(({ id }) => id)).toEqual(Object.keys(SOLUTIONS));
});

describe.each(CHALLENGES)('$id', (challenge) => {
  const solutions = findSolutions(challenge);

  it('starts unsolved', () => {
    expect(evaluateChallenge(challenge.goals, challenge.initialSettings).isSolved).toBe(false);
  });

  it('accepts its solution, which its own sliders can reach', () => {
    expect(solutions).toContainEqual({ ...challenge.initialSettings, ...SOLUTIONS[challenge.id] });
  });

  it('accepts only clinically plausible settings', () => {
    const violations = solutions.flatMap((settings) => {
      const breath = solveBreath(settings);
      const alveolarVentilation = ((breath.tidalVolume - DEAD_SPACE_ML) * settings.rate) / 1000;
      const values = { ...settings, ...breath, alveolarVentilation };
      return PLAUSIBLE_RANGES.filter(
        ([name, min, max]) => values[name] < min - 0.001 || values[name] > max + 0.001,
      ).map(([name]) => `${name} ${values[name]}`);
    });

    expect(violations).toEqual([]);
  });
});

describe('evaluateChallenge', () => {
  it('judges the value that the monitor shows', () => {
    // The unrounded peak is 20.3 cm H₂O.
    const settings = { ...DEFAULT_SETTINGS, tidalVolume: 470, rate: 6 };

    const { results } = evaluateChallenge(
      [{ label: 'Peak', reading: 'peakPressure', max: 20 }],
      settings,
    );

    expect(results[0]).toEqual({ label: 'Peak', valueText: '20 cm H₂O', isMet: true });
  });

  it('omits a safety limit whose reading an unmet goal reports', () => {
    const { unmetResults } = evaluateChallenge(
      [{ label: 'Auto-PEEP under 2', reading: 'autoPeep', max: 1.9 }],
      { ...DEFAULT_SETTINGS, resistance: 50, rate: 25 },
    );

    expect(unmetResults).toMatchObject([{ label: 'Auto-PEEP under 2' }]);
  });

  it('enforces a safety limit on the side that a goal leaves unbounded', () => {
    const { unmetResults } = evaluateChallenge(
      [{ label: 'Volume 500 mL or more', reading: 'tidalVolume', min: 500 }],
      { ...DEFAULT_SETTINGS, tidalVolume: 700 },
    );

    expect(unmetResults).toMatchObject([{ label: 'Limit: volume 4–8 mL/kg' }]);
  });

  it.each([
    [{ tidalVolume: 570 }, 'Limit: volume 4–8 mL/kg', '570 mL'],
    [{ peep: 23 }, 'Limit: plateau up to 30', '31 cm H₂O'],
    [{ resistance: 50, rate: 25 }, 'Limit: auto-PEEP up to 5', '12.8 cm H₂O'],
    [{ rate: 35 }, 'Limit: no inverse I:E', '1.2:1'],
    [{ pauseTime: 1 }, 'Limit: inspiration 0.5–1.5 s', '1.64 s'],
  ])('names the safety limit that %j breaks', (overrides, label, valueText) => {
    const { unmetResults } = evaluateChallenge([], { ...DEFAULT_SETTINGS, ...overrides });

    expect(unmetResults).toMatchObject([{ label, valueText }]);
  });
});
