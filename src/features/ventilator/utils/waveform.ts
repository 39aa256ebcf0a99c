import { SECONDS_PER_MINUTE } from '@/lib/units';

import { type Breath, calculateDecay, solveBreath } from './lung-model';
import type { LabSettings } from './settings';

const SEGMENTS_PER_PHASE = 20;
const INSPIRATORY_TRANSITION_SECONDS = 0.2;
const EXPIRATORY_TRANSITION_SECONDS = 0.5;

export interface Sample {
  time: number;
  pressure: number;
  flow: number;
  /** Measured from the start of the breath, as a ventilator does, so it omits trapped gas. */
  volume: number;
}

type PhaseFunction = (elapsedTime: number) => Omit<Sample, 'time'>;

interface Phase {
  startTime: number;
  duration: number;
  /** The airway pressure at the end of the previous phase. */
  previousPressure: number;
  transitionTime: number;
  getSignals: PhaseFunction;
}

/**
 * The model's valves switch instantly. Easing each pressure step over `transitionTime` gives the
 * curve and the loop the shapes of a real ventilator, and changes no reading.
 */
function samplePhase({
  startTime,
  duration,
  previousPressure,
  transitionTime,
  getSignals,
}: Phase): Sample[] {
  const pressureStep = getSignals(0).pressure - previousPressure;

  return Array.from({ length: SEGMENTS_PER_PHASE + 1 }, (_, index) => {
    // Quadratic spacing puts most samples at the start, where the curves are steepest.
    const elapsedTime = duration * (index / SEGMENTS_PER_PHASE) ** 2;
    const { pressure, flow, volume } = getSignals(elapsedTime);
    const stepFraction = Math.max(0, 1 - elapsedTime / Math.min(transitionTime, duration)) ** 3;
    return {
      time: startTime + elapsedTime,
      pressure: pressure - pressureStep * stepFraction,
      flow,
      volume,
    };
  });
}

function createConstantFlow(breath: Breath, flow: number): PhaseFunction {
  return (elapsedTime) => {
    const deliveredFraction = elapsedTime / breath.flowTime;
    return {
      pressure: breath.peakPressure - breath.drivingPressure * (1 - deliveredFraction),
      flow,
      volume: breath.tidalVolume * deliveredFraction,
    };
  };
}

/** Samples one breath. Two samples with the same time are a step in flow. */
export function sampleBreath(settings: LabSettings): Sample[] {
  const { mode, peep, resistance, compliance } = settings;
  const breath = solveBreath(settings);
  const totalPeep = peep + breath.autoPeep;

  function createConstantPressure(pressure: number, alveolarPressure: number): PhaseFunction {
    return (elapsedTime) => {
      const gradient =
        (pressure - alveolarPressure) * calculateDecay(elapsedTime, breath.timeConstant);
      const flow = (SECONDS_PER_MINUTE * gradient) / resistance;
      return { pressure, flow, volume: (pressure - gradient - totalPeep) * compliance };
    };
  }

  const inflation: Phase = {
    startTime: 0,
    duration: breath.flowTime,
    previousPressure: peep,
    transitionTime: INSPIRATORY_TRANSITION_SECONDS,
    getSignals:
      mode === 'volume'
        ? createConstantFlow(breath, settings.inspiratoryFlow)
        : createConstantPressure(breath.peakPressure, totalPeep),
  };
  const pause: Phase = {
    startTime: breath.flowTime,
    duration: breath.inspiratoryTime - breath.flowTime,
    previousPressure: breath.peakPressure,
    transitionTime: INSPIRATORY_TRANSITION_SECONDS,
    getSignals: () => ({ pressure: breath.plateauPressure, flow: 0, volume: breath.tidalVolume }),
  };
  const expiration: Phase = {
    startTime: breath.inspiratoryTime,
    duration: breath.expiratoryTime,
    previousPressure: pause.duration > 0 ? breath.plateauPressure : breath.peakPressure,
    transitionTime: EXPIRATORY_TRANSITION_SECONDS,
    getSignals: createConstantPressure(peep, breath.plateauPressure),
  };
  return [inflation, pause, expiration].filter(({ duration }) => duration > 0).flatMap(samplePhase);
}
