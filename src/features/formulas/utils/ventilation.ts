import { ML_PER_L, SECONDS_PER_MINUTE } from '@/lib/units';

export const CM_PER_INCH = 2.54;
export const BASE_WEIGHTS_KG = { male: 50, female: 45.5 };
export const BASE_HEIGHT_INCHES = 60;
const WEIGHT_KG_PER_INCH = 2.3;

export type Sex = keyof typeof BASE_WEIGHTS_KG;

interface BreathingPattern {
  tidalVolumeMl: number;
  respiratoryRatePerMin: number;
}

/** The ARDS Network formula, in kg. */
export function calculatePredictedBodyWeight(inputs: { sex: Sex; heightInches: number }): number {
  const { sex, heightInches } = inputs;
  return BASE_WEIGHTS_KG[sex] + WEIGHT_KG_PER_INCH * (heightInches - BASE_HEIGHT_INCHES);
}

/** In L/min. */
export function calculateMinuteVentilation(inputs: BreathingPattern): number {
  return (inputs.tidalVolumeMl * inputs.respiratoryRatePerMin) / ML_PER_L;
}

/** In L/min. */
export function calculateAlveolarVentilation(
  inputs: BreathingPattern & { deadSpaceMl: number },
): number {
  return ((inputs.tidalVolumeMl - inputs.deadSpaceMl) * inputs.respiratoryRatePerMin) / ML_PER_L;
}

/** The Enghoff modification of the Bohr equation. */
export function calculateDeadSpaceFraction(inputs: {
  paco2MmHg: number;
  mixedExpiredPco2MmHg: number;
}): number {
  return (inputs.paco2MmHg - inputs.mixedExpiredPco2MmHg) / inputs.paco2MmHg;
}

/** In breaths/min/L. */
export function calculateRapidShallowBreathingIndex(inputs: BreathingPattern): number {
  return (inputs.respiratoryRatePerMin * ML_PER_L) / inputs.tidalVolumeMl;
}

/** In breaths/min. */
export function calculateRateForTargetPaco2(inputs: {
  respiratoryRatePerMin: number;
  paco2MmHg: number;
  targetPaco2MmHg: number;
}): number {
  return (inputs.respiratoryRatePerMin * inputs.paco2MmHg) / inputs.targetPaco2MmHg;
}

/** Returns E, where the ratio is 1:E. */
export function calculateIeRatio(inputs: {
  respiratoryRatePerMin: number;
  inspiratoryTimeSeconds: number;
}): number {
  const cycleTimeSeconds = SECONDS_PER_MINUTE / inputs.respiratoryRatePerMin;
  return (cycleTimeSeconds - inputs.inspiratoryTimeSeconds) / inputs.inspiratoryTimeSeconds;
}
