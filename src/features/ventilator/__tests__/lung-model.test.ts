import { createSeededRandom } from '@test/seeded-random';

import { solveBreath } from '../utils/lung-model';
import { applySetting } from '../utils/setting-limits';
import {
  CONTROLS,
  DEFAULT_SETTINGS,
  type LabSettings,
  LUNG_CONTROLS,
  MODE_CONTROLS,
  type VentilationMode,
} from '../utils/settings';
import { sampleBreath } from '../utils/waveform';

function expectWithinOnePercent(actual: number | undefined, expected: number): void {
  const tolerance = Math.max(0.01 * Math.abs(expected), 0.001);
  expect(actual).toBeGreaterThan(expected - tolerance);
  expect(actual).toBeLessThan(expected + tolerance);
}

describe('worked examples', () => {
  const VOLUME_CONTROL: LabSettings = {
    ...DEFAULT_SETTINGS,
    tidalVolume: 500,
    inspiratoryFlow: 60,
    pauseTime: 0.5,
    rate: 12,
    peep: 5,
    compliance: 50,
    resistance: 10,
  };
  const PRESSURE_CONTROL: LabSettings = {
    ...VOLUME_CONTROL,
    mode: 'pressure',
    inspiratoryPressure: 15,
    inspiratoryTime: 1,
  };
  // The time constant and the expiratory time are both 2 s.
  const OBSTRUCTION = { resistance: 40, rate: 20 };

  it('gives a plateau of 5 + 500 / 50', () => {
    expectWithinOnePercent(solveBreath(VOLUME_CONTROL).plateauPressure, 15);
  });

  it('gives a peak of 15 + 10 × 1 L/s', () => {
    expectWithinOnePercent(solveBreath(VOLUME_CONTROL).peakPressure, 25);
  });

  it('counts the pause as inspiration in the I:E ratio', () => {
    expectWithinOnePercent(solveBreath(VOLUME_CONTROL).expiratoryRatio, 4);
  });

  it('gives an auto-PEEP of 10 / (e − 1) after one time constant of exhalation', () => {
    expectWithinOnePercent(solveBreath({ ...VOLUME_CONTROL, ...OBSTRUCTION }).autoPeep, 5.82);
  });

  it('adds auto-PEEP to the plateau but not to the driving pressure', () => {
    const breath = solveBreath({ ...VOLUME_CONTROL, ...OBSTRUCTION });

    expectWithinOnePercent(breath.plateauPressure, 20.82);
    expectWithinOnePercent(breath.drivingPressure, 10);
  });

  it('gives a pressure-control volume of 15 × 50 × (1 − e⁻²)', () => {
    expectWithinOnePercent(solveBreath(PRESSURE_CONTROL).tidalVolume, 648.5);
  });

  it('gives a pressure-control volume of (15 − 2.8) × 50 × (1 − e^−0.5) with auto-PEEP', () => {
    const breath = solveBreath({ ...PRESSURE_CONTROL, ...OBSTRUCTION });

    expectWithinOnePercent(breath.autoPeep, 2.8);
    expectWithinOnePercent(breath.tidalVolume, 240);
  });

  it('gives a pressure-control mean of 5 + 15 × 1 / 5', () => {
    expectWithinOnePercent(solveBreath(PRESSURE_CONTROL).meanPressure, 8);
  });
});

describe('numerical integration', () => {
  // The slowest lung exhales for a tenth of a time constant, and takes this long to converge.
  const BREATH_COUNT = 70;
  const STEPS_PER_PHASE = 4000;

  /** Applies Euler's method, in liters and seconds, from an empty lung. Returns the last breath. */
  function integrateBreaths(settings: LabSettings) {
    const { peep, resistance } = settings;
    const isVolumeControl = settings.mode === 'volume';
    const elastance = 1000 / settings.compliance;
    const cycleTime = 60 / settings.rate;
    const constantFlow = settings.inspiratoryFlow / 60;
    const flowTime = isVolumeControl
      ? settings.tidalVolume / 1000 / constantFlow
      : settings.inspiratoryTime;
    const pauseTime = isVolumeControl ? settings.pauseTime : 0;
    let volume = 0;

    function integratePhase(duration: number, getFlow: () => number) {
      const timeStep = duration / STEPS_PER_PHASE;
      const getPressure = () => peep + elastance * volume + resistance * getFlow();
      const startFlow = getFlow();
      let pressureArea = 0;
      for (let step = 0; step < STEPS_PER_PHASE; step += 1) {
        pressureArea += getPressure() * timeStep;
        volume += getFlow() * timeStep;
      }
      return { startFlow, endFlow: getFlow(), endPressure: getPressure(), volume, pressureArea };
    }

    function integrateBreath() {
      const inflation = integratePhase(flowTime, () =>
        isVolumeControl
          ? constantFlow
          : (settings.inspiratoryPressure - elastance * volume) / resistance,
      );
      const pause = integratePhase(pauseTime, () => 0);
      const deflation = integratePhase(
        cycleTime - flowTime - pauseTime,
        () => (-elastance * volume) / resistance,
      );
      return {
        peakPressure: inflation.endPressure,
        plateauPressure: pause.endPressure,
        meanPressure:
          (inflation.pressureArea + pause.pressureArea + deflation.pressureArea) / cycleTime,
        autoPeep: elastance * deflation.volume,
        tidalVolume: 1000 * (inflation.volume - deflation.volume),
        maxFlow: 60 * inflation.startFlow,
        minFlow: 60 * deflation.startFlow,
        endFlow: 60 * deflation.endFlow,
      };
    }

    for (let index = 1; index < BREATH_COUNT; index += 1) integrateBreath();
    return integrateBreath();
  }

  function generateSettings(mode: VentilationMode, seed: number): LabSettings {
    const random = createSeededRandom(seed);
    return [...MODE_CONTROLS[mode], ...LUNG_CONTROLS].reduce(
      (settings, name) => {
        const { min, max } = CONTROLS[name];
        return applySetting(settings, name, min + random() * (max - min));
      },
      { ...DEFAULT_SETTINGS, mode },
    );
  }

  describe.each<VentilationMode>(['volume', 'pressure'])(
    'of 50 random %s-control settings',
    (mode) => {
      const cases = Array.from({ length: 50 }, (_, seed) => {
        const settings = generateSettings(mode, seed);
        return { settings, expected: integrateBreaths(settings) };
      });

      it.each([
        'peakPressure',
        'plateauPressure',
        'meanPressure',
        'autoPeep',
        'tidalVolume',
      ] as const)('agrees on %s', (name) => {
        for (const { settings, expected } of cases) {
          expectWithinOnePercent(solveBreath(settings)[name], expected[name]);
        }
      });

      it('agrees with the extremes and the end of each waveform', () => {
        for (const { settings, expected } of cases) {
          const samples = sampleBreath(settings);
          const flows = samples.map(({ flow }) => flow);

          expectWithinOnePercent(Math.max(...flows), expected.maxFlow);
          expectWithinOnePercent(Math.min(...flows), expected.minFlow);
          expectWithinOnePercent(flows.at(-1), expected.endFlow);
          expectWithinOnePercent(
            Math.max(...samples.map(({ pressure }) => pressure)),
            expected.peakPressure,
          );
          expectWithinOnePercent(
            Math.max(...samples.map(({ volume }) => volume)),
            expected.tidalVolume,
          );
          expectWithinOnePercent(samples.at(-1)?.volume, 0);
        }
      });
    },
  );
});
