// The steady-state solution of: airway pressure = PEEP + volume / compliance + resistance × flow.
// Pressures are in cm H₂O, volumes in mL, flows in L/min and times in seconds.
import { ML_PER_L, SECONDS_PER_MINUTE } from '@/lib/units';

import type { LabSettings } from './settings';

export function calculateTiming(settings: LabSettings) {
  const { mode, rate, tidalVolume, inspiratoryFlow, pauseTime, resistance, compliance } = settings;
  const cycleTime = SECONDS_PER_MINUTE / rate;
  const flowTime =
    mode === 'volume'
      ? (SECONDS_PER_MINUTE * tidalVolume) / (ML_PER_L * inspiratoryFlow)
      : settings.inspiratoryTime;
  const inspiratoryTime = mode === 'volume' ? flowTime + pauseTime : flowTime;

  return {
    cycleTime,
    flowTime,
    inspiratoryTime,
    expiratoryTime: cycleTime - inspiratoryTime,
    timeConstant: (resistance * compliance) / ML_PER_L,
  };
}

type Timing = ReturnType<typeof calculateTiming>;

interface PressuresAbovePeep {
  peak: number;
  /** The alveolar pressure at the end of inspiration. */
  plateau: number;
  inspiratoryMean: number;
}

/** The fraction of a pressure difference across the airway that is left after `duration`. */
export function calculateDecay(duration: number, timeConstant: number): number {
  return Math.exp(-duration / timeConstant);
}

function solveVolumeControl(settings: LabSettings, timing: Timing): PressuresAbovePeep {
  const { flowTime, inspiratoryTime, expiratoryTime, timeConstant } = timing;
  const elasticPressure = settings.tidalVolume / settings.compliance;
  const resistivePressure = (settings.resistance * settings.inspiratoryFlow) / SECONDS_PER_MINUTE;
  const plateau = elasticPressure / (1 - calculateDecay(expiratoryTime, timeConstant));
  const peak = plateau + resistivePressure;
  const pressureTimeArea = (peak - elasticPressure / 2) * flowTime + plateau * settings.pauseTime;

  return { peak, plateau, inspiratoryMean: pressureTimeArea / inspiratoryTime };
}

function solvePressureControl(settings: LabSettings, timing: Timing): PressuresAbovePeep {
  const { inspiratoryTime, cycleTime, timeConstant } = timing;
  const peak = settings.inspiratoryPressure;
  const plateau =
    (peak * (1 - calculateDecay(inspiratoryTime, timeConstant))) /
    (1 - calculateDecay(cycleTime, timeConstant));

  return { peak, plateau, inspiratoryMean: peak };
}

export function solveBreath(settings: LabSettings) {
  const { mode, peep, compliance, rate } = settings;
  const timing = calculateTiming(settings);
  const { peak, plateau, inspiratoryMean } =
    mode === 'volume'
      ? solveVolumeControl(settings, timing)
      : solvePressureControl(settings, timing);
  const autoPeep = plateau * calculateDecay(timing.expiratoryTime, timing.timeConstant);
  const drivingPressure = plateau - autoPeep;
  const tidalVolume = drivingPressure * compliance;

  return {
    ...timing,
    peakPressure: peep + peak,
    plateauPressure: peep + plateau,
    meanPressure: peep + (inspiratoryMean * timing.inspiratoryTime) / timing.cycleTime,
    drivingPressure,
    autoPeep,
    tidalVolume,
    minuteVentilation: (tidalVolume * rate) / ML_PER_L,
    /** The E of an I:E ratio of 1:E. */
    expiratoryRatio: timing.expiratoryTime / timing.inspiratoryTime,
  };
}

export type Breath = ReturnType<typeof solveBreath>;
